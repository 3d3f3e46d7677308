import type {CaseRecord, CaseSummary, Forecast} from '@core/api/schemas/cases';
import {forecastDay, type ForecastInput} from '@core/rules/scheduling/forecast';
import {isOnDay} from '@core/rules/scheduling/isOnDay';
import type {Span} from '@core/rules/spans';
import {getDaySpan} from '@core/rules/zonedTime';
import type {FacilityContext, MemberScope} from '@server/context';
import {isLinkedTo, isRunningOrDuring, isVisibleTo} from './caseFilters';
import {loadCaseRecords, loadForecastInputs} from './loadCaseRecords';

async function loadDay<Case extends ForecastInput>(
  {facility, clock}: FacilityContext,
  date: string,
  loadCases: (day: Span) => Promise<Case[]>,
): Promise<Case[]> {
  const day = getDaySpan(date, facility.timezone);
  const candidates = await loadCases(day);
  return candidates.filter(candidate => isOnDay(candidate, day, clock.now()));
}

/** Adds the forecast to some of the cases of `date`. */
export async function addForecast<Case extends CaseRecord>(
  context: FacilityContext,
  date: string,
  cases: readonly Case[],
): Promise<(Case & Forecast)[]> {
  if (cases.length === 0) {
    return [];
  }
  const ids = new Set(cases.map(({id}) => id));
  const linkedCases = await loadDay(context, date, day =>
    loadForecastInputs(context, isLinkedTo(context.facility.id, day, cases)),
  );
  return forecastDay(
    [...cases, ...linkedCases.filter(({id}) => !ids.has(id))],
    context.facility,
    context.clock.now(),
  ).filter((forecast): forecast is Case & Forecast => ids.has(forecast.id));
}

export async function loadDayForecast(
  context: FacilityContext,
  date: string,
): Promise<(ForecastInput & Forecast)[]> {
  const cases = await loadDay(context, date, day =>
    loadForecastInputs(context, isRunningOrDuring(context.facility.id, [day])),
  );
  return forecastDay(cases, context.facility, context.clock.now());
}

export async function listDayCases(
  context: FacilityContext,
  date: string,
): Promise<CaseSummary[]> {
  const cases = await loadDay(context, date, day =>
    loadCaseRecords(context, isRunningOrDuring(context.facility.id, [day])),
  );
  return forecastDay(cases, context.facility, context.clock.now());
}

export async function listVisibleDayCases(
  scope: MemberScope,
  date: string,
): Promise<CaseSummary[]> {
  if (scope.member.role === 'admin') {
    return listDayCases(scope, date);
  }
  const ownCases = await loadDay(scope, date, day =>
    loadCaseRecords(
      scope,
      isRunningOrDuring(scope.facility.id, [day]),
      isVisibleTo(scope.member),
    ),
  );
  return addForecast(scope, date, ownCases);
}
