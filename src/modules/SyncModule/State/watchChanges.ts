import {NetworkError, type ChangeSocket} from '@core/api/Backend';
import {TOPICS, type Revisions, type Topic} from '@core/api/schemas/sync';
import {SECOND_MS} from '@core/rules/spans';
import {invalidateTopics} from '@utils/queryCache';
import {buffers, channel, type Channel} from 'redux-saga';
import {
  all,
  call,
  delay,
  flush,
  put,
  race,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import type {SyncDependencies} from '../Types/SyncDependencies';
import {
  selectIsSocketConnected,
  setDeviceOnline,
  setServerReachable,
  setSocketConnected,
} from './connectionSlice';

const FALLBACK_POLL_INTERVAL_MS = 3 * SECOND_MS;
/** A connected socket can still miss events, and is not told of other teams' cases, which affect the forecast. */
const CONNECTED_POLL_INTERVAL_MS = 10 * SECOND_MS;
const MAX_REFETCH_WAIT_MS = 2 * SECOND_MS;

type ChangeTracker = {knownRevisions: Revisions; changedTopics: Channel<Topic>};

/** Refetches one batch at a time, so that a burst of events does not keep restarting the same request. */
function* refetchChangedTopics(
  {queryClient}: SyncDependencies,
  {changedTopics}: ChangeTracker,
): SagaGenerator<void> {
  while (true) {
    const topics = [
      yield* take(changedTopics),
      ...(yield* flush(changedTopics)),
    ];
    yield* race([
      call(invalidateTopics, queryClient, topics),
      delay(MAX_REFETCH_WAIT_MS),
    ]);
  }
}

async function checkRevisions(
  {session, queryClient}: SyncDependencies,
  tracker: ChangeTracker,
): Promise<void> {
  const {revisions} = await session.callApi('getRevisions', {});
  for (const topic of TOPICS.filter(
    name => revisions[name] !== tracker.knownRevisions[name],
  )) {
    tracker.changedTopics.put(topic);
  }
  tracker.knownRevisions = revisions;
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({state}) =>
      state.error instanceof NetworkError &&
      state.error.reason === 'unreachable',
  });
}

function* pollRevisions(
  dependencies: SyncDependencies,
  tracker: ChangeTracker,
  socket: ChangeSocket,
): SagaGenerator<void> {
  while (true) {
    try {
      yield* call(checkRevisions, dependencies, tracker);
      yield* put(setServerReachable(true));
      // The request has just renewed the access token if needed, so the handshake will be accepted.
      socket.connect();
    } catch {
      yield* put(setServerReachable(false));
    }
    const intervalMs = (yield* select(selectIsSocketConnected))
      ? CONNECTED_POLL_INTERVAL_MS
      : FALLBACK_POLL_INTERVAL_MS;
    yield* race([
      delay(intervalMs),
      take([setDeviceOnline.type, setSocketConnected.type]),
    ]);
  }
}

/** Keeps queries current through the socket, and by polling when it is down or has missed an event. */
export default function* watchChanges(
  dependencies: SyncDependencies,
): SagaGenerator<void> {
  const tracker: ChangeTracker = {
    knownRevisions: {},
    changedTopics: channel(buffers.expanding()),
  };
  const socketStates = channel<boolean>();
  const socket = dependencies.backend.createSocket({
    getAccessToken: dependencies.session.getAccessToken,
    onConnectionChange: socketStates.put,
    onChange({topic, revision}): void {
      tracker.knownRevisions[topic] = revision;
      tracker.changedTopics.put(topic);
    },
  });
  try {
    yield* takeEvery(
      socketStates,
      function* (isConnected): SagaGenerator<void> {
        yield* put(setSocketConnected(isConnected));
      },
    );
    yield* all([
      call(refetchChangedTopics, dependencies, tracker),
      call(pollRevisions, dependencies, tracker, socket),
    ]);
  } finally {
    socket.close();
    yield* put(setSocketConnected(false));
  }
}
