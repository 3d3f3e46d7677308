import type {CaseAction} from '@core/rules/journey/types';
import type {KeyValueStorage} from '@device/DeviceServices';

/** Later releases must keep reading this format: it holds work that the server does not have yet. */
type StoredQueue = {version: 1; actions: CaseAction[]};

// One key per member, so that a queue survives a sign-out and replays only for whoever made it.
function getStorageKey(memberId: string): string {
  return `queue.${memberId}`;
}

export function readQueue(
  storage: KeyValueStorage,
  memberId: string,
): CaseAction[] {
  const json = storage.getString(getStorageKey(memberId));
  return json ? (JSON.parse(json) as StoredQueue).actions : [];
}

export function writeQueue(
  storage: KeyValueStorage,
  memberId: string,
  actions: CaseAction[],
): void {
  if (actions.length === 0) {
    storage.remove(getStorageKey(memberId));
  } else {
    storage.set(
      getStorageKey(memberId),
      JSON.stringify({version: 1, actions} satisfies StoredQueue),
    );
  }
}
