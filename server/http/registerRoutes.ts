import {ApiError} from '@core/api/ApiError';
import {parseRequest} from '@core/api/parseRequest';
import {
  getRoute,
  ROUTE_NAMES,
  type RouteName,
  type RouteResponse,
  type UntypedRouteInput,
} from '@core/api/routeTable';
import {pick} from '@core/collections';
import {requireAccess} from '@core/rules/access';
import {MINUTE_MS} from '@core/rules/spans';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {MemberScope, ServerContext} from '../context';
import {authenticateToken} from '../modules/access/authenticateToken';
import {handlers} from './handlers';
import type {PublicScope} from './handlerTypes';
import {readUpload} from './readUpload';

declare module 'fastify' {
  interface FastifyRequest {
    memberScope?: MemberScope;
  }
}

// TypeScript cannot relate a route name to its handler inside a loop. `Handlers` checks each pair.
export type UntypedHandler = (
  scope: MemberScope | PublicScope,
  request: UntypedRouteInput,
) => Promise<unknown>;

/** Serves every route of the route table: authentication, rate limit, role, validation, handler. */
export function registerRoutes(
  http: FastifyInstance,
  context: ServerContext,
): void {
  const checkRateLimit = http.createRateLimit({
    max: context.config.RATE_LIMIT_PER_MIN,
    timeWindow: MINUTE_MS,
    keyGenerator: request => request.memberScope?.member.id ?? request.ip,
  });

  async function authorizeRequest(
    name: RouteName,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    request.memberScope = await authenticateToken(
      context,
      request.headers.authorization?.replace(/^Bearer /i, ''),
    );
    const limit = await checkRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header('retry-after', limit.ttlInSeconds);
      throw new ApiError(
        429,
        'rate_limited',
        `More than ${limit.max} requests in a minute. Wait a moment and try again.`,
      );
    }
    requireAccess(request.memberScope.member.role, getRoute(name).access);
  }

  http.decorateRequest('memberScope');
  for (const name of ROUTE_NAMES) {
    const route = getRoute(name);
    const handleRequest = handlers[name] as UntypedHandler;
    http.route<{Params: Record<string, string>}>({
      method: route.method,
      url: route.path,
      // Runs before the body is read, so that an anonymous client cannot make the server parse one.
      onRequest:
        route.access === 'public'
          ? []
          : [
              (request, reply): Promise<void> =>
                authorizeRequest(name, request, reply),
            ],
      handler: async (request, reply) => {
        const scope = request.memberScope ?? {
          ...context,
          clientAddress: request.ip,
        };
        const input = {
          ...pick(request, ['params', 'query', 'body']),
          ...(route.upload && (await readUpload(request, route.upload))),
        };
        const result = await handleRequest(scope, parseRequest(name, input));
        if (route.isDownload) {
          return reply
            .header('cache-control', 'private, max-age=604800, immutable')
            .sendFile((result as RouteResponse<'downloadMedia'>).storagePath);
        }
        // Parsing strips every field that the route does not list.
        return reply
          .code(route.status ?? 200)
          .send(route.response.parse(result ?? {}));
      },
    });
  }
}
