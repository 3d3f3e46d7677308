import {getNowInstant, type ServerContext} from '../context';

export async function deleteExpiredRows(context: ServerContext): Promise<void> {
  for (const table of ['sessions', 'throttles', 'receipts'] as const) {
    await context.database
      .deleteFrom(table)
      .where('expiresAt', '<', getNowInstant(context))
      .execute();
  }
}
