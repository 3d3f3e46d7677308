import type {z} from 'zod';
import type {RouteDefinition} from './defineRoute';
import {accessRoutes} from './routes/access';
import {accountRoutes} from './routes/account';
import {availabilityRoutes} from './routes/availability';
import {checkInRoutes} from './routes/checkIn';
import {facilityRoutes} from './routes/facility';
import {insightRoutes} from './routes/insights';
import {journeyRoutes} from './routes/journey';
import {noticeRoutes} from './routes/notices';
import {patientRoutes} from './routes/patients';
import {rosterRoutes} from './routes/roster';
import {schedulingRoutes} from './routes/scheduling';
import {staffingRoutes} from './routes/staffing';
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
  ...staffingRoutes,
  ...checkInRoutes,
  ...insightRoutes,
  ...accountRoutes,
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

export type UploadFile = {
  name: string;
  sizeBytes: number | undefined;
  /** What the platform's `FormData` takes: `{uri, name, type}` on a phone, and a `Blob` elsewhere. */
  formDataValue: unknown;
  onProgress?(fraction: number): void;
};

/** Has `params`, `query`, `body` and `file` only where the route declares them. */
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
    : {body?: undefined}) &
  (Route extends {upload: object}
    ? {file: Side extends 'input' ? UploadFile : AsyncIterable<Uint8Array>}
    : {file?: undefined});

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
  file?: unknown;
};
