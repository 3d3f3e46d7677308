import {ApiError, requireFound} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {StaffingProposal} from '@core/api/schemas/proposals';
import {LIMITS} from '@core/limits';
import {isOnDay} from '@core/rules/scheduling/isOnDay';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import type {FacilityContext} from '@server/context';
import {fillSlots} from './fillSlots';
import {loadDaySchedule} from './loadDaySchedule';
import {runWithSolver} from './solver/runWithSolver';

export async function proposeStaffing(
  context: FacilityContext,
  {date, roomId}: RouteRequest<'proposeStaffing'>['body'],
): Promise<StaffingProposal> {
  const day = await loadDaySchedule(context, date);
  if (roomId) {
    requireFound(
      day.rooms.find(({id}) => id === roomId),
      'room',
    );
  }
  const vacancies = day.cases
    .filter(
      record =>
        record.state !== 'completed' &&
        isOnDay(record, day.span, day.now) &&
        (!roomId || record.roomId === roomId),
    )
    .flatMap(record =>
      findOpenRoles(record).map(openRole => ({
        record,
        slot: {...openRole, supervising: false},
      })),
    );
  const cases = [...new Set(vacancies.map(({record}) => record))];
  if (cases.length > LIMITS.casesPerProposal) {
    throw new ApiError(
      422,
      'limit',
      `Up to ${LIMITS.casesPerProposal} cases can be staffed at once. Fill one room at a time.`,
    );
  }
  return {
    ...(await runWithSolver(solve => fillSlots(vacancies, day, solve))),
    cases,
  };
}
