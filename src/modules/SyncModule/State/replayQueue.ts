import {ApiError} from '@core/api/ApiError';
import type {RouteInput} from '@core/api/routeTable';
import type {CaseDetail} from '@core/api/schemas/cases';
import type {CaseAction, CaseActionType} from '@core/rules/journey/types';
import {SECOND_MS, toInstant} from '@core/rules/spans';
import describeError from '@helpers/describeError';
import {invalidateTopics} from '@utils/queryCache';
import {
  call,
  delay,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import cacheCase from '../Helpers/cacheCase';
import type {SyncDependencies} from '../Types/SyncDependencies';
import {setDeviceOnline, setServerReachable} from './connectionSlice';
import {dequeueAction, enqueueAction, selectQueuedActions} from './queueSlice';

const RETRY_DELAY_MS = 3 * SECOND_MS;
const TRANSIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRANSIENT_STATUSES.includes(error.status)
  );
}

function sendAction(
  {session, clock}: SyncDependencies,
  {type, params, body}: CaseAction,
): Promise<CaseDetail> {
  return session.callApi(type, {
    params,
    body: {...body, sentAt: toInstant(clock.now())},
  } as RouteInput<CaseActionType>);
}

/** Sends the queued actions one at a time. Only a response removes one, and the server ignores repeats. */
export default function* replayQueue(
  dependencies: SyncDependencies,
): SagaGenerator<void> {
  while (true) {
    const [action] = yield* select(selectQueuedActions);
    if (!action) {
      yield* take(enqueueAction.type);
      continue;
    }
    const {actionId} = action.body;
    try {
      cacheCase(
        dependencies.queryClient,
        yield* call(sendAction, dependencies, action),
      );
      yield* put(dequeueAction({actionId}));
    } catch (error) {
      if (isRefusal(error)) {
        void invalidateTopics(dependencies.queryClient, ['cases']);
        yield* put(dequeueAction({actionId, refusal: describeError(error)}));
      } else {
        yield* put(setServerReachable(false));
        yield* race([delay(RETRY_DELAY_MS), take(setDeviceOnline.type)]);
      }
    }
  }
}
