import {z} from 'zod';
import {isSupportedCountry} from '../../rules/phoneNumbers';
import {isValidTimeZone} from '../../rules/zonedTime';
import {
  createIntegerInput,
  createTextInput,
  idSchema,
  instantSchema,
} from './primitives';

export const facilitySettingsInput = z.object({
  name: createTextInput(80, 'Enter the facility’s name'),
  timezone: z
    .string()
    .max(64)
    .refine(isValidTimeZone, 'Choose a time zone, such as America/New_York')
    .meta({examples: ['America/New_York']}),
  country: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'Choose a country')
    .meta({examples: ['US']}),
  prepLeadMin: createIntegerInput(0, 480),
  turnoverTargetMin: createIntegerInput(0, 240),
  supervisionLimit: createIntegerInput(1, 10),
});

export const facilitySchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  country: z.string(),
  prepLeadMin: z.number(),
  turnoverTargetMin: z.number(),
  supervisionLimit: z.number(),
  createdAt: instantSchema,
  /** Present for admins only, as is `inviteCodeExpiresAt`. */
  inviteCode: z.string().optional(),
  inviteCodeExpiresAt: instantSchema.optional(),
});
export type Facility = z.output<typeof facilitySchema>;

export const roomInput = z.object({
  name: createTextInput(40, 'Enter the room’s name'),
});

export const roomSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  name: z.string(),
  active: z.boolean(),
});
export type Room = z.output<typeof roomSchema>;
