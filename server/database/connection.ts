import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import {prepareStatements} from './prepareStatements';
import type {Tables} from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;
// Bounds how long a prepared statement outlives a migration that another process has run.
const CONNECTION_LIFETIME_SECONDS = 120;

export type Database = Kysely<Tables>;

const {builtins} = pg.types;
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, value =>
  new Date(value).toISOString(),
);
typeParsers.setTypeParser(builtins.DATE, value => value);
typeParsers.setTypeParser(builtins.INT8, Number);

export function createPool(
  connectionString: string,
  logger: Logger,
  options: pg.PoolConfig,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,

    types: typeParsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
  // Without a listener on both the pool and each client, a lost connection ends the process.
  pool.on('error', error =>
    logger.warn({error}, 'Idle database connection lost'),
  );
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({error}, 'Database connection lost'),
    ),
  );
  return pool;
}

export function connectDatabase(
  connectionString: string,
  logger: Logger,
): Database {
  return new Kysely({
    dialect: new PostgresDialect({
      pool: prepareStatements(
        createPool(connectionString, logger, {
          max: 10,
          maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
        }),
      ),
    }),
    plugins: [new CamelCasePlugin()],
  });
}
