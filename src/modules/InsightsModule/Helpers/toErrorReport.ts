import {
  MAX_STACK_FRAMES,
  type ErrorReport,
} from '@core/api/schemas/diagnostics';

const STACK_FRAME_PATTERN = /^\s+at (?:([\w$.]{1,60}) \()?.*:(\d+):(\d+)\)?$/gm;

/** Keeps the error's class and code positions. Its message and file paths can hold user data, and are dropped. */
export default function toErrorReport(
  error: unknown,
  screen: string,
): ErrorReport {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : {name: 'Unknown', message: ''};
  const frames = [
    ...stack.replace(message, '').matchAll(STACK_FRAME_PATTERN),
  ].map(
    ([, functionName = '', line, column]) =>
      `${functionName}:${line}:${column}`,
  );
  return {screen, errorName: name, frames: frames.slice(0, MAX_STACK_FRAMES)};
}
