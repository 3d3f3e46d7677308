import type {z} from 'zod';
import type {RouteDefinition} from './defineRoute';
import {accessRoutes} from './routes/access';
import {availabilityRoutes} from './routes/availability';
import {facilityRoutes} from './routes/facility';
import {journeyRoutes} from './routes/journey';
import {noticeRoutes} from './routes/notices';
import {patientRoutes} from './routes/patients';
import {rosterRoutes} from './routes/roster';
import {schedulingRoutes} from './routes/scheduling';
import {syncRoutes} from './routes/sync';
import {templateRoutes} from './routes/templates';
import {textRoutes} from './routes/texts';

const routeTable = {
  ...syncRoutes,
  ...accessRoutes,
  ...facilityRoutes,
  ...noticeRoutes,
  ...rosterRoutes,
  ...availabilityRoutes,
  ...templateRoutes,
  ...patientRoutes,
  ...textRoutes,
  ...schedulingRoutes,
  ...journeyRoutes,
};

type RouteTable = typeof routeTable;
export type RouteName = keyof RouteTable;
export type PublicRouteName = {
  [Name in RouteName]: RouteTable[Name]['access'] extends 'public'
    ? Name
    : never;
}[RouteName];

export const ROUTE_NAMES = Object.keys(routeTable) as RouteName[];

export function getRoute(name: RouteName): RouteDefinition {
  return routeTable[name];
}

type ParamName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Infer<Schema, Side> = Side extends 'input'
  ? z.input<Schema>
  : z.output<Schema>;

/** Has `params`, `query` and `body` only where the route declares them. */
type RequestParts<Route extends RouteDefinition, Side> = ([
  ParamName<Route['path']>,
] extends [never]
  ? {params?: undefined}
  : {params: Record<ParamName<Route['path']>, string>}) &
  (Route extends {query: infer Schema}
    ? {query: Infer<Schema, Side>}
    : {query?: undefined}) &
  (Route extends {body: infer Schema}
    ? {body: Infer<Schema, Side>}
    : {body?: undefined});

/** A request as a client writes it. */
export type RouteInput<Name extends RouteName> = RequestParts<
  RouteTable[Name],
  'input'
>;
/** A request after validation, with defaults applied. */
export type RouteRequest<Name extends RouteName> = RequestParts<
  RouteTable[Name],
  'output'
>;
export type RouteResponse<Name extends RouteName> = z.output<
  RouteTable[Name]['response']
>;

export type UntypedRouteInput = {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
};
