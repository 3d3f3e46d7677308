import type {CaseRecord, CaseSummary, Forecast} from '@core/api/schemas/cases';
import {forecastDay, type ForecastInput} from '@core/rules/scheduling/forecast';
import {isOnDay} from '@core/rules/scheduling/isOnDay';
import {getDaySpan} from '@core/rules/zonedTime';
import type {FacilityContext, MemberScope} from '@server/context';
import {isRunningOrDuring, isVisibleTo, type CaseFilter} from './caseFilters';
import {loadCaseRecords, loadForecastInputs} from './loadCaseRecords';

async function loadDay<Case extends ForecastInput>(
  {facility, clock}: FacilityContext,
  date: string,
  loadCases: (filter: CaseFilter) => Promise<Case[]>,
): Promise<Case[]> {
  const day = getDaySpan(date, facility.timezone);
  const candidates = await loadCases(isRunningOrDuring(facility.id, [day]));
  return candidates.filter(candidate => isOnDay(candidate, day, clock.now()));
}

/** Adds the forecast to some of the cases of `date`. It depends on all of that day's cases. */
export async function addForecast<Case extends CaseRecord>(
  context: FacilityContext,
  date: string,
  cases: readonly Case[],
): Promise<(Case & Forecast)[]> {
  if (cases.length === 0) {
    return [];
  }
  const ids = new Set(cases.map(({id}) => id));
  const dayCases = await loadDay(context, date, filter =>
    loadForecastInputs(context, filter),
  );
  return forecastDay(
    [...cases, ...dayCases.filter(({id}) => !ids.has(id))],
    context.facility,
    context.clock.now(),
  ).filter((forecast): forecast is Case & Forecast => ids.has(forecast.id));
}

export async function loadDayForecast(
  context: FacilityContext,
  date: string,
): Promise<(ForecastInput & Forecast)[]> {
  const cases = await loadDay(context, date, filter =>
    loadForecastInputs(context, filter),
  );
  return forecastDay(cases, context.facility, context.clock.now());
}

export async function listDayCases(
  context: FacilityContext,
  date: string,
): Promise<CaseSummary[]> {
  const cases = await loadDay(context, date, filter =>
    loadCaseRecords(context, filter),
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
  const ownCases = await loadDay(scope, date, filter =>
    loadCaseRecords(scope, filter, isVisibleTo(scope.member)),
  );
  return addForecast(scope, date, ownCases);
}
