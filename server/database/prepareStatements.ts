import type {PostgresPool, PostgresPoolClient} from 'kysely';
import {hash} from 'node:crypto';
import type pg from 'pg';

// Batch inserts have a different text for each row count, and would fill the statement cache.
const MAX_PREPARED_PARAMETER_COUNT = 50;

/**
 * Wraps `pool` so that each connection prepares a statement once and reuses its plan.
 * PostgreSQL takes longer to plan most of this server's queries than to run them.
 */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({
          text,
          values,
          name:
            values.length > 0 && values.length <= MAX_PREPARED_PARAMETER_COUNT
              ? hash('sha256', text, 'base64')
              : undefined,
        });
      return {
        // Kysely's type also has an overload for cursors, which this server does not use.
        query: query as PostgresPoolClient['query'],
        release: shouldDestroy => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
