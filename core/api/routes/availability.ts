import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  absenceInput,
  absenceSchema,
  dayAvailabilitySchema,
  dayShiftsInput,
  memberAvailabilitySchema,
  weeklyShiftsInput,
} from '../schemas/availability';
import {dateInput, emptySchema} from '../schemas/primitives';

export const availabilityRoutes = {
  getDayAvailability: defineRoute({
    method: 'GET',
    path: '/api/availability',
    access: 'admin',
    summary: 'Read everyone’s shifts and time off around one day',
    query: z.object({date: dateInput}),
    response: dayAvailabilitySchema,
  }),
  getMemberAvailability: defineRoute({
    method: 'GET',
    path: '/api/members/:memberId/availability',
    access: 'admin',
    summary:
      'Read a member’s weekly shifts, and their coming one-day changes and time off',
    response: memberAvailabilitySchema,
  }),
  saveWeeklyShifts: defineRoute({
    method: 'PUT',
    path: '/api/members/:memberId/weekly-shifts',
    access: 'admin',
    summary: 'Replace a member’s weekly shifts',
    body: z.object({weeklyShifts: weeklyShiftsInput}),
    response: emptySchema,
  }),
  saveShiftOverride: defineRoute({
    method: 'PUT',
    path: '/api/members/:memberId/shift-override',
    access: 'admin',
    summary:
      'Change a member’s shifts for one day; null `shifts` restores the weekly ones',
    body: z.object({date: dateInput, shifts: dayShiftsInput.nullable()}),
    response: emptySchema,
  }),
  createAbsence: defineRoute({
    method: 'POST',
    path: '/api/members/:memberId/absences',
    access: 'admin',
    summary: 'Record time off',
    body: absenceInput,
    response: absenceSchema,
    status: 201,
  }),
  deleteAbsence: defineRoute({
    method: 'DELETE',
    path: '/api/absences/:absenceId',
    access: 'admin',
    summary: 'Remove time off',
    response: emptySchema,
  }),
};
