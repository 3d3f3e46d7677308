import {requireFound} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {Absence} from '@core/api/schemas/availability';
import {toInstant, type Span} from '@core/rules/spans';
import {publishChange, type FacilityContext} from '@server/context';
import {getRosterEntry} from './rosterQueries';

export function listAbsences(
  {database, facility}: FacilityContext,
  {start, end}: Span,
): Promise<Absence[]> {
  return database
    .selectFrom('absences')
    .selectAll()
    .where('facilityId', '=', facility.id)
    .where('endsAt', '>', toInstant(start))
    .where('startsAt', '<', toInstant(end))
    .execute();
}

export async function createAbsence(
  context: FacilityContext,
  memberId: string,
  fields: RouteRequest<'createAbsence'>['body'],
): Promise<Absence> {
  const {facilityId} = await getRosterEntry(context, memberId);
  const absence = await context.database
    .insertInto('absences')
    .values({...fields, facilityId, memberId})
    .returningAll()
    .executeTakeFirstOrThrow();
  publishChange(context, 'roster', {memberIds: []});
  return absence;
}

export async function deleteAbsence(
  context: FacilityContext,
  id: string,
): Promise<void> {
  const deleted = await context.database
    .deleteFrom('absences')
    .where(eb => eb.and({facilityId: context.facility.id, id}))
    .returning('id')
    .executeTakeFirst();
  requireFound(deleted, 'time off');
  publishChange(context, 'roster', {memberIds: []});
}
