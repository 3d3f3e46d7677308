import {ApiError} from '@core/api/ApiError';
import {MILESTONES} from '@core/api/schemas/cases';
import {applyCaseAction} from '@core/rules/journey/applyCaseAction';
import {createBlankCase} from '@core/rules/scheduling/draftCase';
import {SECOND_MS, toInstant} from '@core/rules/spans';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {toEpochMs} from '../support/time';

const ACTOR = {id: 'nurse', displayName: 'Mei Sato'};
const START = toEpochMs('08:00');
const toSecondInstant = second => toInstant(START + second * SECOND_MS);

function buildProgress(messageKeys = [null, 'procedure_started', 'closing']) {
  return {
    ...createBlankCase('facility', 'case'),
    textPrompt: null,
    textDecidedAt: null,
    steps: messageKeys.map((key, index) => ({
      id: `step-${index + 1}`,
      order: index + 1,
      title: `Step ${index + 1}`,
      milestone: key !== null,
      patientMessageKey: key,
    })),
    stepEvents: [],
    setupItems: [
      {id: 'tray', required: true},
      {id: 'spare', required: false},
    ],
    setupChecks: [],
  };
}

const buildMilestone = (milestone, type = 'recordMilestone') => ({
  type,
  body: {milestone},
});
const buildStepAction = (type, order, body = {}) => ({
  type,
  params: {stepId: `step-${order}`},
  body,
});
const buildCheck = (checked, second) => ({
  type: 'checkSetupItem',
  params: {itemId: 'tray'},
  body: {checked, at: toSecondInstant(second)},
});
const FIRST_STEP_STARTED = [
  buildMilestone('in_room'),
  buildStepAction('startStep', 1),
];

/** Applies `actions` one second apart, and returns the last transition. */
function applyActions(actions, progress = buildProgress()) {
  return actions.reduce(
    (previous, action, index) =>
      applyCaseAction(
        previous.progress,
        {...action, body: {at: toSecondInstant(index), ...action.body}},
        ACTOR,
      ),
    {progress},
  );
}

const listQueuedTexts = ({textEffects}) =>
  textEffects.filter(({type}) => type === 'queue');

describe('milestones', () => {
  test('"in room" on a scheduled case stamps the check-in without its text', () => {
    const transition = applyActions([buildMilestone('in_room')]);
    expect(transition.progress).toMatchObject({
      state: 'in_room',
      checkedInAt: toSecondInstant(0),
    });
    expect(listQueuedTexts(transition)).toMatchObject([{kind: 'in_room'}]);
  });

  test('"procedure started" starts the first step', () => {
    const {progress} = applyActions([
      buildMilestone('in_room'),
      buildMilestone('procedure_started'),
    ]);
    expect(progress).toMatchObject({
      state: 'in_progress',
      incisionAt: toSecondInstant(1),
      stepEvents: [{stepId: 'step-1'}],
    });
  });

  test.each(['procedure_started', 'closing', 'in_recovery'])(
    '%s is refused before wheels-in',
    milestone => {
      expect(() => applyActions([buildMilestone(milestone)])).toThrow(ApiError);
    },
  );

  test('only the latest can be taken back', () => {
    expect(() =>
      applyActions([
        buildMilestone('in_room'),
        buildMilestone('checked_in', 'revertMilestone'),
      ]),
    ).toThrow('Only the latest');
  });

  test('a corrected time must keep the milestones in order', () => {
    const correction = {
      type: 'correctMilestone',
      body: {milestone: 'in_room', correctedAt: toSecondInstant(-1)},
    };
    expect(() =>
      applyActions([
        buildMilestone('checked_in'),
        buildMilestone('in_room'),
        correction,
      ]),
    ).toThrow('before the previous milestone');
  });
});

