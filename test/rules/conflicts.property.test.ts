import {findConflicts, getSubjectKey} from '@core/rules/scheduling/conflicts';
import {findFixes} from '@core/rules/scheduling/fixes';
import {MINUTE_MS, toInstant} from '@core/rules/spans';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildAssignment, buildCase, buildDay} from '../support/buildSchedule';
import {toEpochMs} from '../support/time';

const ROOM_IDS = ['room-1', 'room-2', 'room-3'];
const MEMBER_IDS = ['member-1', 'member-2', 'member-3', 'member-4', 'member-5'];
const HORIZON_MIN = 24 * 60;
const ORIGIN = toEpochMs('00:00');

const minuteToInstant = minute => toInstant(ORIGIN + minute * MINUTE_MS);
const instantToMinute = instant => (Date.parse(instant) - ORIGIN) / MINUTE_MS;
const startMinute = fc.integer({min: 420, max: 600});
const lengthMin = fc.integer({min: 5, max: 150});

const assignmentArbitrary = fc
  .record({
    memberId: fc.constantFrom(...MEMBER_IDS),
    supervising: fc.boolean(),
    fromMin: fc.constantFrom(0, 0, 3),
    length: fc.option(lengthMin, {freq: 2}),
  })
  .map(({memberId, length, ...fields}) =>
    buildAssignment(memberId, 'anesthesia', {
      ...fields,
      toMin: length && fields.fromMin + length,
    }),
  );

const caseArbitrary = fc
  .record({
    state: fc.constantFrom(
      'scheduled',
      'scheduled',
      'scheduled',
      'in_room',
      'completed',
      'cancelled',
    ),
    roomId: fc.constantFrom(...ROOM_IDS),
    patientId: fc.nat(9).map(String),
    surgeonId: fc.constantFrom(
      'surgeon-1',
      'surgeon-2',
      'surgeon-3',
      'surgeon-4',
      'member-1',
    ),
    plannedStart: startMinute.map(minuteToInstant),
    plannedMin: lengthMin,
    assignments: fc.array(assignmentArbitrary, {maxLength: 3}),
    actual: fc.tuple(startMinute, lengthMin, fc.boolean()),
  })
  .map(({actual: [start, length, hasEstimate], ...fields}) => ({
    ...fields,
    inRoomAt: ['in_room', 'completed'].includes(fields.state)
      ? minuteToInstant(start)
      : null,
    outRoomAt:
      fields.state === 'completed' ? minuteToInstant(start + length) : null,
    estimatedEndAt:
      fields.state === 'in_room' && hasEstimate
        ? minuteToInstant(start + length)
        : null,
  }));

const scenarioArbitrary = fc
  .record({
    cases: fc.array(caseArbitrary, {minLength: 2, maxLength: 8}),
    absences: fc.array(
      fc.tuple(fc.constantFrom(...MEMBER_IDS), startMinute, lengthMin),
      {maxLength: 2},
    ),
    nowMinute: startMinute,
    supervisionLimit: fc.integer({min: 1, max: 2}),
  })
  .map(({cases, absences, nowMinute, supervisionLimit}) => {
    const [draft, ...others] = cases.map((fields, index) =>
      buildCase(`case-${index}`, '00:00', 0, fields),
    );
    const day = buildDay({
      cases: others,
      roomIds: ROOM_IDS,
      staff: MEMBER_IDS.map(id => ({id, role: 'anesthesia'})),
      absences: absences.map(([memberId, start, length]) => ({
        memberId,
        startsAt: minuteToInstant(start),
        endsAt: minuteToInstant(start + length),
      })),
      now: ORIGIN + nowMinute * MINUTE_MS,
      supervisionLimit,
    });
    return {draft, others, day, nowMinute};
  });

