import type {RouteRequest} from '@core/api/routeTable';
import type {ErrorReport} from '@core/api/schemas/diagnostics';
import {toWallTime} from '@core/rules/zonedTime';
import type {ServerContext} from '@server/context';
import {sql} from 'kysely';

/** These routes take no token, so the number of rows that anyone can create is bounded. */
const MAX_ROWS_PER_DAY = 500;

async function hasCapacity(
  {database}: ServerContext,
  table: 'screenCounts' | 'errorReports',
  date: string,
): Promise<boolean> {
  const {rowCount} = await database
    .selectFrom(table)
    .select(({fn}) => fn.countAll<number>().as('rowCount'))
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  return rowCount < MAX_ROWS_PER_DAY;
}

export async function recordUsage(
  context: ServerContext,
  {screens}: RouteRequest<'reportUsage'>['body'],
): Promise<void> {
  const {date} = toWallTime(context.clock.now(), 'UTC');
  if (!(await hasCapacity(context, 'screenCounts', date))) {
    return;
  }
  for (const {screen, count} of screens) {
    await context.database
      .insertInto('screenCounts')
      .values({date, screen, count})
      .onConflict(conflict =>
        conflict
          .columns(['date', 'screen'])
          .doUpdateSet({count: sql`screen_counts.count + excluded.count`}),
      )
      .execute();
  }
}

export async function recordError(
  context: ServerContext,
  {screen, errorName, frames}: ErrorReport,
): Promise<void> {
  const {date} = toWallTime(context.clock.now(), 'UTC');
  if (await hasCapacity(context, 'errorReports', date)) {
    await context.database
      .insertInto('errorReports')
      .values({date, screen, errorName, stack: frames.join('\n'), count: 1})
      .onConflict(conflict =>
        conflict
          .columns(['date', 'screen', 'errorName', 'stack'])
          .doUpdateSet({count: sql`error_reports.count + 1`}),
      )
      .execute();
  }
}
