import {z} from 'zod';

/** The groups of data that the app refetches together. */
export const TOPICS = [
  'facility',
  'roster',
  'templates',
  'patients',
  'cases',
  'replies',
  'notices',
] as const;
export type Topic = (typeof TOPICS)[number];

export const revisionsSchema = z.partialRecord(z.enum(TOPICS), z.number());
export type Revisions = z.output<typeof revisionsSchema>;

export const CHANGE_EVENT_NAME = 'change';

/** Sent over the socket. It carries identifiers only, never patient data. */
export type ChangeEvent = {
  topic: Topic;
  /** The number of changes to `topic` in this facility so far. */
  revision: number;
  caseId?: string;
};
