import type {PushChannel} from '@core/PushChannel';
import type {ServerContext} from '@server/context';

export type RecordedPush = {memberName: string; text: string};

/** Instead of pushing, refreshes the member's in-app badge and lists the push on the dev page. */
export function createLocalPushChannel(
  getContext: () => ServerContext,
): Pick<PushChannel, 'notify'> & {pushes: RecordedPush[]} {
  const pushes: RecordedPush[] = [];
  return {
    pushes,
    async notify(memberId, text): Promise<void> {
      const {database, publish} = getContext();
      const {facilityId, displayName} = await database
        .selectFrom('members')
        .select(['facilityId', 'displayName'])
        .where('id', '=', memberId)
        .executeTakeFirstOrThrow();
      pushes.push({memberName: displayName, text});
      publish({
        type: 'changed',
        facilityId,
        topic: 'notices',
        memberIds: [memberId],
      });
    },
  };
}
