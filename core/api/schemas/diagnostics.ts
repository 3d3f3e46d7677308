import {z} from 'zod';
import {createIntegerInput} from './primitives';

// The patterns admit identifiers and code positions only, so that no name, number or address can be stored.
const identifierInput = z
  .string()
  .regex(/^[A-Za-z]{1,40}$/)
  .meta({examples: ['Today']});
const stackFrameInput = z
  .string()
  .regex(/^[\w$.]{0,60}:\d{1,9}:\d{1,9}$/)
  .meta({examples: ['TodayScreen:1:52310']});

export const MAX_STACK_FRAMES = 12;

export const usageInput = z.object({
  screens: z
    .array(
      z.object({screen: identifierInput, count: createIntegerInput(1, 1000)}),
    )
    .max(50),
});

export const errorReportInput = z.object({
  screen: identifierInput,
  errorName: identifierInput,
  frames: z.array(stackFrameInput).max(MAX_STACK_FRAMES),
});
export type ErrorReport = z.output<typeof errorReportInput>;
