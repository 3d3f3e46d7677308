import type {CaseRecord} from '@core/api/schemas/cases';
import {getTeamMemberIds} from '@core/rules/access';
import type {Schedule} from '@core/rules/scheduling/overlaps';
import {getReservedSpans} from '@core/rules/scheduling/reservations';
import {getBoundingSpan, mergeSpans} from '@core/rules/spans';
import type {FacilityContext} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {sql} from 'kysely';
import {hasAnyMember, isRunningOrDuring} from '../cases/caseFilters';
import {loadCaseRecords} from '../cases/loadCaseRecords';
import {listAbsences} from '../roster/absences';

/** Loads everything that could conflict with `records`: what shares their time and a room, patient or member. */
export async function loadSchedule(
  context: FacilityContext,
  records: readonly CaseRecord[],
): Promise<Schedule<CaseRecord>> {
  const {id, supervisionLimit} = context.facility;
  const spans = mergeSpans(
    records.flatMap(record => getReservedSpans(record, context.clock.now())),
  );
  if (spans.length === 0) {
    return {cases: [], absences: [], supervisionLimit};
  }
  const sharesRoom = isAnyId('roomId', [
    ...new Set(records.map(({roomId}) => roomId)),
  ]);
  const sharesPatient = isAnyId(
    'patientId',
    records.map(({patientId}) => patientId),
  );
  const sharesMember = hasAnyMember([
    ...new Set(records.flatMap(getTeamMemberIds)),
  ]);
  return {
    cases: await loadCaseRecords(
      context,
      isRunningOrDuring(id, spans),
      sql`(${sharesRoom} or ${sharesPatient} or ${sharesMember})`,
    ),
    absences: await listAbsences(context, getBoundingSpan(spans)),
    supervisionLimit,
  };
}
