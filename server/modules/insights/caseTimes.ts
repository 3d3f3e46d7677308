import type {Facility} from '@core/api/schemas/facility';
import {toInstant, type Span} from '@core/rules/spans';
import {sql, type RawBuilder} from 'kysely';

/**
 * A subquery with one row per case that entered a room during `span`, and its lengths in minutes.
 * Analytics and benchmarks both read it, so that they share one definition of each figure.
 */
export function selectCaseTimes(
  {id, timezone}: Pick<Facility, 'id' | 'timezone'>,
  {start, end}: Span,
): RawBuilder<unknown> {
  return sql`(
    select room_id, surgeon_id, procedure_key, procedure_type, has_open_role, late_step_count,
      case when out_room_at >= in_room_at then date_part('epoch', out_room_at - in_room_at) / 60 end as case_min,
      case when close_at >= incision_at and state = 'completed' then date_part('epoch', close_at - incision_at) / 60 end as incision_to_close_min,
      case when in_room_at >= previous_out_at and (in_room_at at time zone ${timezone})::date = (previous_in_at at time zone ${timezone})::date
        then date_part('epoch', in_room_at - previous_out_at) / 60 end as turnover_min
    from (
      select room_id, surgeon_id, template_id, template_version, state, in_room_at, incision_at, close_at, out_room_at, has_open_role, late_step_count,
        lag(in_room_at) over room_order as previous_in_at, lag(out_room_at) over room_order as previous_out_at
      from cases
      where facility_id = ${id} and in_room_at >= ${toInstant(start)} and in_room_at < ${toInstant(end)}
      window room_order as (partition by room_id order by in_room_at)
    ) started
    join template_versions version on (version.facility_id, version.template_id, version.version) = (${id}, started.template_id, started.template_version)
    where state <> 'cancelled'
  )`;
}

export function selectPercentile(
  fraction: number,
  column: string,
): RawBuilder<number> {
  return sql`percentile_cont(${sql.lit(fraction)}) within group (order by ${sql.ref(column)})`;
}
