import {z} from 'zod';

export const messageStatusSchema = z.enum([
  'queued',
  'sent',
  'delivered',
  'failed',
  'blocked',
]);
export type MessageStatus = z.output<typeof messageStatusSchema>;

const FAILURE_REASONS = [
  'no_sender',
  'not_approved',
  'bad_number',
  'gateway_unavailable',
  'undeliverable',
  'outcome_unknown',
] as const;

const BLOCK_REASONS = [
  'no_consent',
  'opted_out',
  'paused',
  'case_inactive',
  'retracted',
  'declined',
  'superseded',
  'too_late',
  'daily_limit',
] as const;
export type BlockReason = (typeof BLOCK_REASONS)[number];

/** Why a message is `failed` or `blocked`. */
export const messageReasonSchema = z.enum([
  ...FAILURE_REASONS,
  ...BLOCK_REASONS,
]);
export type MessageReason = z.output<typeof messageReasonSchema>;