/** The reference: returns how far into a case `minute` is, once for each span that the case reserves then. */
function getOffsets(record, minute, nowMinute) {
  const ranges = [];
  const plannedStart = instantToMinute(record.plannedStart);
  if (record.state === 'scheduled' || record.state === 'in_room') {
    ranges.push([plannedStart, plannedStart + record.plannedMin]);
  }
  if (record.state === 'in_room') {
    const start = instantToMinute(record.inRoomAt);
    const end = record.estimatedEndAt
      ? instantToMinute(record.estimatedEndAt)
      : start + record.plannedMin;
    ranges.push([start, end > nowMinute ? end : nowMinute + 15]);
  }
  if (record.state === 'completed') {
    ranges.push([
      instantToMinute(record.inRoomAt),
      instantToMinute(record.outRoomAt),
    ]);
  }
  return ranges
    .filter(([start, end]) => start <= minute && minute < end)
    .map(([start]) => minute - start);
}

function getPresence(record, minute, nowMinute) {
  const offsets = getOffsets(record, minute, nowMinute);
  const team = [buildAssignment(record.surgeonId), ...record.assignments];
  return {
    record,
    team: team.filter(({fromMin, toMin}) =>
      offsets.some(offset => fromMin <= offset && offset < (toMin ?? Infinity)),
    ),
  };
}

function listSubjectsAtMinute(draft, {others, day, nowMinute}, minute) {
  const subjects = new Set();
  const presentCases = others
    .map(other => getPresence(other, minute, nowMinute))
    .filter(({team}) => team.length > 0);
  for (const {memberId, supervising} of getPresence(draft, minute, nowMinute)
    .team) {
    let supervisedCount = 1;
    for (const {record, team} of presentCases) {
      const duties = team.filter(duty => duty.memberId === memberId);
      supervisedCount += Number(duties.some(duty => duty.supervising));
      subjects.add(record.roomId === draft.roomId && `room:${record.id}`);
      subjects.add(
        record.patientId === draft.patientId && `patient:${record.id}`,
      );
      subjects.add(
        duties.some(duty => !duty.supervising || !supervising) &&
          `member:${record.id}:${memberId}`,
      );
    }
    const isAbsent = day.absences.some(
      absence =>
        absence.memberId === memberId &&
        instantToMinute(absence.startsAt) <= minute &&
        minute < instantToMinute(absence.endsAt),
    );
    subjects.add(isAbsent && `time_off:${memberId}`);
    subjects.add(
      supervising &&
        supervisedCount > day.supervisionLimit &&
        `supervision:${memberId}`,
    );
  }
  return [...subjects].filter(Boolean);
}

function countConflictMinutes(draft, scenario) {
  const minutesBySubject = {};
  for (let minute = 0; minute < HORIZON_MIN; minute++) {
    if (getOffsets(draft, minute, scenario.nowMinute).length > 0) {
      for (const subject of listSubjectsAtMinute(draft, scenario, minute)) {
        minutesBySubject[subject] = (minutesBySubject[subject] ?? 0) + 1;
      }
    }
  }
  return minutesBySubject;
}

test('the conflict rule agrees with a minute-by-minute count', () => {
  const seenKinds = new Set();
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const {draft, others, day} = scenario;
      const conflicts = findConflicts(draft, {...day, cases: others}, day.now);
      conflicts.forEach(({kind}) => seenKinds.add(kind));
      expect(
        conflicts
          .map(conflict => [getSubjectKey(conflict), conflict.overlapMin])
          .sort(),
      ).toEqual(Object.entries(countConflictMinutes(draft, scenario)).sort());
    }),
    {numRuns: 500},
  );
  expect(seenKinds.size).toBe(5);
});

test('every offered fix is conflict-free by that count', () => {
  const offeredFixes = [];
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const {draft, day} = scenario;
      for (const fix of findFixes(
        draft,
        findConflicts(draft, day, day.now),
        day,
      )) {
        offeredFixes.push(fix);
        expect(countConflictMinutes(fix.draft, scenario)).toEqual({});
      }
    }),
    {numRuns: 300},
  );
  expect(
    offeredFixes.filter(({replacements}) => replacements.length > 0).length,
  ).toBeGreaterThan(10);
});
