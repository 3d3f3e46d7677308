// The server computes these figures in SQL. The contract suite holds the two to the same results.
import {BENCHMARK_METRICS} from '@core/api/schemas/insights';
import {groupBy, sortBy} from '@core/collections';
import {
  countLateSteps,
  getStepSeconds,
  isBottleneck,
  MIN_PEER_FACILITIES,
  MIN_PEER_SURGEONS,
} from '@core/rules/analytics';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import {MINUTE_MS} from '@core/rules/spans';
import {toWallTime} from '@core/rules/zonedTime';
import {getRecord} from './fakeStore';

function getPercentile(values, fraction = 0.5) {
  const sortedValues = sortBy(values, value => value);
  const position = (values.length - 1) * fraction;
  const [lower, upper] = [Math.floor(position), Math.ceil(position)].map(
    index => sortedValues[index],
  );
  return values.length > 0 ? lower + (upper - lower) * (position % 1) : null;
}

const getMinutesBetween = (from, to) =>
  from && to && from <= to
    ? (Date.parse(to) - Date.parse(from)) / MINUTE_MS
    : null;
const listValues = (rows, metric) => rows.flatMap(row => row[metric] ?? []);
const sumValues = values => values.reduce((total, value) => total + value, 0);
const groupByProcedure = rows =>
  groupBy(rows, ({procedureType}) =>
    procedureType.toLowerCase().replace(/\s/g, ''),
  );

function listCaseTimes(store) {
  const started = sortBy(
    store.cases.filter(({inRoomAt}) => inRoomAt),
    ({inRoomAt}) => inRoomAt,
  ).map(record => ({
    ...record,
    date: toWallTime(record.inRoomAt, store.facility.timezone).date,
  }));
  return started.map((record, index) => ({
    ...record,
    procedureType: getRecord(store, 'templates', record.templateId)
      .procedureType,
    caseMin: getMinutesBetween(record.inRoomAt, record.outRoomAt),
    incisionToCloseMin: getMinutesBetween(record.incisionAt, record.closeAt),
    turnoverMin: getMinutesBetween(
      started
        .slice(0, index)
        .findLast(
          ({roomId, date}) => roomId === record.roomId && date === record.date,
        )?.outRoomAt,
      record.inRoomAt,
    ),
  }));
}

function computeFigures(rows, {turnoverTargetMin}) {
  const completed = rows.filter(({caseMin}) => caseMin !== null);
  const turnovers = listValues(rows, 'turnoverMin');
  const idleGaps = turnovers
    .map(minutes => minutes - turnoverTargetMin)
    .filter(minutes => minutes > 0);
  return {
    count: completed.length,
    medianCaseMin: getPercentile(listValues(rows, 'caseMin')),
    turnover: {count: turnovers.length, medianMin: getPercentile(turnovers)},
    idleGaps: {count: idleGaps.length, totalMin: sumValues(idleGaps)},
    staffingGaps: {
      openRoleCaseCount: completed.filter(
        record => findOpenRoles(record).length > 0,
      ).length,
      lateStepCount: sumValues(
        completed.map(({stepEvents}) => countLateSteps(stepEvents)),
      ),
    },
  };
}

function computeSteps(rows) {
  const samples = rows
    .filter(({outRoomAt}) => outRoomAt)
    .flatMap(record =>
      getStepSeconds(record.stepEvents).map((seconds, index) => ({
        record,
        step: record.steps[index],
        minutes: seconds / 60,
      })),
    );
  return [...groupBy(samples, ({step}) => step.id)].map(([stepId, group]) => {
    const {record, step} = group.at(-1);
    const medianMin = getPercentile(listValues(group, 'minutes'));
    return {
      ...record,
      ...step,
      stepId,
      templateName: record.procedureName,
      count: group.length,
      medianMin,
      bottleneck: isBottleneck(medianMin, step.expectedMin),
    };
  });
}

function compareMetric(metric, ownRows, allRows) {
  const ownValues = listValues(ownRows, metric);
  const peerRows = allRows.filter(row => row[metric] !== null);
  const medians = [
    ...groupBy(peerRows, ({surgeonId}) => surgeonId).values(),
  ].map(rows => getPercentile(listValues(rows, metric)));
  const hasEnoughPeers =
    medians.length >= MIN_PEER_SURGEONS &&
    groupBy(peerRows, ({facilityId}) => facilityId).size >= MIN_PEER_FACILITIES;
  const [p25, p50, p75] = [0.25, 0.5, 0.75].map(fraction =>
    Math.round(getPercentile(medians, fraction)),
  );
  return {
    metric,
    own:
      ownValues.length > 0
        ? {
            medianMin: Math.round(getPercentile(ownValues)),
            caseCount: ownValues.length,
          }
        : null,
    peers: hasEnoughPeers
      ? {p25, p50, p75, surgeonCount: medians.length}
      : null,
  };
}

export const fakeInsightHandlers = {
  getAnalytics({store, member}, {query: {from, to, roomId}}) {
    const rows = listCaseTimes(store).filter(
      row =>
        row.date >= from &&
        row.date <= to &&
        (!roomId || row.roomId === roomId) &&
        (member.role === 'admin' || row.surgeonId === member.id),
    );
    const procedures = [...groupByProcedure(rows).values()].map(group => ({
      ...computeFigures(group, store.facility),
      procedureType: group[0].procedureType,
      steps: computeSteps(group),
    }));
    return {...computeFigures(rows, store.facility), procedures};
  },
  getBenchmarks({backend, store, member}, {query: {surgeonId = member.id}}) {
    const allRows = groupByProcedure(backend.stores.flatMap(listCaseTimes));
    const ownRows = groupByProcedure(
      listCaseTimes(store).filter(row => row.surgeonId === surgeonId),
    );
    return {
      procedures: [...ownRows].map(([key, rows]) => ({
        procedureType: rows[0].procedureType,
        comparisons: BENCHMARK_METRICS.map(metric =>
          compareMetric(metric, rows, allRows.get(key)),
        ),
      })),
    };
  },
};
