import type {
  PublicRouteName,
  RouteName,
  RouteRequest,
  RouteResponse,
} from '@core/api/routeTable';
import type {MemberScope, ServerContext} from '../context';

export type PublicScope = ServerContext & {readonly clientAddress: string};

type Handler<Name extends RouteName> = (
  scope: Name extends PublicRouteName ? PublicScope : MemberScope,
  request: RouteRequest<Name>,
) => Promise<
  RouteResponse<Name> extends Record<string, never>
    ? unknown
    : RouteResponse<Name>
>;

/** One handler for each of `Routes`. Access and input are checked before a handler runs. */
export type Handlers<Routes = Record<RouteName, unknown>> = {
  [Name in keyof Routes & RouteName]: Handler<Name>;
};
