import {MILESTONES} from '@core/api/schemas/cases';
import {HOUR_MS} from '@core/rules/spans';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {createTestFacility, getRejection} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();

test('after a day’s work, with failures, the log holds no name, MRN, number, text or token', async () => {
  const {admin, addPatient, addContact, bookCase} =
    await createTestFacility(server);
  const {id: patientId} = await addPatient('Zenobia Quillfeather', 'ZQ-77812');
  const {phoneE164} = await addContact(patientId);
  const {id} = await bookCase('08:00', {patientId});
  await admin.call('listPatients', {query: {search: 'Quillfeather'}});
  for (const [index, milestone] of MILESTONES.entries()) {
    server.sender.setMode(index % 2 === 0 ? 'sent' : 'unknown');
    await admin.recordMilestone(id, milestone);
    await server.advanceTime(HOUR_MS);
  }
  await server.sender.receiveReply({from: phoneE164, body: 'How is Zenobia?'});
  // PostgreSQL's error for this quotes the whole row.
  await sql`alter table patients add check (mrn = '') not valid`.execute(
    server.context.database,
  );
  await getRejection(addPatient('Zenobia Quillfeather', 'ZQ-77813'));

  const log = server.logLines.join('');
  expect(log).toContain('Request failed');
  for (const secret of [
    'Zenobia',
    'Quillfeather',
    'ZQ-778',
    phoneE164.slice(2),
    'Reply STOP',
    admin.email,
    admin.session.accessToken,
    admin.session.refreshToken,
  ]) {
    expect(log).not.toContain(secret);
  }
});
