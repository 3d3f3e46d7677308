// SQL conditions on `cases`. Each is bounded by an index, so its cost does not grow with the history.
import type {CaseRecord} from '@core/api/schemas/cases';
import type {Member} from '@core/api/schemas/members';
import {LIMITS} from '@core/limits';
import {RUNNING_STATES} from '@core/rules/caseStates';
import {toInstant, type Span} from '@core/rules/spans';
import {sql, type RawBuilder, type SqlBool} from 'kysely';

export type CaseFilter = RawBuilder<SqlBool>;

const maxCaseLength = sql.raw(`interval '${LIMITS.maxCaseMin} minutes'`);

function selectRunningOrDuring(
  facilityId: string,
  spans: readonly Span[],
): RawBuilder<unknown> {
  return sql`
    with spans (starts_at, ends_at) as (
      select * from unnest(${spans.map(({start}) => toInstant(start))}::timestamptz[], ${spans.map(({end}) => toInstant(end))}::timestamptz[])
    )
    select overlapping.* from spans, lateral (
      select id, room_id, surgeon_id from cases
      where facility_id = ${facilityId} and planned_start > starts_at - ${maxCaseLength} and planned_start < ends_at
        and planned_start + planned_min * interval '1 minute' > starts_at
      union
      select id, room_id, surgeon_id from cases
      where facility_id = ${facilityId} and out_room_at > starts_at and out_room_at < ends_at + 2 * ${maxCaseLength}
        and in_room_at < ends_at
    ) overlapping
    union
    select id, room_id, surgeon_id from cases where facility_id = ${facilityId} and state in (${sql.join(RUNNING_STATES.map(state => sql.lit(state)))})`;
}

/** Matches running cases, and cases whose planned or actual span overlaps one of `spans`. */
export function isRunningOrDuring(
  facilityId: string,
  spans: readonly Span[],
): CaseFilter {
  return sql`cases.id = any(array(select id from (${selectRunningOrDuring(facilityId, spans)}) matches))`;
}

/** Matches the cases of `day` that `records` could wait on: those reached through a chain of shared rooms and surgeons. */
export function isLinkedTo(
  facilityId: string,
  day: Span,
  records: readonly Pick<CaseRecord, 'roomId' | 'surgeonId'>[],
): CaseFilter {
  return sql`cases.id = any(array(
    with recursive day_cases as (${selectRunningOrDuring(facilityId, [day])}), links (room_id, surgeon_id) as (
      select * from unnest(${records.map(({roomId}) => roomId)}::uuid[], ${records.map(({surgeonId}) => surgeonId)}::uuid[])
      union
      select day_cases.room_id, day_cases.surgeon_id
      from links join day_cases on day_cases.room_id = links.room_id or day_cases.surgeon_id = links.surgeon_id
    )
    select id from day_cases where room_id = any(array(select room_id from links))
  ))`;
}

export function hasAnyMember(memberIds: readonly string[]): CaseFilter {
  return sql`(cases.surgeon_id = any(${memberIds}::uuid[]) or ${memberIds}::uuid[] && array(
    select member_id from assignments where (facility_id, case_id) = (cases.facility_id, cases.id)
  ))`;
}

export function isVisibleTo({id, role}: Member): CaseFilter {
  return role === 'admin' ? sql`true` : hasAnyMember([id]);
}
