import {requireFound} from '@core/api/ApiError';
import type {
  DayAvailability,
  MemberAvailability,
  Shift,
  WeeklyShift,
} from '@core/api/schemas/availability';
import {groupBy} from '@core/collections';
import {resolveShifts} from '@core/rules/scheduling/shifts';
import {toInstant} from '@core/rules/spans';
import {addDays, getDaySpan, toWallTime} from '@core/rules/zonedTime';
import {publishChange, type FacilityContext} from '@server/context';
import {listAbsences} from './absences';
import {getRosterEntry} from './rosterQueries';

export async function getDayAvailability(
  context: FacilityContext,
  date: string,
): Promise<DayAvailability> {
  const {database, facility} = context;
  const firstDate = addDays(date, -1);
  const lastDate = addDays(date, 1);
  const [members, overrides, absences] = await Promise.all([
    database
      .selectFrom('members')
      .selectAll()
      .where('facilityId', '=', facility.id)
      .orderBy('displayName')
      .execute(),
    database
      .selectFrom('shiftOverrides')
      .selectAll()
      .where('facilityId', '=', facility.id)
      .where(eb => eb.between('date', firstDate, lastDate))
      .execute(),
    listAbsences(context, {
      start: getDaySpan(firstDate, facility.timezone).start,
      end: getDaySpan(lastDate, facility.timezone).end,
    }),
  ]);
  const overridesByMember = groupBy(overrides, ({memberId}) => memberId);
  const staff = members.map(({weeklyShifts, ...member}) => ({
    ...member,
    onShift: resolveShifts(
      {weeklyShifts, shiftOverrides: overridesByMember.get(member.id) ?? []},
      date,
      facility.timezone,
    ),
  }));
  return {staff, absences};
}

export async function getMemberAvailability(
  {database, facility, clock}: FacilityContext,
  memberId: string,
): Promise<MemberAvailability> {
  const today = toWallTime(clock.now(), facility.timezone).date;
  const memberKey = {facilityId: facility.id, memberId};
  const [member, shiftOverrides, absences] = await Promise.all([
    database
      .selectFrom('members')
      .select('weeklyShifts')
      .where(eb => eb.and({facilityId: facility.id, id: memberId}))
      .executeTakeFirst(),
    database
      .selectFrom('shiftOverrides')
      .selectAll()
      .where(eb => eb.and(memberKey))
      .where('date', '>=', today)
      .orderBy('date')
      .execute(),
    database
      .selectFrom('absences')
      .selectAll()
      .where(eb => eb.and(memberKey))
      .where(
        'endsAt',
        '>',
        toInstant(getDaySpan(today, facility.timezone).start),
      )
      .orderBy('startsAt')
      .execute(),
  ]);
  return {...requireFound(member, 'member'), shiftOverrides, absences};
}

export async function saveWeeklyShifts(
  context: FacilityContext,
  memberId: string,
  weeklyShifts: WeeklyShift[],
): Promise<void> {
  const {facilityId, id} = await getRosterEntry(context, memberId);
  await context.database
    .updateTable('members')
    .set({weeklyShifts: JSON.stringify(weeklyShifts)})
    .where(eb => eb.and({facilityId, id}))
    .execute();
  publishChange(context, 'roster', {memberIds: []});
}

export async function saveShiftOverride(
  context: FacilityContext,
  memberId: string,
  date: string,
  shifts: Shift[] | null,
): Promise<void> {
  const {facilityId} = await getRosterEntry(context, memberId);
  const key = {facilityId, memberId, date};
  if (shifts) {
    await context.database
      .insertInto('shiftOverrides')
      .values({...key, shifts: JSON.stringify(shifts)})
      .onConflict(conflict =>
        conflict
          .columns(['facilityId', 'date', 'memberId'])
          .doUpdateSet({shifts: JSON.stringify(shifts)}),
      )
      .execute();
  } else {
    await context.database
      .deleteFrom('shiftOverrides')
      .where(eb => eb.and(key))
      .execute();
  }
  publishChange(context, 'roster', {memberIds: []});
}
