import {MINUTE_MS, SECOND_MS, toInstant} from '@core/rules/spans';
import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../../support/createTestFacility';
import {startTestServer} from '../../support/startTestServer';
import {toUtc} from '../../support/time';

const server = await startTestServer();

async function createCase(templateFields = {}) {
  const facility = await createTestFacility(server, templateFields);
  return {...facility, ...(await facility.bookCaseWithContact())};
}

/** Finishes the only step, which holds the closing text for the Undo window. */
async function createCaseWithHeldText() {
  const context = await createCase({
    steps: [{title: 'Repair', ownerRole: 'surgeon'}],
  });
  const {admin, caseId, template, phone} = context;
  const stepParams = {caseId, stepId: template.steps[0].id};
  await admin.recordMilestone(caseId, 'in_room');
  await admin.sendAction('startStep', stepParams);
  await admin.sendAction('finishStep', stepParams);
  const earlierCount = (await server.getTextsTo(phone)).length;
  return {
    ...context,
    stepParams,
    getLaterTexts: async () =>
      (await server.getTextsTo(phone)).slice(earlierCount),
  };
}

describe('a milestone', () => {
  test('texts the first name, the milestone and the facility’s time', async () => {
    const {admin, caseId, phone} = await createCase();
    await server.advanceTo('19:30');
    await admin.recordMilestone(caseId, 'in_room');
    expect(await server.getTextsTo(phone)).toEqual([
      'Harborview: Maria is in the operating room as of 7:30 PM. Reply STOP to opt out.',
    ]);
  });

  test('texts each contact in their language', async () => {
    const {admin, booked, addContact, listMessages} = await createCase();
    await addContact(booked.patientId, {language: 'es'});
    await admin.recordMilestone(booked.id, 'in_room');
    expect(await listMessages(booked.id)).toMatchObject([
      {status: 'sent', body: expect.stringContaining('operating room')},
      {status: 'sent', body: expect.stringContaining('sala de operaciones')},
    ]);
  });

  test('makes no message for a contact without consent', async () => {
    const {admin, bookCaseWithContact, listMessages} =
      await createTestFacility(server);
    const {caseId} = await bookCaseWithContact('08:00', {consent: false});
    await admin.recordMilestone(caseId, 'in_room');
    expect(await listMessages(caseId)).toEqual([]);
  });

  test('texts once when it is replayed three times while a colleague taps it too', async () => {
    const {admin, caseId, phone} = await createCase();
    await Promise.all(
      ['replayed', 'replayed', 'replayed', 'colleague'].map(actionId =>
        admin.recordMilestone(caseId, 'in_room', {actionId}),
      ),
    );
    expect(await server.getTextsTo(phone)).toHaveLength(1);
  });

  test('"Elsewhere" sends nothing, withdraws the waiting text and pauses the case', async () => {
    const {admin, caseId, getLaterTexts} = await createCaseWithHeldText();
    const completed = await admin.recordMilestone(caseId, 'in_recovery', {
      destination: 'elsewhere',
    });
    await server.advanceTime(MINUTE_MS);
    expect(completed).toMatchObject({state: 'completed', textsPaused: true});
    expect(await getLaterTexts()).toEqual([]);
  });
});

describe('a text set off by Done', () => {
  test('waits for 60 seconds', async () => {
    const {getLaterTexts} = await createCaseWithHeldText();
    await server.advanceTime(59 * SECOND_MS);
    expect(await getLaterTexts()).toEqual([]);
    await server.advanceTime(SECOND_MS);
    expect(await getLaterTexts()).toEqual([expect.stringContaining('Closing')]);
  });

  test('goes at once on "Send now"', async () => {
    const {admin, caseId, getLaterTexts} = await createCaseWithHeldText();
    await admin.sendAction(
      'answerTextPrompt',
      {caseId},
      {prompt: 'held', send: true},
    );
    expect(await getLaterTexts()).toHaveLength(1);
  });

  test('never goes after "Don’t send"', async () => {
    const {admin, caseId, listMessages} = await createCaseWithHeldText();
    await admin.sendAction(
      'answerTextPrompt',
      {caseId},
      {prompt: 'held', send: false},
    );
    await server.advanceTime(MINUTE_MS);
    expect((await listMessages(caseId)).at(-1)).toMatchObject({
      status: 'blocked',
      reason: 'declined',
    });
  });

  test('is withdrawn by Undo, with no correction offered', async () => {
    const {admin, stepParams, getLaterTexts} = await createCaseWithHeldText();
    const undone = await admin.sendAction('undoStep', stepParams);
    await server.advanceTime(MINUTE_MS);
    expect(undone.textPrompt).toBeNull();
    expect(await getLaterTexts()).toEqual([]);
  });

  test('is released ahead of a later milestone', async () => {
    const {admin, caseId, getLaterTexts} = await createCaseWithHeldText();
    await admin.recordMilestone(caseId, 'in_recovery');
    expect(await getLaterTexts()).toEqual([
      expect.stringContaining('Closing'),
      expect.stringContaining('recovery'),
    ]);
  });

  test('goes once if no worker ran for five minutes', async () => {
    const {getLaterTexts} = await createCaseWithHeldText();
    await server.advanceTime(5 * MINUTE_MS);
    await server.advanceTime(MINUTE_MS);
    expect(await getLaterTexts()).toHaveLength(1);
  });

  test('never goes after pausing, completing and resuming', async () => {
    const {admin, caseId, getLaterTexts} = await createCaseWithHeldText();
    await admin.sendAction('setTextsPaused', {caseId}, {paused: true});
    await admin.recordMilestone(caseId, 'in_recovery');
    await admin.sendAction('setTextsPaused', {caseId}, {paused: false});
    await server.advanceTime(MINUTE_MS);
    expect(await getLaterTexts()).toEqual([]);
  });

  test('never goes and has no Retry after the case is cancelled', async () => {
    const {caseId, cancelCase, listMessages} = await createCaseWithHeldText();
    await cancelCase(caseId);
    await server.advanceTime(MINUTE_MS);
    expect((await listMessages(caseId)).at(-1)).toMatchObject({
      status: 'blocked',
      reason: 'case_inactive',
      canRetry: false,
    });
  });
});

