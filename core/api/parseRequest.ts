import type {z} from 'zod';
import {ApiError} from './ApiError';
import {
  getRoute,
  type RouteName,
  type RouteRequest,
  type UntypedRouteInput,
} from './routeTable';
import {idInput} from './schemas/primitives';

const MAX_REPORTED_ISSUES = 20;

/** Parses `value`, or throws a 422 `ApiError` that names each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value ?? {});
  if (result.success) {
    return result.data;
  }
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'request'] ??= issue.message;
  }
  const message = Object.entries(fields)
    .map(([path, fieldMessage]) => `${path}: ${fieldMessage}`)
    .join('; ');
  throw new ApiError(422, 'invalid_input', message, {fields});
}

function parseParam([name, value]: [string, string]): [string, string] {
  const result = idInput.safeParse(value);
  if (!result.success) {
    throw new ApiError(404, 'not_found', 'This record could not be found.');
  }
  return [name, result.data];
}

/** Validates `input` against the schemas of route `name`. Throws a 404 or 422 `ApiError`. */
export function parseRequest<Name extends RouteName>(
  name: Name,
  input: UntypedRouteInput,
): RouteRequest<Name> {
  const route = getRoute(name);
  const request: unknown = {
    params: Object.fromEntries(
      Object.entries(input.params ?? {}).map(parseParam),
    ),
    query: route.query && parseInput(route.query, input.query),
    body: route.body && parseInput(route.body, input.body),
    file: input.file,
  };
  return request as RouteRequest<Name>;
}
