import {indexById} from '@core/collections';
import {
  buildDaySchedule,
  type DaySchedule,
} from '@core/rules/scheduling/DaySchedule';
import {addDays} from '@core/rules/zonedTime';
import combineQueries, {type QueryState} from '@helpers/combineQueries';
import useBackendQuery from '@hooks/useBackendQuery';
import useNow from '@hooks/useNow';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useRoomsQuery from '@modules/FacilityModule/Hooks/useRoomsQuery';
import {useMemo} from 'react';
import useDayCasesQuery from './useDayCasesQuery';

/** Admins only. `includesNextDay` adds the next day's cases, for a draft that runs past midnight. */
export default function useDayScheduleQuery(
  date: string,
  includesNextDay: boolean = false,
): QueryState<DaySchedule> {
  const {facility} = useProfile();
  const now = useNow();
  const casesQuery = useDayCasesQuery(date);
  const nextDayCases = useDayCasesQuery(addDays(date, 1), includesNextDay).data;
  const roomsQuery = useRoomsQuery();
  const availabilityQuery = useBackendQuery(
    'getDayAvailability',
    {query: {date}},
    {topics: ['roster', 'facility']},
  );

  const dayCases = casesQuery.data;
  const rooms = roomsQuery.data?.rooms;
  const availability = availabilityQuery.data;
  const data = useMemo(() => {
    if (!dayCases || !rooms || !availability) {
      return undefined;
    }
    const cases = includesNextDay
      ? [...indexById([...(nextDayCases ?? []), ...dayCases]).values()]
      : dayCases;
    return buildDaySchedule({facility, date, now, cases, rooms, availability});
  }, [
    facility,
    date,
    now,
    dayCases,
    nextDayCases,
    includesNextDay,
    rooms,
    availability,
  ]);

  return combineQueries(data, [casesQuery, roomsQuery, availabilityQuery]);
}
