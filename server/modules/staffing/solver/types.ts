import type {Span} from '@core/rules/spans';

/** One open role on one case. */
export type Task = {
  span: Span;
  roomId: string;
  supervising: boolean;
  /** The members who could take this task if they took no other. */
  candidateIds: readonly string[];
};

/** What a member already has on the day. */
export type Workload = {minutes: number; roomIds: readonly string[]};

export type StaffingProblem = {
  tasks: readonly Task[];
  workloads: ReadonlyMap<string, Workload>;
  supervisionLimit: number;
};

/** The member chosen for each filled task. */
export type StaffingPlan = Map<Task, string>;
