import {
  all,
  call,
  put,
  select,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import {readQueue, writeQueue} from '../Helpers/queueStorage';
import type {SyncDependencies} from '../Types/SyncDependencies';
import {
  dequeueAction,
  enqueueAction,
  loadQueue,
  selectQueuedActions,
} from './queueSlice';
import replayQueue from './replayQueue';
import watchChanges from './watchChanges';

/** Runs for as long as `memberId` is signed in. */
export default function* runSync(
  dependencies: SyncDependencies,
  memberId: string,
): SagaGenerator<void> {
  const {storage} = dependencies;
  yield* put(loadQueue(readQueue(storage, memberId)));
  yield* takeEvery(
    [enqueueAction.type, dequeueAction.type],
    function* (): SagaGenerator<void> {
      writeQueue(storage, memberId, yield* select(selectQueuedActions));
    },
  );
  yield* all([
    call(replayQueue, dependencies),
    call(watchChanges, dependencies),
  ]);
}
