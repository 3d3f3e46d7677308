import {MILESTONES} from './cases';
import type {Language} from './patients';

export const SCHEDULE_TEXT_KINDS = [
  'reminder',
  'time_changed',
  'running_late',
] as const;
export type ScheduleTextKind = (typeof SCHEDULE_TEXT_KINDS)[number];

export const CASE_TEXT_KINDS = [
  ...MILESTONES,
  'general_update',
  'come_to_desk',
  'correction',
  ...SCHEDULE_TEXT_KINDS,
] as const;
export type CaseTextKind = (typeof CASE_TEXT_KINDS)[number];

/** Automatic answers to a reply. They belong to a number, not to a contact. */
export type AnswerKind =
  'stop_answer' | 'start_answer' | 'help_answer' | 'unmonitored_answer';
export type TextKind = CaseTextKind | AnswerKind | 'welcome';

/** A facility's own wording. The welcome and the answers carry required notices, so they are fixed. */
export type Wording = {kind: CaseTextKind; language: Language; text: string};
