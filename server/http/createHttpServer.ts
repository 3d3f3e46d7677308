import {ApiError} from '@core/api/ApiError';
import {LIMITS} from '@core/limits';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import path from 'node:path';
import type {ServerContext} from '../context';
import {connectSender} from '../modules/texts/connectSender';
import {registerRoutes} from './registerRoutes';
import {toApiError} from './toApiError';

export async function createHttpServer(
  context: ServerContext,
): Promise<FastifyInstance> {
  const {config, logger} = context;

  function sendError(
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const apiError = toApiError(error);
    if (apiError.status === 500) {
      logger.error(
        {error, method: request.method, route: request.routeOptions.url},
        'Request failed',
      );
    }
    // Discards the rest of a refused upload, or the client would stall before reading the response.
    request.raw.unpipe().resume();
    reply.code(apiError.status).send(apiError.toBody());
  }

  const http = fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
  });
  await http.register(helmet);
  await http.register(rateLimit, {global: false});
  await http.register(multipart);
  await http.register(staticFiles, {
    root: path.resolve(config.MEDIA_DIR),
    serve: false,
    cacheControl: false,
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) =>
    sendError(
      new ApiError(404, 'not_found', 'There is no such route.'),
      request,
      reply,
    ),
  );

  // Many HTTP clients send a JSON content type even when a DELETE or POST has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => parseJson(request, body || '{}', done),
  );

  http.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // Logs the route pattern only: a URL's query string can hold a patient's name.
  http.addHook(
    'onResponse',
    async ({method, routeOptions}, {statusCode, elapsedTime}) => {
      logger.info(
        {
          method,
          route: routeOptions.url,
          status: statusCode,
          durationMs: Math.round(elapsedTime),
        },
        'Request completed',
      );
    },
  );
  http.addHook('onListen', async () =>
    logger.info({url: http.listeningOrigin}, 'Server listening'),
  );

  registerRoutes(http, context);
  await connectSender(http, context);
  return http;
}
