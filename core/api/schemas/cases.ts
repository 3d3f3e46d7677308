import {z} from 'zod';
import {LIMITS} from '../../limits';
import {teamRoleSchema} from './members';
import {recipientSchema} from './patients';
import {
  createIdInput,
  createIntegerInput,
  createOptionalTextInput,
  createTextInput,
  idSchema,
  instantInput,
  instantSchema,
} from './primitives';
import {caseMinutesInput, setupItemSchema, stepSchema} from './templates';

const caseStateSchema = z.enum([
  'scheduled',
  'checked_in',
  'in_room',
  'in_progress',
  'closing',
  'completed',
  'cancelled',
  'no_show',
]);
export type CaseState = z.output<typeof caseStateSchema>;

export const MILESTONES = [
  'checked_in',
  'in_room',
  'procedure_started',
  'closing',
  'in_recovery',
] as const;
export type Milestone = (typeof MILESTONES)[number];

export const TEXT_PROMPT_TYPES = [
  'held',
  'general_update',
  'correction',
] as const;

const conflictKindSchema = z.enum([
  'room',
  'patient',
  'member',
  'time_off',
  'supervision',
]);
export type ConflictKind = z.output<typeof conflictKindSchema>;

export const conflictSchema = z.object({
  /** Opaque. Send it back in `confirm.keys` to accept this conflict. */
  key: z.string(),
  kind: conflictKindSchema,
  caseId: idSchema.optional(),
  memberId: idSchema.optional(),
  from: instantSchema,
  to: instantSchema,
  overlapMin: z.number(),
});
export type Conflict = z.output<typeof conflictSchema>;

const assignmentInput = z
  .object({
    memberId: createIdInput('Choose a team member'),
    role: teamRoleSchema,
    supervising: z.boolean().default(false),
    /** With `toMin`, limits a relief assignment to part of the case, in minutes from its start. */
    fromMin: createIntegerInput(0, LIMITS.maxCaseMin).default(0),
    /** Null means until the case ends, however long it runs. */
    toMin: createIntegerInput(1, LIMITS.maxCaseMin).nullable().default(null),
  })
  .refine(({supervising, role}) => !supervising || role === 'anesthesia', {
    path: ['supervising'],
    error: 'Only anesthesia can supervise',
  })
  .refine(({fromMin, toMin}) => toMin === null || fromMin < toMin, {
    path: ['toMin'],
    error: 'The end must be after the start',
  });
export type Assignment = z.output<typeof assignmentInput>;

const confirmationInput = z.object({
  keys: z.array(z.string().max(200)),
  reason: createOptionalTextInput(300).optional(),
});
export type Confirmation = z.output<typeof confirmationInput>;

export const bookingInput = z.object({
  patientId: createIdInput('Choose a patient'),
  templateId: createIdInput('Choose a procedure'),
  surgeonId: createIdInput('Choose a surgeon'),
  roomId: createIdInput('Choose a room'),
  plannedStart: instantInput,
  plannedMin: caseMinutesInput.optional(),
  assignments: z
    .array(assignmentInput)
    .max(
      LIMITS.assignmentsPerCase,
      `A case holds up to ${LIMITS.assignmentsPerCase} assignments`,
    ),
  confirm: confirmationInput.optional(),
});

export type PlanFields = Omit<z.output<typeof bookingInput>, 'confirm'>;

export const cancellationInput = z.object({
  reason: createTextInput(300, 'Enter a reason'),
});

/** A case's stored facts, with the names that are needed to display it. */
export const caseRecordSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  /** Counts edits to the plan only, so a milestone never makes an admin's form stale. */
  revision: z.number(),
  state: caseStateSchema,
  patientId: idSchema,
  patientInitials: z.string(),
  templateId: idSchema,
  templateVersion: z.number(),
  procedureName: z.string(),
  requiredRoles: z.array(teamRoleSchema),
  surgeonId: idSchema,
  surgeonName: z.string(),
  roomId: idSchema,
  roomName: z.string(),
  plannedStart: instantSchema,
  plannedMin: z.number(),
  assignments: z.array(
    z.object({
      memberId: idSchema,
      displayName: z.string(),
      role: teamRoleSchema,
      supervising: z.boolean(),
      fromMin: z.number(),
      toMin: z.number().nullable(),
    }),
  ),
  confirmedConflicts: z.array(
    z.object({
      kind: conflictKindSchema,
      caseId: idSchema.nullable(),
      memberId: idSchema.nullable(),
    }),
  ),
  /** When Call next asked the patient to come to the desk. */
  calledAt: instantSchema.nullable(),
  checkedInAt: instantSchema.nullable(),
  inRoomAt: instantSchema.nullable(),
  /** Equals `incisionAt`, except that it is also set when no step marks the incision. */
  procedureStartedAt: instantSchema.nullable(),
  incisionAt: instantSchema.nullable(),
  closeAt: instantSchema.nullable(),
  outRoomAt: instantSchema.nullable(),
  destination: z.enum(['recovery', 'elsewhere']).nullable(),
  /** The team's own estimate for a running case. */
  estimatedEndAt: instantSchema.nullable(),
  cancelReason: z.string().nullable(),
  setupComplete: z.boolean(),
  textsPaused: z.boolean(),
  hasFailedText: z.boolean(),
});
export type CaseRecord = z.output<typeof caseRecordSchema>;

const forecastSchema = z.object({
  surgeonReadyAt: instantSchema,
  roomReadyAt: instantSchema,
  targetCheckInAt: instantSchema,
  expectedStart: instantSchema,
  expectedEnd: instantSchema,
});
export type Forecast = z.output<typeof forecastSchema>;

export const caseSummarySchema = caseRecordSchema.extend(forecastSchema.shape);
export type CaseSummary = z.output<typeof caseSummarySchema>;

const stepEventSchema = z.object({
  stepId: idSchema,
  stepOrder: z.number(),
  startedAt: instantSchema,
  doneAt: instantSchema.nullable(),
  byMemberId: idSchema,
});
export type StepEvent = z.output<typeof stepEventSchema>;

const setupCheckSchema = z.object({
  itemId: idSchema,
  checked: z.boolean(),
  byMemberId: idSchema,
  byMemberName: z.string(),
  at: instantSchema,
});
export type SetupCheck = z.output<typeof setupCheckSchema>;

const textPromptSchema = z.object({
  /** `held`: a milestone text is waiting out Undo. The others offer a text of that kind. */
  type: z.enum(TEXT_PROMPT_TYPES),
  milestone: z.enum(MILESTONES).nullable(),
  at: instantSchema,
});
export type TextPrompt = z.output<typeof textPromptSchema>;

export const caseDetailSchema = caseSummarySchema.extend({
  patientName: z.string(),
  patientMrn: z.string(),
  recipients: z.array(recipientSchema),
  /** The last unanswered prompt. `getTextPrompt` says whether it is still shown. */
  textPrompt: textPromptSchema.nullable(),
  /** When the family was last texted from the room, or staff last chose not to. */
  textDecidedAt: instantSchema.nullable(),
  latestTemplateVersion: z.number(),
  steps: z.array(stepSchema),
  /** One per started step, in step order. */
  stepEvents: z.array(stepEventSchema),
  setupItems: z.array(setupItemSchema),
  setupChecks: z.array(setupCheckSchema),
});
export type CaseDetail = z.output<typeof caseDetailSchema>;
