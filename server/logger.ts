import {pino, type DestinationStream, type Logger} from 'pino';

/** Omits the message and details: PostgreSQL, SMTP and gateway errors quote the data that caused them. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .map(line => line.trim()),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {level, serializers: {error: serializeError, err: serializeError}},
    destination,
  );
}
