import {MINUTE_MS, SECOND_MS} from '@core/rules/spans';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {createTestFacility} from '../../support/createTestFacility';
import {startTestServer} from '../../support/startTestServer';
import {TEST_DATE} from '../../support/time';

const server = await startTestServer();
const unapprovedServer = await startTestServer({
  settings: {APPROVED_FACILITIES: ''},
});
const senderlessServer = await startTestServer({hasSender: false});
const limitedServer = await startTestServer({
  settings: {TEXTS_PER_FACILITY_PER_DAY: '1'},
});
const {sender} = server;

afterEach(() => vi.restoreAllMocks());

/** Records "in room" with the sender in `mode`, after the welcome text has gone. */
async function sendInRoomText(mode = 'sent', testServer = server) {
  const facility = await createTestFacility(testServer);
  const booking = await facility.bookCaseWithContact();
  await testServer.waitUntilIdle();
  testServer.sender.setMode(mode);
  await facility.admin.recordMilestone(booking.caseId, 'in_room');
  const getMessage = async () =>
    (await facility.listMessages(booking.caseId))[0];
  const retryMessage = async () =>
    facility.admin.call('retryMessage', {
      params: {messageId: (await getMessage()).id},
    });
  return {...facility, ...booking, getMessage, retryMessage};
}

describe('a failed text', () => {
  test('marks the case and appears in the day’s failures', async () => {
    const {admin, caseId, getMessage, listCases} =
      await sendInRoomText('bad_number');
    expect(await getMessage()).toMatchObject({
      status: 'failed',
      reason: 'bad_number',
      canRetry: true,
    });
    expect(await listCases()).toMatchObject([{hasFailedText: true}]);
    await expect(
      admin.call('listFailedTexts', {query: {date: TEST_DATE}}),
    ).resolves.toMatchObject({messages: [{caseId}], cases: [{id: caseId}]});
  });

  test('is sent once when Retry is pressed twice', async () => {
    const {phone, getMessage, retryMessage} =
      await sendInRoomText('bad_number');
    await server.waitUntilIdle();
    sender.setMode('sent');
    await Promise.allSettled([retryMessage(), retryMessage()]);
    expect(await getMessage()).toMatchObject({status: 'sent', error: null});
    expect(await server.getTextsTo(phone)).toHaveLength(2);
  });

  test('cannot be retried after a later text has gone', async () => {
    const {admin, caseId, retryMessage} = await sendInRoomText('bad_number');
    await server.waitUntilIdle();
    sender.setMode('sent');
    await admin.recordMilestone(caseId, 'procedure_started');
    await expect(retryMessage()).rejects.toMatchObject({status: 409});
  });

  test('cannot be retried after consent is withdrawn', async () => {
    const {admin, contact, retryMessage} = await sendInRoomText('bad_number');
    await admin.call('updateContact', {
      params: {contactId: contact.id},
      body: {consent: false},
    });
    await expect(retryMessage()).rejects.toMatchObject({status: 409});
  });

  test('shows a non-admin neither the number nor the gateway’s error', async () => {
    const {booked, phone, updateCase, joinAs} =
      await sendInRoomText('bad_number');
    const nurse = await joinAs('nurse');
    await updateCase(booked, {
      assignments: [{memberId: nurse.id, role: 'nurse'}],
    });
    await server.waitUntilIdle();
    const params = {caseId: booked.id};
    const responses = [
      await nurse.call('listCaseMessages', {params}),
      await nurse.call('getCase', {params}),
    ];
    expect(responses[0].messages).toMatchObject([
      {status: 'failed', error: null},
    ]);
    expect(JSON.stringify(responses)).not.toContain(phone.slice(2));
  });
});

