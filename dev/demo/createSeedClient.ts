import {parseRequest} from '@core/api/parseRequest';
import type {
  RouteInput,
  RouteName,
  RouteResponse,
  UntypedRouteInput,
} from '@core/api/routeTable';
import type {Profile, Session} from '@core/api/schemas/access';
import type {Facility} from '@core/api/schemas/facility';
import {createBackgroundTasks} from '@server/backgroundTasks';
import type {ServerContext, ServerEvent} from '@server/context';
import {handlers} from '@server/http/handlers';
import type {UntypedHandler} from '@server/http/registerRoutes';
import {createDeliveryWorker} from '@server/modules/texts/delivery/createDeliveryWorker';

export type SeedClient = {
  facility: Facility;
  /** Calls the server's use cases as the admin, as if it were `time`. */
  callAt<Name extends RouteName>(
    time: number,
    name: Name,
    input: Omit<RouteInput<Name>, 'file'> & Pick<UntypedRouteInput, 'file'>,
  ): Promise<RouteResponse<Name>>;
  signUpAt(time: number, body: RouteInput<'signUp'>['body']): Promise<Session>;
};

/** Runs a route's handler without HTTP and with the clock at `time`, then sends the texts that it queued. */
async function callHandler<Name extends RouteName>(
  context: ServerContext & Partial<Profile>,
  time: number,
  name: Name,
  input: UntypedRouteInput,
): Promise<RouteResponse<Name>> {
  const events: ServerEvent[] = [];
  const scope = {
    ...context,
    clientAddress: 'seed',
    clock: {now: (): number => time},
    publish: (event: ServerEvent): number => events.push(event),
  };
  const response = await (handlers[name] as UntypedHandler)(
    scope,
    parseRequest(name, input),
  );
  if (
    context.messageSender &&
    events.some(({type}) => type === 'textsQueued')
  ) {
    const tasks = createBackgroundTasks(context.logger);
    await createDeliveryWorker(scope, tasks).deliverDueTexts();
    await tasks.waitUntilIdle();
  }
  return response as RouteResponse<Name>;
}

export function createSeedClient(
  context: ServerContext,
  profile: Profile,
): SeedClient {
  return {
    facility: profile.facility,
    callAt: (time, name, input) =>
      callHandler({...context, ...profile}, time, name, input),
    signUpAt: (time, body) => callHandler(context, time, 'signUp', {body}),
  };
}

export function signUpFacility(
  context: ServerContext,
  time: number,
  body: RouteInput<'signUp'>['body'],
): Promise<Session> {
  return callHandler(context, time, 'signUp', {body});
}
