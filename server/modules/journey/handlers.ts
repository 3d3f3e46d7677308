import type {journeyRoutes} from '@core/api/routes/journey';
import type {Handlers} from '@server/http/handlerTypes';
import {performCaseAction} from './performCaseAction';

export const journeyHandlers: Handlers<typeof journeyRoutes> = {
  recordMilestone: (scope, request) =>
    performCaseAction(scope, {type: 'recordMilestone', ...request}),
  revertMilestone: (scope, request) =>
    performCaseAction(scope, {type: 'revertMilestone', ...request}),
  correctMilestone: (scope, request) =>
    performCaseAction(scope, {type: 'correctMilestone', ...request}),
  estimateEnd: (scope, request) =>
    performCaseAction(scope, {type: 'estimateEnd', ...request}),
  checkSetupItem: (scope, request) =>
    performCaseAction(scope, {type: 'checkSetupItem', ...request}),
  startStep: (scope, request) =>
    performCaseAction(scope, {type: 'startStep', ...request}),
  finishStep: (scope, request) =>
    performCaseAction(scope, {type: 'finishStep', ...request}),
  undoStep: (scope, request) =>
    performCaseAction(scope, {type: 'undoStep', ...request}),
  answerTextPrompt: (scope, request) =>
    performCaseAction(scope, {type: 'answerTextPrompt', ...request}),
  setTextsPaused: (scope, request) =>
    performCaseAction(scope, {type: 'setTextsPaused', ...request}),
};
