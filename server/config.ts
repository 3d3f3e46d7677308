import {z} from 'zod';

/** A reason not to start, written for the operator and printed without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

const positiveInteger = z.coerce
  .number('must be a positive integer')
  .int('must be a positive integer')
  .positive('must be a positive integer');

const approvedFacilities = z
  .string()
  .transform(value =>
    value
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .pipe(
    z.array(
      z.union(
        [z.literal('all'), z.guid()],
        'must be "all" or facility ids separated by commas',
      ),
    ),
  );

const configSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  APP_SECRET: z
    .string('is required')
    .min(32, 'must have at least 32 characters'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'})
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', {error: 'must contain an e-mail address'})
    .default('Suiteday <no-reply@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int('must be a port number')
    .min(0, 'must be a port number')
    .max(65_535, 'must be a port number')
    .default(4000),
  MEDIA_DIR: z.string().default('media'),
  MESSAGE_SENDER_MODULE: z.string().optional(),
  PUSH_CHANNEL_MODULE: z.string().optional(),
  APPROVED_FACILITIES: approvedFacilities.default([]),
  RATE_LIMIT_PER_MIN: positiveInteger.default(3000),
  TEXTS_PER_FACILITY_PER_DAY: positiveInteger.default(5000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info'],
      'must be silent, error, warn or info',
    )
    .default('info'),
});

export type ServerConfig = z.output<typeof configSchema>;

export function omitEmptyValues(
  environment: NodeJS.ProcessEnv,
): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
}

/** Reads the settings from `environment`, where an empty value counts as unset. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  const result = configSchema.safeParse(omitEmptyValues(environment));
  if (!result.success) {
    throw new StartupError(
      result.error.issues
        .map(({path, message}) => `${String(path[0])} ${message}`)
        .join('\n'),
    );
  }
  return result.data;
}

export function isFacilityApproved(
  {APPROVED_FACILITIES}: ServerConfig,
  facilityId: string,
): boolean {
  return (
    APPROVED_FACILITIES.includes('all') ||
    APPROVED_FACILITIES.includes(facilityId)
  );
}
