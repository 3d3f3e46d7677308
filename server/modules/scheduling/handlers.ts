import {randomUUID} from 'node:crypto';
import type {schedulingRoutes} from '@core/api/routes/scheduling';
import type {Handlers} from '@server/http/handlerTypes';
import {getCaseDetail} from '../cases/caseDetail';
import {listVisibleDayCases} from '../cases/dayQueries';
import {changeCasePlan} from './changeCasePlan';

export const schedulingHandlers: Handlers<typeof schedulingRoutes> = {
  listCases: async (scope, {query}) => ({
    cases: await listVisibleDayCases(scope, query.date),
  }),
  getCase: (scope, {params}) => getCaseDetail(scope, params.caseId),
  bookCase: (scope, {body}) =>
    changeCasePlan(
      scope,
      {type: 'book', caseId: randomUUID(), fields: body},
      body.confirm,
    ),
  updateCase: (scope, {params, body}) =>
    changeCasePlan(
      scope,
      {type: 'edit', caseId: params.caseId, fields: body},
      body.confirm,
    ),
};
