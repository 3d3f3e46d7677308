import type {PostgresPool, PostgresPoolClient} from 'kysely';
import {hash} from 'node:crypto';
import type pg from 'pg';

const MAX_PREPARED_VALUE_COUNT = 50;

/** Bulk statements stay unnamed: their text varies with the row count, and their best plan with the values. */
function getStatementName(text: string, values: unknown[]): string | undefined {
  return values.length > 0 && values.flat().length <= MAX_PREPARED_VALUE_COUNT
    ? hash('sha256', text, 'base64')
    : undefined;
}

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
          name: getStatementName(text, values),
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
