import {insightRoutes} from '@core/api/routes/insights';
import type {Handlers} from '@server/http/handlerTypes';
import {recordError, recordUsage} from './diagnostics';
import {getAnalytics} from './getAnalytics';
import {getBenchmarks} from './getBenchmarks';

export const insightHandlers: Handlers<typeof insightRoutes> = {
  getAnalytics: (scope, {query}) => getAnalytics(scope, query),
  getBenchmarks: (scope, {query}) => getBenchmarks(scope, query.surgeonId),
  reportUsage: (scope, {body}) => recordUsage(scope, body),
  reportError: (scope, {body}) => recordError(scope, body),
};
