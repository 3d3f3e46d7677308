import {requireFound} from '@core/api/ApiError';
import {journeyRoutes} from '@core/api/routes/journey';
import {indexById} from '@core/collections';
import {getTeamMemberIds} from '@core/rules/access';
import {getCheckInQueue} from '@core/rules/checkIn';
import {applyCaseAction} from '@core/rules/journey/applyCaseAction';
import {
  createBlankCase,
  draftCase,
  requireCurrentRevision,
} from '@core/rules/scheduling/draftCase';
import {forecastDay} from '@core/rules/scheduling/forecast';
import {isOnDay} from '@core/rules/scheduling/isOnDay';
import {checkPlanChanges} from '@core/rules/scheduling/planChanges';
import {requireConfirmed} from '@core/rules/scheduling/requireConfirmed';
import {getDaySpan, toWallTime} from '@core/rules/zonedTime';
import {randomUUID} from 'node:crypto';
import {getRecord, insertRecord} from './fakeStore';

function listDay({store: {facility, cases}, now}, date) {
  return forecastDay(
    cases.filter(record =>
      isOnDay(record, getDaySpan(date, facility.timezone), now),
    ),
    facility,
    now,
  );
}

function canSeeCase(member, record) {
  return (
    member.role === 'admin' || getTeamMemberIds(record).includes(member.id)
  );
}

function getVisibleCase({store, member}, caseId) {
  return requireFound(
    store.cases.find(
      record => record.id === caseId && canSeeCase(member, record),
    ),
    'case',
  );
}

function addDayForecast(scope, record) {
  return listDay(
    scope,
    toWallTime(record.plannedStart, scope.store.facility.timezone).date,
  ).find(({id}) => id === record.id);
}

function checkPlan({store, now}, saved, body) {
  const references = {
    patients: indexById(store.patients),
    rooms: indexById(store.rooms),
    members: indexById(store.members),
    templates: indexById(
      store.templates.map(template => ({
        ...template,
        hasRequiredItems: template.setupItems.some(({required}) => required),
      })),
    ),
  };
  const change = {
    saved,
    draft: draftCase(
      saved ?? createBlankCase(store.facility.id, randomUUID()),
      body,
      references,
    ),
  };
  const [{draft, conflicts}] = checkPlanChanges(
    [change],
    {...store.facility, cases: store.cases, absences: []},
    now,
  );
  requireConfirmed(conflicts, body.confirm, store.cases);
  return draft;
}

function createActionHandler(type) {
  return (scope, request) => {
    const record = getVisibleCase(scope, request.params.caseId);
    if (!scope.store.actionIds.has(request.body.actionId)) {
      Object.assign(
        record,
        applyCaseAction(record, {type, ...request}, scope.member).progress,
      );
      scope.store.actionIds.add(request.body.actionId);
    }
    return addDayForecast(scope, record);
  };
}

export const fakeCaseHandlers = {
  ...Object.fromEntries(
    Object.keys(journeyRoutes).map(type => [type, createActionHandler(type)]),
  ),
  listCases: (scope, {query}) => ({
    cases: listDay(scope, query.date).filter(record =>
      canSeeCase(scope.member, record),
    ),
  }),
  listCheckInQueue: (scope, {query}) => ({
    cases: getCheckInQueue(listDay(scope, query.date)),
  }),
  getCase: (scope, {params}) =>
    addDayForecast(scope, getVisibleCase(scope, params.caseId)),
  listCaseMessages: () => ({messages: []}),
  bookCase(scope, {body}) {
    const draft = checkPlan(scope, undefined, body);
    const {fullName, mrn} = getRecord(scope.store, 'patients', draft.patientId);
    const {steps, setupItems, version} = getRecord(
      scope.store,
      'templates',
      draft.templateId,
    );
    const detail = {
      patientName: fullName,
      patientMrn: mrn,
      recipients: [],
      textPrompt: null,
      textDecidedAt: null,
      latestTemplateVersion: version,
      steps,
      setupItems,
      stepEvents: [],
      setupChecks: [],
    };
    return addDayForecast(
      scope,
      insertRecord(scope.store, 'cases', {...draft, ...detail}),
    );
  },
  updateCase(scope, {params, body}) {
    const saved = getVisibleCase(scope, params.caseId);
    requireCurrentRevision(saved, body.revision);
    return addDayForecast(
      scope,
      Object.assign(saved, checkPlan(scope, saved, body)),
    );
  },
};
