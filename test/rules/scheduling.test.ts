import {findAdvice} from '@core/rules/scheduling/advice';
import {rankCandidates} from '@core/rules/scheduling/candidates';
import {findConflicts} from '@core/rules/scheduling/conflicts';
import {findDayIssues} from '@core/rules/scheduling/dayIssues';
import {findFixes, findNextFreeSlot} from '@core/rules/scheduling/fixes';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import {describe, expect, test} from 'vitest';
import {
  buildAssignment,
  buildCase,
  buildDay,
  buildRunningFields,
} from '../support/buildSchedule';
import {toEpochMs, toUtc} from '../support/time';

const listAdviceTypes = (draft, day) =>
  findAdvice(draft, day).map(({type}) => type);
const withNurse = {assignments: [buildAssignment('priya')]};

describe('supervision', () => {
  const supervised = {
    assignments: [buildAssignment('amal', 'anesthesia', {supervising: true})],
  };

  function listConflictKinds(startTimes) {
    const day = buildDay({
      cases: startTimes.map((time, index) =>
        buildCase(String(index), time, 180, supervised),
      ),
    });
    return day.cases.map(summary =>
      findConflicts(summary, day, day.now).map(({kind}) => kind),
    );
  }

  test('eight cases, never more than three at once, do not conflict', () => {
    expect(
      listConflictKinds([
        '07:00',
        '08:00',
        '09:00',
        '10:00',
        '11:00',
        '12:00',
        '13:00',
        '14:00',
      ]).flat(),
    ).toEqual([]);
  });

  test('five at one instant are one conflict', () => {
    expect(
      listConflictKinds(['07:00', '07:30', '08:00', '08:30', '09:00']).at(-1),
    ).toEqual(['supervision']);
  });

  test('a supervisor does not fill the in-room role', () => {
    expect(
      findOpenRoles(
        buildCase('a', '08:00', 60, {
          ...supervised,
          requiredRoles: ['surgeon', 'anesthesia'],
        }),
      ),
    ).toEqual([{role: 'anesthesia', fromMin: 0, toMin: null}]);
  });
});

describe('advice', () => {
  test('a start at the previous case’s end has a short turnover', () => {
    const day = buildDay({
      cases: [buildCase('a', '08:00', 120, {roomId: 'or-1'})],
    });
    expect(
      findAdvice(buildCase('b', '10:00', 60, {roomId: 'or-1'}), day),
    ).toEqual([{type: 'short_turnover', caseId: 'a', gapMin: 0}]);
  });

  test('an overnight shift covers a case past midnight', () => {
    const day = buildDay({
      staff: [
        {
          id: 'priya',
          weeklyShifts: [{weekday: 1, start: '19:00', end: '07:00'}],
        },
      ],
    });
    expect(findAdvice(buildCase('a', '23:30', 60, withNurse), day)).toEqual([]);
  });

  test('a shift keeps its wall time on the day that clocks go forward', () => {
    const date = '2027-03-14';
    const day = buildDay({
      date,
      staff: [
        {
          id: 'priya',
          weeklyShifts: [{weekday: 6, start: '07:00', end: '15:00'}],
        },
      ],
    });
    expect(
      listAdviceTypes(buildCase('a', '07:00', 60, {...withNurse, date}), day),
    ).toEqual([]);
    expect(
      listAdviceTypes(buildCase('a', '06:55', 60, {...withNurse, date}), day),
    ).toEqual(['off_shift']);
  });

  test('a role is open between a nurse and a late relief', () => {
    const assignments = [
      buildAssignment('priya', 'nurse', {toMin: 30}),
      buildAssignment('lena', 'nurse', {fromMin: 45}),
    ];
    expect(
      findOpenRoles(
        buildCase('a', '08:00', 120, {assignments, requiredRoles: ['nurse']}),
      ),
    ).toEqual([{role: 'nurse', fromMin: 30, toMin: 45}]);
  });

  test('a role that is required twice needs two people', () => {
    expect(
      findOpenRoles(
        buildCase('a', '08:00', 60, {
          ...withNurse,
          requiredRoles: ['nurse', 'nurse'],
        }),
      ),
    ).toHaveLength(1);
  });
});

describe('the team picker', () => {
  const staff = [
    {id: 'priya'},
    {
      id: 'off-shift',
      weeklyShifts: [{weekday: 4, start: '07:00', end: '15:00'}],
    },
    {id: 'free'},
  ];
  const rankNurses = cases =>
    rankCandidates(
      buildCase('new', '08:00', 60),
      buildAssignment(''),
      buildDay({staff, cases}),
      () => true,
    );

  test('lists free members first and busy ones last', () => {
    expect(
      rankNurses([buildCase('a', '08:00', 60, withNurse)]).map(
        ({member}) => member.id,
      ),
    ).toEqual(['free', 'off-shift', 'priya']);
  });

  test('shows the team of a cancelled case as free', () => {
    expect(
      rankNurses([
        buildCase('a', '08:00', 60, {...withNurse, state: 'cancelled'}),
      ])[0],
    ).toMatchObject({member: {id: 'priya'}, overlaps: []});
  });
});

test('a fix never suggests an unconfirmed member', () => {
  const day = buildDay({
    staff: [{id: 'priya'}, {id: 'joiner', confirmed: false}],
    cases: [buildCase('a', '08:00', 60, withNurse)],
  });
  const draft = buildCase('b', '08:30', 60, withNurse);
  expect(
    findFixes(draft, findConflicts(draft, day, day.now), day),
  ).toMatchObject([{draft: {plannedStart: toUtc('09:00')}, replacements: []}]);
});

test('the next free slot leaves a turnover on both sides', () => {
  const day = buildDay({
    roomIds: ['or-1'],
    cases: [
      buildCase('a', '08:00', 60, {roomId: 'or-1'}),
      buildCase('b', '10:30', 60, {roomId: 'or-1'}),
    ],
  });
  expect(
    findNextFreeSlot(
      buildCase('new', '08:00', 60),
      day.rooms,
      day,
      toEpochMs('08:00'),
    ),
  ).toMatchObject({plannedStart: toUtc('12:00')});
});

describe('an overrun that the team has announced', () => {
  const overrunning = buildCase('a', '08:00', 60, {
    ...withNurse,
    ...buildRunningFields('08:00'),
    roomId: 'or-1',
    estimatedEndAt: toUtc('10:00'),
  });
  const now = toEpochMs('08:30');

  test('is a forecast clash on the nurse’s next case in another room', () => {
    expect(
      findDayIssues(
        buildDay({
          now,
          cases: [overrunning, buildCase('b', '09:30', 60, withNurse)],
        }),
      ),
    ).toMatchObject([
      {
        summary: {id: 'b'},
        conflicts: [],
        advice: [
          {type: 'forecast_clash', overlap: {memberId: 'priya', caseId: 'a'}},
        ],
      },
    ]);
  });

  test('needs no attention for the next case in the same room', () => {
    expect(
      findDayIssues(
        buildDay({
          now,
          cases: [
            overrunning,
            buildCase('b', '09:30', 60, {...withNurse, roomId: 'or-1'}),
          ],
        }),
      ),
    ).toEqual([]);
  });

  test('shows who will be kept past their shift', () => {
    const staff = [
      {id: 'priya', weeklyShifts: [{weekday: 1, start: '01:00', end: '09:30'}]},
    ];
    expect(
      findDayIssues(buildDay({now, staff, cases: [overrunning]})),
    ).toMatchObject([
      {advice: [{type: 'off_shift', memberId: 'priya', side: 'after'}]},
    ]);
  });
});
