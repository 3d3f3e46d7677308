import type {CaseRecord} from '@core/api/schemas/cases';
import type {StaffingProposal} from '@core/api/schemas/proposals';
import {groupBy} from '@core/collections';
import {
  isSuggestible,
  rankCandidates,
  type Candidate,
  type TeamSlot,
} from '@core/rules/scheduling/candidates';
import {findConflicts} from '@core/rules/scheduling/conflicts';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {isDuplicateAssignment} from '@core/rules/scheduling/normalizeAssignments';
import {
  getAssignedSpan,
  getFullTeam,
  getMemberReservations,
  getPlannedSpan,
  getReservedSpans,
  type Booking,
} from '@core/rules/scheduling/reservations';
import {getBoundingSpan, sumMinutes} from '@core/rules/spans';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {assignRoomLists} from './solver/assignRoomLists';
import {maximizeFilledTasks} from './solver/maximizeFilledTasks';
import type {SolvePacking} from './solver/runWithSolver';
import type {
  StaffingPlan,
  StaffingProblem,
  Task,
  Workload,
} from './solver/types';

type Vacancy = {record: CaseRecord; slot: TeamSlot};
type VacancyTask = Task & Vacancy & {candidates: Candidate[]};
type Filling = Omit<StaffingProposal, 'cases'>;

function isAvailable({overlaps, shiftAdvice}: Candidate): boolean {
  return overlaps.length === 0 && !shiftAdvice;
}

function getUnavailability({overlaps, shiftAdvice}: Candidate): string {
  if (overlaps.some(({kind}) => kind === 'time_off')) {
    return 'on time off';
  }
  return shiftAdvice && overlaps.length === 0 ? 'off shift' : 'in other cases';
}

function explainVacancy({candidates}: VacancyTask): string {
  if (candidates.length === 0) {
    return 'The roster has no other active, confirmed member in this role';
  }
  const counts = [...groupBy(candidates, getUnavailability)].map(
    ([cause, group]) => `${group.length} ${cause}`,
  );
  return `Nobody in this role is free: ${counts.join(', ')}`;
}

function toTask({record, slot}: Vacancy, day: DaySchedule): VacancyTask {
  const isOnTeamThen = (memberId: string): boolean =>
    getFullTeam(record).some(assignment =>
      isDuplicateAssignment(assignment, {
        ...slot,
        role: assignment.role,
        memberId,
      }),
    );
  const candidates = rankCandidates(
    record,
    slot,
    day,
    member => isSuggestible(member, slot.role) && !isOnTeamThen(member.id),
  );
  return {
    record,
    slot,
    candidates,
    candidateIds: candidates.filter(isAvailable).map(({member}) => member.id),
    span: getBoundingSpan(
      getReservedSpans(record, day.now).map(span =>
        getAssignedSpan(span, slot),
      ),
    ),
    roomId: record.roomId,
    supervising: slot.supervising,
  };
}

function getWorkloads({cases}: DaySchedule): Map<string, Workload> {
  const duties = cases.flatMap(record =>
    getMemberReservations(record, [getPlannedSpan(record)]).map(duty => ({
      ...duty,
      roomId: record.roomId,
    })),
  );
  return new Map(
    [...groupBy(duties, ({memberId}) => memberId)].map(([memberId, own]) => [
      memberId,
      {
        minutes: sumMinutes(own.flatMap(({spans}) => spans)),
        roomIds: own.map(({roomId}) => roomId),
      },
    ]),
  );
}

/** The solver does not see whom a member already supervises, so its supervising choices are checked one by one. */
function dropExcessSupervision(
  plan: StaffingPlan,
  tasks: readonly VacancyTask[],
  day: DaySchedule,
): void {
  const cases: Booking[] = [...day.cases];
  for (const task of tasks.filter(({supervising}) => supervising)) {
    const memberId = plan.get(task) ?? '';
    const trial = {...task.record, assignments: [{...task.slot, memberId}]};
    if (
      findConflicts(trial, {...day, cases}, day.now).some(
        ({kind}) => kind === 'supervision',
      )
    ) {
      plan.delete(task);
    } else {
      cases.push(trial);
    }
  }
}

/** Chooses members for `vacancies` of one day, without making a conflict. */
export async function fillSlots(
  vacancies: readonly Vacancy[],
  day: DaySchedule,
  solve: SolvePacking,
): Promise<Filling> {
  const tasks: VacancyTask[] = [];
  for (const vacancy of vacancies) {
    tasks.push(toTask(vacancy, day));
    await yieldToEventLoop();
  }

  // A member has one role, so each role is a separate, smaller problem.
  const workloads = getWorkloads(day);
  const drafts: {problem: StaffingProblem; preferredPlan: StaffingPlan}[] = [];
  for (const roleTasks of groupBy(tasks, ({slot}) => slot.role).values()) {
    const problem = {
      tasks: roleTasks,
      workloads,
      supervisionLimit: day.supervisionLimit,
    };
    drafts.push({
      problem,
      preferredPlan: await assignRoomLists(problem, solve),
    });
  }
  const results = [];
  for (const [index, {problem, preferredPlan}] of drafts.entries()) {
    results.push(
      await maximizeFilledTasks(
        problem,
        preferredPlan,
        solve,
        1 / (drafts.length - index),
      ),
    );
  }
  const plan = new Map(results.flatMap(result => [...result.plan]));
  dropExcessSupervision(plan, tasks, day);

  const filling: Filling = {
    assignments: [],
    unfilled: [],
    isOptimal: results.every(({isOptimal}) => isOptimal),
  };
  for (const task of tasks) {
    const memberId = plan.get(task);
    const caseSlot = {...task.slot, caseId: task.record.id};
    if (memberId) {
      filling.assignments.push({...caseSlot, memberId});
    } else {
      filling.unfilled.push({...caseSlot, reason: explainVacancy(task)});
    }
  }
  return filling;
}
