import type {RouteResponse} from '@core/api/routeTable';
import type {FacilityContext} from '@server/context';
import {sql} from 'kysely';
import {selectPercentile} from '../insights/caseTimes';
import {getRosterEntry} from '../roster/rosterQueries';
import {getTemplate} from '../templates/templateQueries';

const MIN_CASE_COUNT = 3;
const RECENT_CASE_COUNT = 50;

export async function getTypicalDuration(
  context: FacilityContext,
  templateId: string,
  surgeonId: string,
): Promise<RouteResponse<'getTypicalDuration'>> {
  const {database, facility} = context;
  const recentCases = database
    .selectFrom('cases')
    .select(
      sql<number>`extract(epoch from out_room_at - in_room_at) / 60`.as(
        'minutes',
      ),
    )
    .where(eb => eb.and({facilityId: facility.id, templateId, surgeonId}))
    .where('outRoomAt', 'is not', null)
    .orderBy('outRoomAt', 'desc')
    .limit(RECENT_CASE_COUNT);
  const [{count, medianMin}] = await Promise.all([
    database
      .selectFrom(recentCases.as('recent'))
      .select(({fn}) => [
        fn.countAll<number>().as('count'),
        selectPercentile(0.5, 'minutes').as('medianMin'),
      ])
      .executeTakeFirstOrThrow(),
    getTemplate(context, templateId),
    getRosterEntry(context, surgeonId),
  ]);
  return {
    count,
    medianMin: count >= MIN_CASE_COUNT ? Math.round(medianMin) : null,
  };
}
