import type {ServerContext} from '@server/context';
import {createPool} from '@server/database/connection';
import type pg from 'pg';

const MAX_CONNECTIONS = 3;

/**
 * A pool for @socket.io/postgres-adapter, which does not release its listening client if the
 * connection drops. That would exhaust the pool and block `end()`.
 */
export function createAdapterPool({config, logger}: ServerContext): pg.Pool {
  const pool = createPool(config.DATABASE_URL, logger, {max: MAX_CONNECTIONS});
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
  return pool;
}
