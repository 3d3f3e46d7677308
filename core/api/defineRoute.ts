import type {z} from 'zod';

export type RouteDefinition = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a UUID named after its record, such as `:caseId`. */
  path: string;
  /** `member` is any signed-in member; `surgeon` also admits admins. */
  access: 'public' | 'member' | 'surgeon' | 'admin';
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** Defaults to 200. */
  status?: 201;
};

/** Keeps the literal types of `route`, from which handlers and clients are typed. */
export function defineRoute<const Route extends RouteDefinition>(
  route: Route,
): Route {
  return route;
}
