import type {CaseSummary} from '../../api/schemas/cases';
import type {Facility} from '../../api/schemas/facility';
import type {ScheduleTextKind} from '../../api/schemas/textKinds';
import {getPlannedArrival} from '../checkIn';
import {HOUR_MS, MINUTE_MS} from '../spans';
import {addDays, resolveWallTime, toWallTime} from '../zonedTime';

const REMINDER_TIME = '16:00';
const QUIET_HOURS = {start: '21:00', end: '07:00'};
const URGENT_VISIT_MS = 12 * HOUR_MS;
const MIN_ARRIVAL_CHANGE_MS = 15 * MINUTE_MS;
/** How long a new start must stand, so that rearranging a list sends one text and not several. */
const MOVE_DEBOUNCE_MS = 5 * MINUTE_MS;
const DELAY_STEP_MIN = 30;
const MAX_RUNNING_LATE_TEXTS = 3;

type ScheduleTextSettings = Pick<Facility, 'timezone' | 'prepLeadMin'> & {
  scheduleTextKinds: readonly ScheduleTextKind[];
};
type UpcomingCase = Pick<
  CaseSummary,
  'state' | 'plannedStart' | 'expectedStart'
> & {startMovedAt: string | null};

/** A schedule text that was queued for one contact about one case. */
type PastScheduleText = {
  arrivalAt: string | null;
  delayMin: number | null;
  createdAt: string;
};
type DueScheduleText = {
  kind: ScheduleTextKind;
  arrivalAt?: number;
  delayMin?: number;
};

function isDeferredByQuietHours(
  arrivalAt: number,
  timeZone: string,
  now: number,
): boolean {
  const {time} = toWallTime(now, timeZone);
  return (
    (time >= QUIET_HOURS.start || time < QUIET_HOURS.end) &&
    arrivalAt - now > URGENT_VISIT_MS
  );
}

function findArrivalText(
  upcoming: UpcomingCase,
  pastTexts: readonly PastScheduleText[],
  settings: ScheduleTextSettings,
  now: number,
): DueScheduleText | null {
  const {timezone, scheduleTextKinds} = settings;
  const arrivalAt = getPlannedArrival(upcoming, settings);
  const isSettled =
    !upcoming.startMovedAt ||
    now - Date.parse(upcoming.startMovedAt) >= MOVE_DEBOUNCE_MS;
  if (
    upcoming.state !== 'scheduled' ||
    Date.parse(upcoming.plannedStart) <= now ||
    !isSettled ||
    isDeferredByQuietHours(arrivalAt, timezone, now)
  ) {
    return null;
  }
  const lastTold = pastTexts.filter(text => text.arrivalAt).at(-1);
  const hasChanged =
    lastTold?.arrivalAt &&
    Math.abs(arrivalAt - Date.parse(lastTold.arrivalAt)) >=
      MIN_ARRIVAL_CHANGE_MS;
  if (hasChanged && scheduleTextKinds.includes('time_changed')) {
    return {kind: 'time_changed', arrivalAt};
  }
  const reminderAt = resolveWallTime(
    {
      date: addDays(toWallTime(upcoming.plannedStart, timezone).date, -1),
      time: REMINDER_TIME,
    },
    timezone,
  );
  const isReminded = lastTold && Date.parse(lastTold.createdAt) >= reminderAt;
  return scheduleTextKinds.includes('reminder') &&
    now >= reminderAt &&
    now < arrivalAt &&
    !isReminded
    ? {kind: 'reminder', arrivalAt}
    : null;
}

function findRunningLateText(
  upcoming: UpcomingCase,
  pastTexts: readonly PastScheduleText[],
  settings: ScheduleTextSettings,
  now: number,
): DueScheduleText | null {
  const {timezone, scheduleTextKinds} = settings;
  const today = toWallTime(now, timezone).date;
  if (
    !scheduleTextKinds.includes('running_late') ||
    toWallTime(upcoming.plannedStart, timezone).date !== today
  ) {
    return null;
  }
  const toldDelays = pastTexts
    .filter(({createdAt}) => toWallTime(createdAt, timezone).date === today)
    .flatMap(text => text.delayMin ?? []);
  const exactDelayMin =
    (Date.parse(upcoming.expectedStart) - Date.parse(upcoming.plannedStart)) /
    MINUTE_MS;
  const delayMin = Math.floor(exactDelayMin / DELAY_STEP_MIN) * DELAY_STEP_MIN;
  return delayMin > Math.max(0, ...toldDelays) &&
    toldDelays.length < MAX_RUNNING_LATE_TEXTS
    ? {kind: 'running_late', delayMin}
    : null;
}

/** Returns the text that one contact is due at `now`. `pastTexts` are that contact's, oldest first. */
export function findDueScheduleText(
  upcoming: UpcomingCase,
  pastTexts: readonly PastScheduleText[],
  settings: ScheduleTextSettings,
  now: number,
): DueScheduleText | null {
  return (
    findArrivalText(upcoming, pastTexts, settings, now) ??
    findRunningLateText(upcoming, pastTexts, settings, now)
  );
}