describe('milestones synced late', () => {
  async function syncFourMilestones(time, date?) {
    const context = await createCase();
    await server.advanceTo(time, date);
    for (const [milestone, at] of Object.entries({
      checked_in: '08:00',
      in_room: '08:05',
      procedure_started: '08:10',
      closing: '08:15',
    })) {
      await context.admin.recordMilestone(context.caseId, milestone, {
        at: toUtc(at),
      });
    }
    await server.advanceTime(10 * SECOND_MS);
    return context;
  }

  test('only the newest goes, with its own time', async () => {
    const {phone} = await syncFourMilestones('08:20');
    expect(await server.getTextsTo(phone)).toEqual([
      expect.stringMatching(/Closing.* 8:15 AM/),
    ]);
  });

  test('none goes on the next day', async () => {
    const {caseId, listMessages} = await syncFourMilestones(
      '08:20',
      '2027-01-13',
    );
    expect((await listMessages(caseId)).map(({reason}) => reason)).toEqual([
      'superseded',
      'superseded',
      'superseded',
      'too_late',
    ]);
  });

  test('staff may still send the newest', async () => {
    const {admin, caseId, phone, listMessages} =
      await syncFourMilestones('09:00');
    await admin.call('retryMessage', {
      params: {messageId: (await listMessages(caseId)).at(-1).id},
    });
    expect(await server.getTextsTo(phone)).toEqual([
      expect.stringContaining('Closing'),
    ]);
  });

  test('a device clock that is two hours slow does not make a fresh action look old', async () => {
    const {admin, caseId, phone} = await createCase();
    const deviceTime = toInstant(server.clock.now() - 120 * MINUTE_MS);
    await admin.recordMilestone(caseId, 'in_room', {
      at: deviceTime,
      sentAt: deviceTime,
    });
    expect(await server.getTextsTo(phone)).toEqual([
      expect.stringContaining('6:00 AM'),
    ]);
  });
});

describe('offered texts', () => {
  async function takeBackSentMilestone() {
    const context = await createCase();
    await context.admin.recordMilestone(context.caseId, 'in_room');
    await server.waitUntilIdle();
    await context.admin.sendAction(
      'revertMilestone',
      {caseId: context.caseId},
      {milestone: 'in_room'},
    );
    return context;
  }

  test('taking back a milestone sends nothing until the correction is accepted', async () => {
    const {admin, caseId, phone} = await takeBackSentMilestone();
    expect(await server.getTextsTo(phone)).toHaveLength(1);
    await admin.sendAction(
      'answerTextPrompt',
      {caseId},
      {prompt: 'correction', send: true},
    );
    expect((await server.getTextsTo(phone))[1]).toContain('Correction');
  });

  test('reaching a milestone again texts anew', async () => {
    const {admin, caseId, phone} = await takeBackSentMilestone();
    await admin.recordMilestone(caseId, 'in_room');
    expect(await server.getTextsTo(phone)).toHaveLength(2);
  });

  test('two members accepting the 45-minute update send one text', async () => {
    const {admin, caseId, listMessages} = await createCase();
    await admin.recordMilestone(caseId, 'in_room');
    await server.advanceTime(45 * MINUTE_MS);
    await admin.sendAction(
      'answerTextPrompt',
      {caseId},
      {prompt: 'general_update', send: true},
    );
    await admin.sendAction(
      'answerTextPrompt',
      {caseId},
      {prompt: 'general_update', send: true},
    );
    expect(await listMessages(caseId)).toMatchObject([
      {kind: 'in_room'},
      {kind: 'general_update', status: 'sent'},
    ]);
  });
});
