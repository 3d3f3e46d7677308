import {requireFound} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {Analytics, Figures, StepFigures} from '@core/api/schemas/insights';
import {groupBy} from '@core/collections';
import {isBottleneck} from '@core/rules/analytics';
import {toInstant, type Span} from '@core/rules/spans';
import {getDaySpan} from '@core/rules/zonedTime';
import type {MemberScope} from '@server/context';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {listRooms} from '../facility/rooms';
import {selectCaseTimes, selectPercentile} from './caseTimes';

/** The row with a null `procedureKey` holds the totals. */
type FiguresRow = Figures & {
  procedureKey: string | null;
  procedureType: string;
};
type StepRow = Omit<StepFigures, 'bottleneck'> & {procedureKey: string};

async function loadFigures(
  {database, facility}: MemberScope,
  span: Span,
  filter: RawBuilder<SqlBool>,
): Promise<FiguresRow[]> {
  const targetMin = facility.turnoverTargetMin;
  const {rows} = await sql<FiguresRow>`
    select procedure_key, min(procedure_type collate "C") as procedure_type, count(case_min) as count,
      ${selectPercentile(0.5, 'case_min')} as median_case_min,
      json_build_object('count', count(turnover_min), 'medianMin', ${selectPercentile(0.5, 'turnover_min')}) as turnover,
      json_build_object(
        'count', count(*) filter (where turnover_min > ${targetMin}),
        'totalMin', coalesce(sum(greatest(turnover_min - ${targetMin}, 0)), 0)
      ) as idle_gaps,
      json_build_object(
        'openRoleCaseCount', count(case_min) filter (where has_open_role),
        'lateStepCount', coalesce(sum(late_step_count) filter (where case_min is not null), 0)
      ) as staffing_gaps
    from ${selectCaseTimes(facility, span)} times
    where ${filter}
    group by rollup (procedure_key)
    order by count desc, procedure_key`.execute(database);
  return rows;
}

/** A step is identified across versions by its id, and described by the latest version in the range. */
async function loadSteps(
  {database, facility}: MemberScope,
  {start, end}: Span,
  filter: RawBuilder<SqlBool>,
): Promise<StepRow[]> {
  const {rows} = await sql<StepRow>`
    with samples as (
      select template_id, template_version, step_order::int, array_agg(seconds) as seconds
      from cases, unnest(step_seconds) with ordinality as durations (seconds, step_order)
      where facility_id = ${facility.id} and in_room_at >= ${toInstant(start)} and in_room_at < ${toInstant(end)} and state = 'completed' and ${filter}
      group by template_id, template_version, step_order
    ), versioned as (
      select samples.template_id, seconds, first_value(version) over same_step as version, first_value(step_order) over same_step as step_order
      from samples
      join template_versions on (facility_id, template_versions.template_id, version) = (${facility.id}, samples.template_id, template_version)
      window same_step as (partition by samples.template_id, procedure_key, steps -> (step_order - 1) ->> 'id' order by version desc)
    ), merged as materialized (
      select ${facility.id}::uuid as facility_id, template_id, version, step_order, array_agg(sample) as seconds
      from versioned, unnest(seconds) as sample
      group by template_id, version, step_order
    )
    select procedure_key, template_id, name as template_name, display_name as surgeon_name,
      step ->> 'id' as step_id, step ->> 'title' as title, (step ->> 'expectedMin')::int as expected_min,
      cardinality(seconds) as count, (select ${selectPercentile(0.5, 'sample')} / 60 from unnest(seconds) as sample) as median_min
    from merged
    join template_versions using (facility_id, template_id, version)
    cross join jsonb_array_element(steps, step_order - 1) as step
    join templates on (templates.facility_id, templates.id) = (${facility.id}, template_id)
    join members on (members.facility_id, members.id) = (${facility.id}, surgeon_id)
    order by display_name, template_id, step_order`.execute(database);
  return rows;
}

export async function getAnalytics(
  scope: MemberScope,
  {from, to, roomId}: RouteRequest<'getAnalytics'>['query'],
): Promise<Analytics> {
  const {member, facility} = scope;
  if (roomId) {
    requireFound(
      (await listRooms(scope)).find(({id}) => id === roomId),
      'room',
    );
  }
  const span = {
    start: getDaySpan(from, facility.timezone).start,
    end: getDaySpan(to, facility.timezone).end,
  };
  const filter = sql<boolean>`${roomId ? sql`room_id = ${roomId}` : sql`true`} and ${member.role === 'admin' ? sql`true` : sql`surgeon_id = ${member.id}`}`;
  const [figures, steps] = await Promise.all([
    loadFigures(scope, span, filter),
    loadSteps(scope, span, filter),
  ]);

  const stepsByProcedure = groupBy(
    steps.map(step => ({
      ...step,
      bottleneck: isBottleneck(step.medianMin, step.expectedMin),
    })),
    ({procedureKey}) => procedureKey,
  );
  const procedures = figures.flatMap(row =>
    row.procedureKey !== null && row.count > 0
      ? {...row, steps: stepsByProcedure.get(row.procedureKey) ?? []}
      : [],
  );
  return {
    ...requireFound(
      figures.find(({procedureKey}) => procedureKey === null),
      'total',
    ),
    procedures,
  };
}
