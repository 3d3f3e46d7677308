import type {schedulingRoutes} from '@core/api/routes/scheduling';
import type {Handlers} from '@server/http/handlerTypes';
import {randomUUID} from 'node:crypto';
import {getCaseDetail} from '../cases/caseDetail';
import {listVisibleDayCases} from '../cases/dayQueries';
import {getCaseHistory} from '../cases/history';
import {changeCasePlan} from './changeCasePlan';
import {cancelCase} from './deactivateCases';
import {getTypicalDuration} from './getTypicalDuration';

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
  cancelCase: (scope, {params, body}) =>
    cancelCase(scope, params.caseId, body.reason),
  reinstateCase: (scope, {params, body}) =>
    changeCasePlan(
      scope,
      {type: 'reinstate', caseId: params.caseId, fields: body},
      body.confirm,
    ),
  getCaseHistory: (scope, {params}) => getCaseHistory(scope, params.caseId),
  getTypicalDuration: (scope, {params, query}) =>
    getTypicalDuration(scope, params.templateId, query.surgeonId),
};
