import type {RouteResponse} from '@core/api/routeTable';
import type {MemberScope} from '@server/context';
import {sql, type RawBuilder} from 'kysely';

export function getOnboarding({
  database,
  facility,
}: MemberScope): Promise<RouteResponse<'getOnboarding'>> {
  function hasRows(
    table: 'rooms' | 'members' | 'templates' | 'contacts' | 'cases',
    minCount: number = 1,
  ): RawBuilder<boolean> {
    return sql`exists (select from ${sql.table(table)} where facility_id = ${facility.id} order by id offset ${minCount - 1})`;
  }
  return database
    .selectFrom('facilities')
    .select([
      hasRows('rooms').as('hasRoom'),
      hasRows('members', 2).as('hasStaff'),
      hasRows('templates').as('hasTemplate'),
      hasRows('contacts').as('hasContact'),
      hasRows('cases').as('hasCase'),
      sql<boolean>`cardinality(schedule_text_kinds) > 0`.as('hasScheduleTexts'),
      'onboardingDismissed as isDismissed',
    ])
    .where('id', '=', facility.id)
    .executeTakeFirstOrThrow();
}
