import {z} from 'zod';
import {MILESTONES} from './cases';
import {idSchema, instantSchema} from './primitives';

const milestoneSchema = z.enum(MILESTONES);
const slotSchema = z.object({
  roomName: z.string(),
  plannedStart: instantSchema,
  plannedMin: z.number(),
});

/** One entry of a case's history. Only `reason` holds free text. */
const historyEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('booked'), slot: slotSchema}),
  z.object({type: z.literal('moved'), from: slotSchema, to: slotSchema}),
  z.object({
    type: z.literal('reassigned'),
    addedMemberIds: z.array(idSchema),
    removedMemberIds: z.array(idSchema),
  }),
  z.object({type: z.literal('patient_changed')}),
  z.object({
    type: z.literal('procedure_changed'),
    procedureName: z.string(),
    templateVersion: z.number(),
  }),
  z.object({
    type: z.literal('conflicts_confirmed'),
    conflictCount: z.number(),
    reason: z.string().optional(),
  }),
  z.object({type: z.literal('milestone_reached'), milestone: milestoneSchema}),
  z.object({type: z.literal('milestone_reverted'), milestone: milestoneSchema}),
  z.object({
    type: z.literal('timestamp_corrected'),
    milestone: milestoneSchema,
    from: instantSchema,
    to: instantSchema,
  }),
  z.object({type: z.literal('setup_overridden'), uncheckedCount: z.number()}),
  z.object({type: z.literal('cancelled'), reason: z.string().optional()}),
  z.object({type: z.literal('no_show')}),
  z.object({type: z.literal('reinstated')}),
  z.object({type: z.literal('called')}),
  z.object({type: z.literal('texts_paused')}),
  z.object({type: z.literal('texts_resumed')}),
]);
export type HistoryEvent = z.output<typeof historyEventSchema>;

export const caseHistorySchema = z.object({
  /** Newest first. */
  entries: z.array(
    z.object({
      id: z.number(),
      memberId: idSchema,
      at: instantSchema,
      event: historyEventSchema,
    }),
  ),
  /** The members that `entries` refer to. */
  members: z.array(z.object({id: idSchema, displayName: z.string()})),
});
export type CaseHistory = z.output<typeof caseHistorySchema>;
