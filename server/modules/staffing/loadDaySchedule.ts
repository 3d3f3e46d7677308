import {indexById} from '@core/collections';
import {
  buildDaySchedule,
  type DaySchedule,
} from '@core/rules/scheduling/DaySchedule';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import {getBoundingSpan} from '@core/rules/spans';
import {addDays, getDaySpan} from '@core/rules/zonedTime';
import type {FacilityContext} from '@server/context';
import {listDayCases} from '../cases/dayQueries';
import {listRooms} from '../facility/rooms';
import {getDayAvailability} from '../roster/shifts';

/** Includes the neighboring days' cases if one of this day's runs across midnight. */
export async function loadDaySchedule(
  context: FacilityContext,
  date: string,
): Promise<DaySchedule> {
  const {facility, clock} = context;
  const [cases, rooms, availability] = await Promise.all([
    listDayCases(context, date),
    listRooms(context),
    getDayAvailability(context, date),
  ]);
  const daySpan = getDaySpan(date, facility.timezone);
  const {start, end} = getBoundingSpan(cases.map(getPlannedSpan));
  const previousCases =
    start < daySpan.start ? await listDayCases(context, addDays(date, -1)) : [];
  const nextCases =
    end > daySpan.end ? await listDayCases(context, addDays(date, 1)) : [];
  return buildDaySchedule({
    facility,
    date,
    now: clock.now(),
    cases: [...indexById([...previousCases, ...cases, ...nextCases]).values()],
    rooms,
    availability,
  });
}
