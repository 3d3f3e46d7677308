/** The source of the current time. Entry points and tests provide it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}
