import {z} from 'zod';
import {LIMITS} from '../../limits';
import {defineRoute} from '../defineRoute';
import {
  caseDetailSchema,
  MILESTONES,
  TEXT_PROMPT_TYPES,
} from '../schemas/cases';
import {
  createIntegerInput,
  createTextInput,
  instantInput,
} from '../schemas/primitives';

const actionInput = z.object({
  /** Chosen by the client. A repeated id is answered without being applied again. */
  actionId: createTextInput(100, 'Expected a unique id for this action'),
  /** The device's time of the action. */
  at: instantInput,
  /** The device's time of sending, so that the action's age is right even if its clock is wrong. */
  sentAt: instantInput.optional(),
});

const milestoneActionInput = actionInput.extend({
  milestone: z.enum(MILESTONES),
});

/** Each of these routes is one action of `applyCaseAction`, and answers with the new case. */
export const journeyRoutes = {
  recordMilestone: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/milestones',
    access: 'member',
    summary: 'Record a milestone and text the consenting contacts',
    body: milestoneActionInput.extend({
      /** For `in_recovery`. `elsewhere` sends no text and pauses the case's texts. */
      destination: z.enum(['recovery', 'elsewhere']).optional(),
    }),
    response: caseDetailSchema,
  }),
  revertMilestone: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/milestones/revert',
    access: 'admin',
    summary: 'Take back the latest milestone',
    body: milestoneActionInput,
    response: caseDetailSchema,
  }),
  correctMilestone: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/milestones/correct',
    access: 'admin',
    summary: 'Correct the time of a milestone',
    body: milestoneActionInput.extend({correctedAt: instantInput}),
    response: caseDetailSchema,
  }),
  estimateEnd: defineRoute({
    method: 'PUT',
    path: '/api/cases/:caseId/estimate',
    access: 'member',
    summary: 'Say how many minutes a running case has left',
    body: actionInput.extend({
      remainingMin: createIntegerInput(0, LIMITS.maxCaseMin),
    }),
    response: caseDetailSchema,
  }),
  checkSetupItem: defineRoute({
    method: 'PUT',
    path: '/api/cases/:caseId/setup/:itemId',
    access: 'member',
    summary: 'Check or uncheck a set-up item; the later device time wins',
    body: actionInput.extend({checked: z.boolean()}),
    response: caseDetailSchema,
  }),
  startStep: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/steps/:stepId/start',
    access: 'member',
    summary:
      'Start the waiting step; answers 409 with `currentStep` for any other',
    body: actionInput,
    response: caseDetailSchema,
  }),
  finishStep: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/steps/:stepId/done',
    access: 'member',
    summary:
      'Finish the active step and, unless `startNext` is false, start the next',
    body: actionInput.extend({startNext: z.boolean().optional()}),
    response: caseDetailSchema,
  }),
  undoStep: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/steps/:stepId/undo',
    access: 'member',
    summary: 'Reopen the last finished step, within 60 s',
    body: actionInput,
    response: caseDetailSchema,
  }),
  answerTextPrompt: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/text-prompt',
    access: 'member',
    summary: 'Send or decline the text that the case is prompting for',
    body: actionInput.extend({
      prompt: z.enum(TEXT_PROMPT_TYPES),
      send: z.boolean(),
    }),
    response: caseDetailSchema,
  }),
  setTextsPaused: defineRoute({
    method: 'PUT',
    path: '/api/cases/:caseId/texts-paused',
    access: 'member',
    summary: 'Pause or resume a case’s texts',
    body: actionInput.extend({paused: z.boolean()}),
    response: caseDetailSchema,
  }),
};
