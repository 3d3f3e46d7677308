import {sql, type RawBuilder, type SqlBool} from 'kysely';
import pg from 'pg';
import type {Database} from './connection';

/** Compares with one array parameter. Unlike `IN`, it accepts an empty list and any number of ids. */
export function isAnyId(
  column: string,
  ids: readonly string[],
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Formats a timestamp inside a JSON aggregate as the driver formats a top-level one. */
export function formatInstant<Value extends string | null = string>(
  column: string,
): RawBuilder<NoInfer<Value>> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns a rejection handler that replaces a violation of unique `constraint` with `createError()`. */
export function mapUniqueViolation(
  constraint: string,
  createError: () => Error,
): (error: unknown) => never {
  return error => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint
      ? createError()
      : error;
  };
}

const MAX_ROWS_PER_INSERT = 1000;

/** Calls `insertRows` on batches that stay below PostgreSQL's parameter limit, and never on an empty one. */
export async function insertInBatches<Row>(
  rows: readonly Row[],
  insertRows: (batch: Row[]) => {execute(): Promise<unknown>},
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_INSERT) {
    await insertRows(
      rows.slice(offset, offset + MAX_ROWS_PER_INSERT),
    ).execute();
  }
}

/** Waits for the lock named `name`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  name: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    transaction,
  );
}
