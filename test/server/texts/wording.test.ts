import {expect, test} from 'vitest';
import {createTestFacility} from '../../support/createTestFacility';
import {startTestServer} from '../../support/startTestServer';

const server = await startTestServer();

test('a misspelt placeholder is refused by name', async () => {
  const {admin} = await createTestFacility(server);
  await expect(
    admin.call('saveWording', {
      body: {kind: 'in_room', language: 'en', text: 'Hi {frstName}'},
    }),
  ).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('{frstName}'),
  });
});

test.each(["D'Arcy", '$&', '{time}'])(
  'the name %s arrives whole in custom wording',
  async firstName => {
    const {admin, bookCaseWithContact} = await createTestFacility(server);
    const {booked, phone} = await bookCaseWithContact();
    await admin.call('updatePatient', {
      params: {patientId: booked.patientId},
      body: {fullName: `${firstName} Smith`, mrn: '1'},
    });
    await admin.call('saveWording', {
      body: {kind: 'in_room', language: 'en', text: '{firstName} is in.'},
    });
    await admin.recordMilestone(booked.id, 'in_room');
    expect(await server.getTextsTo(phone)).toEqual([`${firstName} is in.`]);
  },
);
