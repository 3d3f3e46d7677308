import {ApiError} from '@core/api/ApiError';
import type {FastifyError} from 'fastify';

/** Maps anything thrown while handling a request to the response that the client gets. */
export function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(
      413,
      'too_large',
      'The request is larger than the limit of 1 MB.',
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(
      422,
      'invalid_input',
      `The request could not be read: ${error.message}`,
    );
  }
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on the server. Try again.',
  );
}
