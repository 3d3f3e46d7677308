import {ApiError} from '@core/api/ApiError';
import type {syncRoutes} from '@core/api/routes/sync';
import type {Handlers} from '@server/http/handlerTypes';
import {sql} from 'kysely';
import {getRevisions} from './revisions';

export const syncHandlers: Handlers<typeof syncRoutes> = {
  checkHealth: async ({database}) => {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError(
        503,
        'database_unavailable',
        'The database does not answer.',
      );
    });
    return {status: 'ok'};
  },
  getRevisions: async scope => ({revisions: await getRevisions(scope)}),
};
