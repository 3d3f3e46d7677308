import {z} from 'zod';
import {parseTimeOfDay} from '../../rules/parseTimeOfDay';
import {memberSchema} from './members';
import {
  createIntegerInput,
  createOptionalTextInput,
  idSchema,
  instantInput,
  instantSchema,
} from './primitives';

const MAX_SHIFTS_PER_DAY = 3;

/** Accepts any spelling that `parseTimeOfDay` reads, and yields HH:mm. */
export const timeOfDayInput = z
  .string()
  .max(20)
  .refine(text => parseTimeOfDay(text) !== null, 'Enter a time, such as 07:30')
  .overwrite(text => parseTimeOfDay(text) ?? text)
  .meta({examples: ['07:30']});

/** Wall times. A shift whose `end` is not after its `start` ends on the next day. */
export const shiftInput = z.object({
  start: timeOfDayInput,
  end: timeOfDayInput,
});
export type Shift = z.output<typeof shiftInput>;

export const dayShiftsInput = z.array(shiftInput).max(MAX_SHIFTS_PER_DAY);

/** `weekday` is 0 for Monday. A member with no weekly shifts is always on shift. */
export const weeklyShiftsInput = z
  .array(shiftInput.extend({weekday: createIntegerInput(0, 6)}))
  .max(7 * MAX_SHIFTS_PER_DAY);
export type WeeklyShift = z.output<typeof weeklyShiftsInput>[number];

export const absenceInput = z
  .object({
    startsAt: instantInput,
    endsAt: instantInput,
    note: createOptionalTextInput(120).default(''),
  })
  .refine(({startsAt, endsAt}) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'The end must be after the start',
  });

export const absenceSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  note: z.string(),
});
export type Absence = z.output<typeof absenceSchema>;

export const memberAvailabilitySchema = z.object({
  weeklyShifts: weeklyShiftsInput,
  /** Each replaces the weekly shifts that start on `date`. No shifts means a day off. */
  shiftOverrides: z.array(z.object({date: z.string(), shifts: dayShiftsInput})),
  absences: z.array(absenceSchema),
});
export type MemberAvailability = z.output<typeof memberAvailabilitySchema>;

const staffMemberSchema = memberSchema.extend({
  /** When the member is on shift, from the day before to the day after. */
  onShift: z.array(z.object({startsAt: instantSchema, endsAt: instantSchema})),
});
export type StaffMember = z.output<typeof staffMemberSchema>;

export const dayAvailabilitySchema = z.object({
  staff: z.array(staffMemberSchema),
  absences: z.array(absenceSchema),
});
export type DayAvailability = z.output<typeof dayAvailabilitySchema>;