describe('sender errors', () => {
  test('"try later" is retried three times and then fails', async () => {
    const {phone, getMessage} = await sendInRoomText('try_later');
    for (let minute = 0; minute < 5; minute++) {
      await server.advanceTime(MINUTE_MS);
    }
    expect(await server.getTextsTo(phone)).toHaveLength(4);
    expect(await getMessage()).toMatchObject({
      status: 'failed',
      reason: 'gateway_unavailable',
    });
  });

  test('a later text waits for an earlier one that is being retried', async () => {
    const {admin, caseId, phone} = await sendInRoomText('try_later');
    await server.waitUntilIdle();
    sender.setMode('sent');
    await admin.recordMilestone(caseId, 'procedure_started');
    await server.advanceTime(5 * SECOND_MS);
    expect((await server.getTextsTo(phone)).slice(1)).toEqual([
      expect.stringContaining('operating room'),
      expect.stringContaining('started'),
    ]);
  });

  test('an unknown outcome is never resent automatically', async () => {
    const {phone, getMessage} = await sendInRoomText('unknown');
    await server.advanceTime(5 * MINUTE_MS);
    expect(await server.getTextsTo(phone)).toHaveLength(1);
    expect(await getMessage()).toMatchObject({
      status: 'failed',
      reason: 'outcome_unknown',
      canRetry: true,
    });
  });

  test('"opted out" opts the number out, with no Retry and no later rows', async () => {
    const {admin, caseId, listMessages} = await sendInRoomText('opted_out');
    await server.waitUntilIdle();
    const started = await admin.recordMilestone(caseId, 'procedure_started');
    expect(started.recipients).toMatchObject([{optedOut: true}]);
    expect(await listMessages(caseId)).toMatchObject([
      {status: 'blocked', reason: 'opted_out', canRetry: false},
    ]);
  });

  test('a stalled send does not hold up another number', async () => {
    const {phone, bookCaseWithContact} = await sendInRoomText('stall');
    const other = await bookCaseWithContact('12:00');
    await expect
      .poll(() => sender.listTexts().slice(-2))
      .toMatchObject([{to: phone}, {to: other.phone}]);
  });

  test('a send that stalls for 30 seconds is reported as not delivered', async () => {
    const {admin, caseId} = await sendInRoomText('stall');
    await expect.poll(() => sender.entries.at(-1).status).toBe('stall');
    server.clock.advance(30 * SECOND_MS);
    await server.runJobs();
    await expect(
      admin.call('listCaseMessages', {params: {caseId}}),
    ).resolves.toMatchObject({
      messages: [{status: 'failed', reason: 'outcome_unknown'}],
    });
  });
});

describe('receipts', () => {
  test('"delivered" before send returns, then "sent" twice, ends as delivered', async () => {
    const {admin, bookCaseWithContact, listMessages} =
      await createTestFacility(server);
    const {caseId} = await bookCaseWithContact();
    await server.waitUntilIdle();
    vi.spyOn(sender, 'send').mockImplementation(async () => {
      await sender.receiveReceipt({providerId: 'early', status: 'delivered'});
      return {providerId: 'early', status: 'sent'};
    });
    await admin.recordMilestone(caseId, 'in_room');
    await server.waitUntilIdle();
    await sender.receiveReceipt({providerId: 'early', status: 'sent'});
    await sender.receiveReceipt({providerId: 'early', status: 'sent'});
    expect(await listMessages(caseId)).toMatchObject([{status: 'delivered'}]);
  });

  test.each([
    [['failed'], 'failed'],
    [['failed', 'delivered'], 'delivered'],
    [['delivered', 'failed'], 'delivered'],
  ])('%j ends as %s', async (statuses, expectedStatus) => {
    const {getMessage} = await sendInRoomText();
    const {providerId} = await getMessage();
    for (const status of statuses) {
      await sender.receiveReceipt({providerId, status});
    }
    expect(await getMessage()).toMatchObject({status: expectedStatus});
  });

  test('a receipt for an earlier attempt does not affect the retry', async () => {
    const {getMessage, retryMessage} = await sendInRoomText();
    const failure = {
      providerId: (await getMessage()).providerId,
      status: 'failed',
    };
    await sender.receiveReceipt(failure);
    await retryMessage();
    await server.waitUntilIdle();
    await sender.receiveReceipt(failure);
    expect(await getMessage()).toMatchObject({status: 'sent'});
  });
});

test.each([
  ['no_sender', senderlessServer],
  ['not_approved', unapprovedServer],
])(
  'a text fails as %s, and admins are told why',
  async (reason, testServer) => {
    const {admin, getMessage} = await sendInRoomText('sent', testServer);
    expect(await getMessage()).toMatchObject({status: 'failed', reason});
    await expect(admin.call('getTextSettings')).resolves.toMatchObject({
      sendingStatus: reason,
    });
    expect(testServer.sender.listTexts()).toEqual([]);
  },
);

test('texts past the facility’s daily limit are blocked', async () => {
  const {getMessage} = await sendInRoomText('sent', limitedServer);
  expect(await getMessage()).toMatchObject({
    status: 'blocked',
    reason: 'daily_limit',
  });
});

test('one number gets at most 40 texts a day from a facility', async () => {
  const {admin, contact, phone} = await sendInRoomText();
  for (let count = 0; count < 40; count++) {
    await server.waitUntilIdle();
    await admin.call('updateContact', {
      params: {contactId: contact.id},
      body: {consent: false},
    });
    await admin.call('updateContact', {
      params: {contactId: contact.id},
      body: {consent: true},
    });
  }
  await server.waitUntilIdle();
  expect(sender.listTexts().filter(({to}) => to === phone)).toHaveLength(40);
});
