import {ApiError, createFieldError} from '@core/api/ApiError';
import type {RouteDefinition} from '@core/api/defineRoute';
import {LIMITS} from '@core/limits';
import type {FastifyRequest} from 'fastify';

type UploadLimit = NonNullable<RouteDefinition['upload']>;

/** An import's `body` field lists a key for each confirmed conflict. */
const MAX_BODY_FIELD_BYTES = 4 * LIMITS.jsonBodyBytes;

function createUploadError(message: string): ApiError {
  return createFieldError('file', message);
}

/** Reads a multipart request: an optional JSON field named `body`, then one file, which is left to stream. */
export async function readUpload(
  request: FastifyRequest,
  {maxBytes, limitMessage}: UploadLimit,
): Promise<{body: unknown; file: AsyncIterable<Uint8Array>}> {
  if (
    Number(request.headers['content-length']) >
    maxBytes + MAX_BODY_FIELD_BYTES
  ) {
    throw createUploadError(limitMessage);
  }
  const part = await request
    .file({
      limits: {
        files: 1,
        fileSize: maxBytes,
        fields: 1,
        fieldSize: MAX_BODY_FIELD_BYTES,
      },
      throwFileSizeLimit: false,
    })
    .catch(() => undefined);
  if (!part) {
    throw createUploadError(
      'Expected a multipart/form-data request with a file.',
    );
  }

  async function* readChunks(
    stream: NonNullable<typeof part>['file'],
  ): AsyncGenerator<Uint8Array> {
    try {
      yield* stream;
    } catch {
      throw createUploadError('The upload was interrupted. Try again.');
    }
    // The parser cuts an oversized file short without an error.
    if (stream.truncated) {
      throw createUploadError(limitMessage);
    }
  }

  const bodyField = part.fields.body;
  try {
    return {
      body:
        bodyField && 'value' in bodyField
          ? JSON.parse(String(bodyField.value))
          : {},
      file: readChunks(part.file),
    };
  } catch {
    throw createFieldError('body', 'Expected the field "body" to hold JSON.');
  }
}
