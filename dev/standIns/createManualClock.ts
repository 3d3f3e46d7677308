import type {Clock} from '@core/Clock';

type ManualClock = Clock & {
  set(instant: string | number): void;
  advance(durationMs: number): void;
};

export function createManualClock(start: string | number): ManualClock {
  let epochMs = new Date(start).getTime();
  return {
    now: () => epochMs,
    set(instant): void {
      epochMs = new Date(instant).getTime();
    },
    advance(durationMs): void {
      epochMs += durationMs;
    },
  };
}
