import {StartupError} from '@server/config';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** DATABASE_URL, or the local server as the current user, which is how `psql` connects without a password. */
export function getDevDatabaseUrl(): string {
  const socketOption = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? `?host=${DEBIAN_SOCKET_DIRECTORY}`
    : '';
  return (
    process.env.DATABASE_URL ||
    `postgres://${userInfo().username}@localhost/suiteday_dev${socketOption}`
  );
}

/** Returns the URL of database `name` on the development database's server. */
export function getSiblingDatabaseUrl(name: string): string {
  return getDevDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function getDatabaseName(databaseUrl: string): string {
  return new pg.Client(databaseUrl).database ?? '';
}

async function runOnServer(
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw new StartupError(
      error instanceof pg.DatabaseError
        ? `PostgreSQL refused: ${error.message}. Set DATABASE_URL to a role that may create databases.`
        : `PostgreSQL does not answer at ${client.host}:${client.port}. Start it, or set DATABASE_URL to a server that is running.`,
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl
    ? `template ${pg.escapeIdentifier(getDatabaseName(templateUrl))}`
    : '';
  return runOnServer(async client => {
    // Two development servers may start at the same moment.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} ${template}`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );
}
