import {z} from 'zod';
import {LIMITS} from '../../limits';
import {defineRoute} from '../defineRoute';
import {importOptionsInput, importPreviewSchema} from '../schemas/imports';
import {dateInput, emptySchema, idInput} from '../schemas/primitives';
import {
  batchPreviewSchema,
  planEditsInput,
  staffingProposalSchema,
} from '../schemas/proposals';

const importUpload = {
  maxBytes: LIMITS.importBytes,
  limitMessage: 'A case list can be up to 5 MB. Split it into smaller files.',
};

export const staffingRoutes = {
  proposeStaffing: defineRoute({
    method: 'POST',
    path: '/api/staffing/proposals',
    access: 'admin',
    summary:
      'Propose members for the open roles of a day or a room; saves nothing',
    body: z.object({date: dateInput, roomId: idInput.optional()}),
    response: staffingProposalSchema,
  }),
  countUncoveredCases: defineRoute({
    method: 'GET',
    path: '/api/members/:memberId/uncovered-cases',
    access: 'admin',
    summary: 'Count the cases that a member can no longer work',
    response: z.object({caseCount: z.number()}),
  }),
  proposeCover: defineRoute({
    method: 'POST',
    path: '/api/members/:memberId/cover-proposals',
    access: 'admin',
    summary:
      'Propose replacements on the cases that a member can no longer work; saves nothing',
    response: staffingProposalSchema,
  }),
  previewPlanEdits: defineRoute({
    method: 'POST',
    path: '/api/plan-edits/preview',
    access: 'admin',
    summary: 'Find the conflicts of several edits made together; saves nothing',
    body: planEditsInput,
    response: batchPreviewSchema,
  }),
  applyPlanEdits: defineRoute({
    method: 'POST',
    path: '/api/plan-edits',
    access: 'admin',
    summary: 'Apply several edits, all or none',
    body: planEditsInput,
    response: emptySchema,
  }),
  previewImport: defineRoute({
    method: 'POST',
    path: '/api/imports/preview',
    access: 'admin',
    summary:
      'Read a CSV or .xlsx case list and say what importing it would do; saves nothing',
    body: importOptionsInput,
    upload: importUpload,
    response: importPreviewSchema,
  }),
  applyImport: defineRoute({
    method: 'POST',
    path: '/api/imports',
    access: 'admin',
    summary: 'Import the good rows of a case list, all or none',
    body: importOptionsInput,
    upload: importUpload,
    response: z.object({bookedCount: z.number(), movedCount: z.number()}),
  }),
};
