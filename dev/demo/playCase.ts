import type {CaseDetail, Milestone} from '@core/api/schemas/cases';
import type {CaseActionType} from '@core/rules/journey/types';
import {MINUTE_MS, toInstant} from '@core/rules/spans';
import {randomUUID} from 'node:crypto';
import type {SeedClient} from './createSeedClient';
import {BOTTLENECK_STEP} from './demoContent';

type PlayOptions = {
  /** Nothing later than this is recorded. */
  until: number;
  delayMin?: number;
  /** Scales each step's expected length. */
  pace?: number;
  /** A wait before the second step, which analytics count as a staffing gap. */
  waitMin?: number;
};

type TimedAction = {
  time: number;
  type: CaseActionType;
  stepId?: string;
  fields?: object;
};

function listActions(
  {plannedStart, plannedMin, steps, recipients}: CaseDetail,
  {delayMin = 0, pace = 1, waitMin = 0}: PlayOptions,
): TimedAction[] {
  let time = Date.parse(plannedStart) + delayMin * MINUTE_MS;
  const createMilestone = (
    milestone: Milestone,
    offsetMin: number,
  ): TimedAction => ({
    time: time + offsetMin * MINUTE_MS,
    type: 'recordMilestone',
    fields: {milestone},
  });
  const actions = [
    ...(recipients.length > 0
      ? [createMilestone('checked_in', -55 - delayMin)]
      : []),
    createMilestone('in_room', 0),
  ];
  if (steps.length === 0) {
    return [
      ...actions,
      createMilestone('procedure_started', plannedMin * 0.17),
      createMilestone('closing', plannedMin * pace * 0.8),
      createMilestone('in_recovery', plannedMin * pace),
    ];
  }
  for (const {id: stepId, order, title, expectedMin} of steps) {
    if (order === 1 || (order === 2 && waitMin > 0)) {
      time += (order === 1 ? 2 : waitMin) * MINUTE_MS;
      actions.push({time, type: 'startStep', stepId});
    }
    time +=
      (title === BOTTLENECK_STEP.title
        ? BOTTLENECK_STEP.medianMin
        : Math.round((expectedMin ?? 10) * pace)) * MINUTE_MS;
    actions.push({
      time,
      type: 'finishStep',
      stepId,
      fields: {startNext: order > 1 || waitMin === 0},
    });
  }
  return [...actions, createMilestone('in_recovery', 3)];
}

/** Takes a booked case through its milestones and steps as a team would, up to `options.until`. */
export async function playCase(
  client: SeedClient,
  booked: CaseDetail,
  options: PlayOptions,
): Promise<void> {
  function sendAction(
    {time, type, stepId, fields}: TimedAction,
    itemId?: string,
  ): Promise<CaseDetail> {
    const params = {
      caseId: booked.id,
      ...(stepId && {stepId}),
      ...(itemId && {itemId}),
    } as Record<'caseId' | 'stepId' | 'itemId', string>;
    return client.callAt(time, type, {
      params,
      body: {actionId: randomUUID(), at: toInstant(time), ...fields},
    });
  }

  for (const action of listActions(booked, options).filter(
    ({time}) => time <= options.until,
  )) {
    const {state, textPrompt} = await sendAction(action);
    // Only the cases with contacts are opened in the demo, so the rest skip these details and seed faster.
    if (booked.recipients.length > 0) {
      for (const {id} of state === 'in_room' ? booked.setupItems : []) {
        await sendAction(
          {time: action.time, type: 'checkSetupItem', fields: {checked: true}},
          id,
        );
      }
      if (textPrompt) {
        await sendAction({
          time: action.time,
          type: 'answerTextPrompt',
          fields: {prompt: textPrompt.type, send: true},
        });
      }
    }
  }
}
