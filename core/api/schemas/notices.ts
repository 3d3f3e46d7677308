import {z} from 'zod';
import {idSchema, instantSchema} from './primitives';

export const NOTICE_KINDS = [
  'assigned',
  'removed',
  'moved',
  'cancelled',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const noticeKindsSchema = z
  .array(z.enum(NOTICE_KINDS))
  .max(NOTICE_KINDS.length);

export const noticeSchema = z.object({
  id: idSchema,
  /** Several when one change to the schedule affected the member in several ways. */
  kinds: noticeKindsSchema,
  text: z.string(),
  caseId: idSchema.nullable(),
  /** The facility day of the first affected case. */
  date: z.string(),
  createdAt: instantSchema,
  isRead: z.boolean(),
});
export type Notice = z.output<typeof noticeSchema>;
