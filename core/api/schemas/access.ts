import {z} from 'zod';
import {facilitySchema, facilitySettingsInput} from './facility';
import {displayNameInput, memberSchema, teamRoleSchema} from './members';
import {createOptionalTextInput, emailInput} from './primitives';

export const CODE_LENGTH = 6;

/** Accepts a code in any letter case, with the spaces or hyphens that people add. */
export const codeInput = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
    `Enter the ${CODE_LENGTH}-character code`,
  );

const passwordInput = z.string().max(200, 'Use 200 characters or fewer');
const newPasswordInput = passwordInput.min(8, 'Use at least 8 characters');

export const signInInput = z.object({
  email: emailInput,
  password: passwordInput.min(1, 'Enter your password'),
});

export const newAccountInput = z.object({
  email: emailInput,
  password: newPasswordInput,
  displayName: displayNameInput,
});

export const newFacilityInput = facilitySettingsInput
  .pick({name: true, timezone: true})
  .extend({country: facilitySettingsInput.shape.country.default('US')});
export type NewFacility = z.output<typeof newFacilityInput>;

export const signUpInput = newAccountInput
  .extend({
    facility: newFacilityInput.optional(),
    inviteCode: codeInput.optional(),
    role: teamRoleSchema.default('assistant'),
  })
  .refine(
    ({facility, inviteCode}) => Boolean(facility) !== Boolean(inviteCode),
    'Expected exactly one of facility and inviteCode',
  );

export const passwordResetInput = z.object({
  email: emailInput,
  code: codeInput,
  password: newPasswordInput,
});

export const passwordChangeInput = z.object({
  currentPassword: signInInput.shape.password,
  newPassword: newPasswordInput,
});

export const profileInput = z.object({
  displayName: displayNameInput,
  phone: createOptionalTextInput(60).default(''),
});

export const profileSchema = z.object({
  member: memberSchema,
  facility: facilitySchema,
});
export type Profile = z.output<typeof profileSchema>;

export const sessionSchema = profileSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.output<typeof sessionSchema>;
