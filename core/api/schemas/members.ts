import {z} from 'zod';
import {createTextInput, idSchema, instantSchema} from './primitives';

export const TEAM_ROLES = [
  'surgeon',
  'nurse',
  'scrub',
  'anesthesia',
  'assistant',
] as const;
export const MEMBER_ROLES = [...TEAM_ROLES, 'admin'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const teamRoleSchema = z.enum(
  TEAM_ROLES,
  `Choose one of: ${TEAM_ROLES.join(', ')}`,
);
const memberRoleSchema = z.enum(
  MEMBER_ROLES,
  `Choose one of: ${MEMBER_ROLES.join(', ')}`,
);

export const displayNameInput = createTextInput(80, 'Enter a name');

export const memberInput = z.object({
  displayName: displayNameInput,
  role: memberRoleSchema,
});

export const memberSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  displayName: z.string(),
  role: memberRoleSchema,
  phone: z.string().nullable(),
  active: z.boolean(),
  /** False for someone who joined with the facility code, until an admin confirms them. */
  confirmed: z.boolean(),
});
export type Member = z.output<typeof memberSchema>;

export const rosterEntrySchema = memberSchema.extend({
  /** The account's address, or null while the member has no account. */
  email: z.string().nullable(),
  invitedEmail: z.string().nullable(),
  inviteExpiresAt: instantSchema.nullable(),
  weeklyShifts: z.array(
    z.object({weekday: z.number(), start: z.string(), end: z.string()}),
  ),
});
export type RosterEntry = z.output<typeof rosterEntrySchema>;
