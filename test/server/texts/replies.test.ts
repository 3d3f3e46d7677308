import {DAY_MS} from '@core/rules/spans';
import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../../support/createTestFacility';
import {startTestServer} from '../../support/startTestServer';

const server = await startTestServer();

async function createConversation(contactFields = {}) {
  const facility = await createTestFacility(server);
  const booking = await facility.bookCaseWithContact('08:00', contactFields);
  return {
    ...facility,
    ...booking,
    async sendReply(body) {
      await server.waitUntilIdle();
      await server.sender.receiveReply({from: booking.phone, body});
    },
    getContact: async (patientId = booking.booked.patientId) =>
      (await facility.admin.call('getPatient', {params: {patientId}}))
        .contacts[0],
    listReplies: async () => (await facility.admin.call('listReplies')).replies,
  };
}

describe('STOP', () => {
  test('sent twice by the contact of two patients opts both out and is confirmed once', async () => {
    const {phone, sendReply, getContact, bookCaseWithContact} =
      await createConversation();
    const sibling = await bookCaseWithContact('12:00', {phone});
    await sendReply('STOP');
    await sendReply('STOP');
    expect([
      await getContact(),
      await getContact(sibling.booked.patientId),
    ]).toMatchObject([{optedOut: true}, {optedOut: true}]);
    expect(await server.getTextsTo(phone)).toEqual([
      expect.stringContaining('Harborview: You have opted out'),
    ]);
  });

  test('prevents any later message row', async () => {
    const {admin, caseId, sendReply, listMessages} = await createConversation();
    await sendReply('Stop. Thanks');
    await admin.recordMilestone(caseId, 'in_room');
    expect(await listMessages(caseId)).toEqual([]);
  });

  test('outlives the patient and applies in other facilities', async () => {
    const {admin, booked, phone, sendReply} = await createConversation();
    await sendReply('STOP');
    await admin.call('deletePatient', {params: {patientId: booked.patientId}});
    expect((await createConversation({phone})).contact).toMatchObject({
      optedOut: true,
      welcome: null,
    });
  });

  test('is lifted by START, and texts resume', async () => {
    const {admin, caseId, sendReply, listMessages} = await createConversation();
    await sendReply('STOP');
    await sendReply('start');
    await admin.recordMilestone(caseId, 'in_room');
    expect(await listMessages(caseId)).toMatchObject([{status: 'sent'}]);
  });
});

test('"wrong number" opts out and clears consent', async () => {
  const {sendReply, getContact} = await createConversation();
  await sendReply('I think you have the wrong number');
  expect(await getContact()).toMatchObject({
    optedOut: true,
    consent: false,
    consentChanges: [{cause: 'wrong_number'}, {cause: 'in_person'}],
  });
});

test('a reaction that quotes our text does not opt out', async () => {
  const {admin, caseId, phone, sendReply, getContact} =
    await createConversation();
  await admin.recordMilestone(caseId, 'in_room');
  await sendReply(`Liked “${(await server.getTextsTo(phone))[0]}”`);
  expect(await getContact()).toMatchObject({optedOut: false});
});

test('HELP is answered once a day', async () => {
  const {phone, sendReply} = await createConversation();
  await sendReply('HELP');
  await sendReply('HELP');
  expect(await server.getTextsTo(phone)).toHaveLength(1);
  await server.advanceTime(DAY_MS);
  await sendReply('HELP');
  expect(await server.getTextsTo(phone)).toHaveLength(2);
});

describe('any other reply', () => {
  test('reaches the inbox with its contact and patient', async () => {
    const {sendReply, listReplies} = await createConversation();
    await sendReply('When will it end?');
    expect(await listReplies()).toMatchObject([
      {
        body: 'When will it end?',
        handledAt: null,
        contacts: [{name: 'Luis', patientName: 'Maria Gomez'}],
      },
    ]);
  });

  test('can be marked as handled', async () => {
    const {admin, sendReply, listReplies} = await createConversation();
    await sendReply('Where do I park?');
    await admin.call('setReplyHandled', {
      params: {replyId: (await listReplies())[0].id},
      body: {handled: true},
    });
    expect(await listReplies()).toMatchObject([{handledByName: 'Jo Moore'}]);
  });

  test('is shown to nobody, and answered once, if two facilities texted the number this week', async () => {
    const first = await createConversation();
    const second = await createConversation({phone: first.phone});
    await first.sendReply('Is she awake?');
    await first.sendReply('Hello?');
    expect([await first.listReplies(), await second.listReplies()]).toEqual([
      [],
      [],
    ]);
    expect(await server.getTextsTo(first.phone)).toEqual([
      expect.stringContaining('phone the care team'),
    ]);
  });

  test('reaches the latest facility if the other’s text is over a week old', async () => {
    const first = await createConversation();
    await server.advanceTime(7 * DAY_MS);
    const second = await createConversation({phone: first.phone});
    await first.sendReply('Is she awake?');
    expect([
      await first.listReplies(),
      await second.listReplies(),
    ]).toMatchObject([[], [{body: 'Is she awake?'}]]);
  });
});
