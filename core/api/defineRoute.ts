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
  /** Makes the request multipart: `body` as a JSON field, followed by one file. */
  upload?: {maxBytes: number; limitMessage: string};
  response: z.ZodType;
  /** Answers with the media file that `response` names, instead of with JSON. */
  isDownload?: true;
  /** Defaults to 200. */
  status?: 201;
};

/** Keeps the literal types of `route`, from which handlers and clients are typed. */
export function defineRoute<const Route extends RouteDefinition>(
  route: Route,
): Route {
  return route;
}
