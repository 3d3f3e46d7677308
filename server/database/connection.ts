import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Tables} from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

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
  maxConnections: number = 10,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxConnections,
    types: typeParsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
    dialect: new PostgresDialect({pool: createPool(connectionString, logger)}),
    plugins: [new CamelCasePlugin()],
  });
}
