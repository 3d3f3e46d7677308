import type {Absence} from '@core/rules/scheduling/overlaps';
import {toInstant, type Span} from '@core/rules/spans';
import type {FacilityContext} from '@server/context';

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
    .orderBy('startsAt')
    .execute();
}