describe('steps', () => {
  test('the first step starts the procedure, without an incision time, if no step marks it', () => {
    expect(
      applyActions(FIRST_STEP_STARTED, buildProgress([null])).progress,
    ).toMatchObject({procedureStartedAt: toSecondInstant(1), incisionAt: null});
  });

  test('starting with a required item unchecked logs an override', () => {
    expect(applyActions(FIRST_STEP_STARTED).historyEvents).toEqual([
      {type: 'setup_overridden', uncheckedCount: 1},
    ]);
  });

  test('Done starts the next step and holds its text', () => {
    const transition = applyActions([
      ...FIRST_STEP_STARTED,
      buildStepAction('finishStep', 1),
    ]);
    expect(transition.progress.stepEvents).toMatchObject([
      {doneAt: toSecondInstant(2)},
      {startedAt: toSecondInstant(2), doneAt: null},
    ]);
    expect(listQueuedTexts(transition)).toMatchObject([
      {kind: 'procedure_started', isHeld: true},
    ]);
  });

  test('Done can leave the next step waiting', () => {
    expect(
      applyActions([
        ...FIRST_STEP_STARTED,
        buildStepAction('finishStep', 1, {startNext: false}),
      ]).progress.stepEvents,
    ).toHaveLength(1);
  });

  test('any other milestone step offers a general update', () => {
    const {progress} = applyActions(
      [...FIRST_STEP_STARTED, buildStepAction('finishStep', 1)],
      buildProgress([null, 'general_update']),
    );
    expect(progress.textPrompt).toMatchObject({type: 'general_update'});
  });

  test('Undo at 60 seconds reopens the step and clears its milestone', () => {
    const {progress} = applyActions([
      ...FIRST_STEP_STARTED,
      buildStepAction('finishStep', 1),
      buildStepAction('undoStep', 1, {at: toSecondInstant(62)}),
    ]);
    expect(progress).toMatchObject({
      incisionAt: null,
      procedureStartedAt: null,
      stepEvents: [{stepId: 'step-1', doneAt: null}],
    });
  });

  test('Undo at 61 seconds is refused', () => {
    expect(() =>
      applyActions([
        ...FIRST_STEP_STARTED,
        buildStepAction('finishStep', 1),
        buildStepAction('undoStep', 1, {at: toSecondInstant(63)}),
      ]),
    ).toThrow('60 seconds');
  });
});

describe('set-up', () => {
  test('only required items count', () => {
    expect(applyActions([buildCheck(true, 0)]).progress.setupComplete).toBe(
      true,
    );
  });

  test('the check with the later device time stands, whichever arrives first', () => {
    expect(
      applyActions([buildCheck(true, 9), buildCheck(false, 5)]).progress
        .setupChecks,
    ).toMatchObject([{checked: true}]);
  });
});

test('no sequence of actions leaves two steps active, a gap in the steps, or a changed input', () => {
  const action = fc.oneof(
    fc
      .tuple(
        fc.constantFrom(...MILESTONES),
        fc.constantFrom('recordMilestone', 'revertMilestone'),
      )
      .map(fields => buildMilestone(...fields)),
    fc
      .tuple(
        fc.constantFrom('startStep', 'finishStep', 'undoStep'),
        fc.integer({min: 1, max: 3}),
        fc.record({startNext: fc.boolean()}),
      )
      .map(fields => buildStepAction(...fields)),
  );
  fc.assert(
    fc.property(fc.array(action, {minLength: 60, maxLength: 60}), actions => {
      let {progress} = applyActions(FIRST_STEP_STARTED);
      for (const next of actions) {
        const before = progress;
        const snapshot = JSON.stringify(before);
        try {
          progress = applyActions([next], before).progress;
        } catch (error) {
          expect(error).toMatchObject({status: 409});
        }
        expect(JSON.stringify(before)).toBe(snapshot);
        expect(
          progress.stepEvents.every(
            ({stepOrder}, index) => stepOrder === index + 1,
          ),
        ).toBe(true);
        expect(
          progress.stepEvents.slice(0, -1).every(({doneAt}) => doneAt),
        ).toBe(true);
      }
    }),
  );
});
