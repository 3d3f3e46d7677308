import {z} from 'zod';
import {LIMITS} from '../../limits';
import {bookingInput, caseRecordSchema, conflictSchema} from './cases';
import {teamRoleSchema} from './members';
import {idInput, idSchema} from './primitives';

const planEditInput = bookingInput
  .pick({plannedStart: true, assignments: true})
  .partial()
  .extend({caseId: idInput, revision: z.number().int()});
export type PlanEdit = z.output<typeof planEditInput>;

export const planEditsInput = z.object({
  edits: z
    .array(planEditInput)
    .max(
      LIMITS.casesPerProposal,
      `Up to ${LIMITS.casesPerProposal} cases can be changed at once`,
    )
    .refine(
      edits => new Set(edits.map(({caseId}) => caseId)).size === edits.length,
      'Expected each case at most once',
    ),
  confirm: bookingInput.shape.confirm,
});

/** What applying a set of changes would do. Every scheduling tool previews through this. */
export const batchPreviewSchema = z.object({
  /** A conflict between two changed cases is listed once. */
  conflicts: z.array(conflictSchema.extend({changedCaseId: idSchema})),
  /** The cases that `conflicts` refer to, as they would be. */
  conflictingCases: z.array(caseRecordSchema),
});
export type BatchPreview = z.output<typeof batchPreviewSchema>;

const caseSlotSchema = z.object({
  caseId: idSchema,
  role: teamRoleSchema,
  supervising: z.boolean(),
  fromMin: z.number(),
  toMin: z.number().nullable(),
});
export type CaseSlot = z.output<typeof caseSlotSchema>;

export const staffingProposalSchema = z.object({
  assignments: z.array(caseSlotSchema.extend({memberId: idSchema})),
  unfilled: z.array(caseSlotSchema.extend({reason: z.string()})),
  /** The cases concerned, without the assignments that the proposal takes away or adds. */
  cases: z.array(caseRecordSchema),
  /** False if the time limit ended the search before it was certain that no more roles can be filled. */
  isOptimal: z.boolean(),
});
export type StaffingProposal = z.output<typeof staffingProposalSchema>;
