import {buildDaySchedule} from '@core/rules/scheduling/DaySchedule';
import {createBlankCase} from '@core/rules/scheduling/draftCase';
import {forecastDay} from '@core/rules/scheduling/forecast';
import {resolveShifts} from '@core/rules/scheduling/shifts';
import {TEST_DATE, TIME_ZONE, toEpochMs, toUtc} from './time';

const FACILITY = {
  timezone: TIME_ZONE,
  prepLeadMin: 60,
  turnoverTargetMin: 30,
  supervisionLimit: 4,
};

export function buildAssignment(memberId, role = 'nurse', fields = {}) {
  return {
    memberId,
    displayName: memberId,
    role,
    supervising: false,
    fromMin: 0,
    toMin: null,
    ...fields,
  };
}

/** Builds a case that shares no room, patient or surgeon with any other, unless `fields` says so. */
export function buildCase(
  id,
  time,
  plannedMin,
  {date = TEST_DATE, ...fields} = {},
) {
  return {
    ...createBlankCase('facility', id),
    roomId: `room-${id}`,
    patientId: `patient-${id}`,
    surgeonId: `surgeon-${id}`,
    plannedStart: toUtc(time, date),
    plannedMin,
    ...fields,
  };
}

export function buildRunningFields(inRoomTime) {
  return {
    state: 'in_room',
    checkedInAt: toUtc(inRoomTime),
    inRoomAt: toUtc(inRoomTime),
  };
}

export function buildDay({
  cases = [],
  staff = [],
  roomIds = [],
  absences = [],
  date = TEST_DATE,
  now = toEpochMs('06:00'),
  ...settings
} = {}) {
  const facility = {...FACILITY, ...settings};
  return buildDaySchedule({
    facility,
    date,
    now,
    cases: forecastDay(cases, facility, now),
    rooms: roomIds.map(id => ({id, name: id, active: true})),
    availability: {
      absences,
      staff: staff.map(({weeklyShifts = [], ...member}) => ({
        displayName: member.id,
        role: 'nurse',
        active: true,
        confirmed: true,
        onShift: resolveShifts(
          {weeklyShifts, shiftOverrides: []},
          date,
          TIME_ZONE,
        ),
        ...member,
      })),
    },
  });
}
