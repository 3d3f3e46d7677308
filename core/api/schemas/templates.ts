import {z} from 'zod';
import {LIMITS} from '../../limits';
import {mediaSchema} from './media';
import {teamRoleSchema, type TeamRole} from './members';
import {
  createIdInput,
  createIntegerInput,
  createOptionalTextInput,
  createTextInput,
  idInput,
  idSchema,
  instantSchema,
} from './primitives';

export const DEFAULT_REQUIRED_ROLES: TeamRole[] = [
  'surgeon',
  'nurse',
  'scrub',
  'anesthesia',
];

const patientMessageKeySchema = z.enum([
  'procedure_started',
  'closing',
  'general_update',
]);

/** The length of a case until a template or the user says otherwise. */
export const DEFAULT_CASE_MIN = 60;

export const caseMinutesInput = createIntegerInput(
  LIMITS.minCaseMin,
  LIMITS.maxCaseMin,
);

export const stepInput = z.object({
  /** Send a step's id back to keep its identity in the next version. */
  id: idInput.optional(),
  title: createTextInput(80, 'Enter a title'),
  notes: createOptionalTextInput(2000).default(''),
  ownerRole: teamRoleSchema,
  milestone: z.boolean().default(false),
  patientMessageKey: patientMessageKeySchema.nullable().default(null),
  expectedMin: createIntegerInput(1, LIMITS.maxCaseMin)
    .nullable()
    .default(null),
  media: z.array(z.object({mediaId: idInput})).default([]),
});

export const setupItemInput = z.object({
  id: idInput.optional(),
  section: createTextInput(60, 'Enter a section'),
  name: createTextInput(80, 'Enter the item’s name'),
  qty: createIntegerInput(1, 999),
  required: z.boolean(),
  photoId: idInput.nullable().default(null),
});

export const templateInput = z.object({
  name: createTextInput(120, 'Enter the procedure’s name'),
  expectedMin: caseMinutesInput,
  procedureType: createOptionalTextInput(120).default(''),
  surgeonId: createIdInput('Choose a surgeon').optional(),
  requiredRoles: z
    .array(teamRoleSchema)
    .max(LIMITS.assignmentsPerCase)
    .default(DEFAULT_REQUIRED_ROLES),
  steps: z
    .array(stepInput)
    .max(
      LIMITS.stepsPerTemplate,
      `A template holds up to ${LIMITS.stepsPerTemplate} steps`,
    )
    .default([]),
  setupItems: z
    .array(setupItemInput)
    .max(
      LIMITS.setupItemsPerTemplate,
      `A template holds up to ${LIMITS.setupItemsPerTemplate} set-up items`,
    )
    .default([]),
});
export type TemplateContent = z.output<typeof templateInput>;

export const stepSchema = z.object({
  id: idSchema,
  /** Counts from 1. */
  order: z.number(),
  title: z.string(),
  notes: z.string(),
  ownerRole: teamRoleSchema,
  milestone: z.boolean(),
  patientMessageKey: patientMessageKeySchema.nullable(),
  expectedMin: z.number().nullable(),
  media: z.array(mediaSchema),
});
export type TemplateStep = z.output<typeof stepSchema>;

export const setupItemSchema = z.object({
  id: idSchema,
  section: z.string(),
  name: z.string(),
  qty: z.number(),
  required: z.boolean(),
  photoId: idSchema.nullable(),
});
export type SetupItem = z.output<typeof setupItemSchema>;

export const templateSummarySchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  surgeonId: idSchema,
  surgeonName: z.string(),
  name: z.string(),
  procedureType: z.string(),
  expectedMin: z.number(),
  requiredRoles: z.array(teamRoleSchema),
  version: z.number(),
  archived: z.boolean(),
  updatedAt: instantSchema,
});
export type TemplateSummary = z.output<typeof templateSummarySchema>;

export const templateSchema = templateSummarySchema.extend({
  steps: z.array(stepSchema),
  setupItems: z.array(setupItemSchema),
});
export type Template = z.output<typeof templateSchema>;
