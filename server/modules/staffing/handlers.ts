import {staffingRoutes} from '@core/api/routes/staffing';
import type {Handlers} from '@server/http/handlerTypes';
import {applyBatch, previewBatch, toPlanRequests} from './batches';
import {applyImport, previewImport} from './import/importCases';
import {listUncoveredCases, proposeCover} from './proposeCover';
import {proposeStaffing} from './proposeStaffing';

export const staffingHandlers: Handlers<typeof staffingRoutes> = {
  proposeStaffing: (scope, {body}) => proposeStaffing(scope, body),
  countUncoveredCases: async (scope, {params}) => ({
    caseCount: (await listUncoveredCases(scope, params.memberId)).length,
  }),
  proposeCover: (scope, {params}) => proposeCover(scope, params.memberId),
  previewPlanEdits: (scope, {body}) =>
    previewBatch(scope, toPlanRequests(body.edits)),
  applyPlanEdits: (scope, {body}) =>
    applyBatch(scope, toPlanRequests(body.edits), body.confirm),
  previewImport: (scope, {body, file}) => previewImport(scope, file, body),
  applyImport: (scope, {body, file}) => applyImport(scope, file, body),
};
