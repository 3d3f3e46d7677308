import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {createTestFacility, generatePhone} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();

async function createPatient(fullName = 'José O’Brien', mrn = 'A-20418') {
  const facility = await createTestFacility(server);
  const {id: patientId} = await facility.addPatient(fullName, mrn);
  return {...facility, patientId};
}

test('an MRN is unique within a facility, in any letter case', async () => {
  const {addPatient} = await createPatient();
  await expect(addPatient('Someone Else', 'a-20418')).rejects.toMatchObject({
    status: 409,
  });
});

test.each(['jose', "O'BRIEN, José", '20418', 'a-204'])(
  'searching for %s finds the patient',
  async search => {
    const {admin, patientId, addPatient} = await createPatient();
    await addPatient('Someone Else', '99');
    await expect(
      admin.call('listPatients', {query: {search}}),
    ).resolves.toMatchObject({patients: [{id: patientId}]});
  },
);

describe('contacts', () => {
  test('the same number in another spelling is a duplicate', async () => {
    const {patientId, addContact} = await createPatient();
    await addContact(patientId, {phone: '(201) 555-0123'});
    await expect(
      addContact(patientId, {phone: '+12015550123'}),
    ).rejects.toMatchObject({status: 409, code: 'duplicate'});
  });

  test.each([
    '555-0123',
    '800-234-5678',
    '+44 121 234 5678',
    '201-555-0123 x12',
  ])('%s is refused', async phone => {
    const {patientId, addContact} = await createPatient();
    await expect(addContact(patientId, {phone})).rejects.toMatchObject({
      status: 422,
      message: 'Enter a valid mobile number',
    });
  });

  test('of five added at once, three are saved', async () => {
    const {patientId, addContact} = await createPatient();
    const results = await Promise.allSettled(
      Array.from({length: 5}, () => addContact(patientId)),
    );
    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(
      3,
    );
  });

  test('consent is off by default', async () => {
    const {patientId, addContact} = await createPatient();
    await expect(
      addContact(patientId, {consent: undefined}),
    ).resolves.toMatchObject({consent: false, welcome: null});
  });

  test('giving consent sends a welcome text that names no patient', async () => {
    const {patientId, addContact} = await createPatient();
    const {phoneE164} = await addContact(patientId);
    await server.waitUntilIdle();
    const [welcome] = server.sender
      .listTexts()
      .filter(({to}) => to === phoneE164);
    expect(welcome.body).toMatch(/^Harborview: .*Frequency.*rates.*HELP.*STOP/);
    expect(welcome.body).not.toContain('José');
  });

  test('a changed number clears consent, and the log says so', async () => {
    const {admin, patientId, addContact} = await createPatient();
    const {id, phoneE164} = await addContact(patientId, {
      consentMethod: 'signed_form',
    });
    const changed = await admin.call('updateContact', {
      params: {contactId: id},
      body: {phone: generatePhone(), consent: true},
    });
    expect(changed).toMatchObject({
      consent: false,
      consentChanges: [
        {cause: 'number_changed'},
        {cause: 'signed_form', phoneE164, memberName: 'Jo Moore'},
      ],
    });
  });
});

describe('deleting a patient', () => {
  async function dumpDatabase() {
    const {database} = server.context;
    const tables = await database.introspection.getTables();
    return JSON.stringify(
      await Promise.all(
        tables.map(
          async ({name}) =>
            (await sql`select * from ${sql.table(name)}`.execute(database))
              .rows,
        ),
      ),
    );
  }

  test('is refused while they are in the room', async () => {
    const {admin, patientId, bookCase} = await createPatient();
    await admin.recordMilestone(
      (await bookCase('08:00', {patientId})).id,
      'in_room',
    );
    await expect(
      admin.call('deletePatient', {params: {patientId}}),
    ).rejects.toMatchObject({status: 409});
  });

  test('cancels their coming cases and keeps the timings of past ones', async () => {
    const {admin, patientId, bookCase, listCases} = await createPatient();
    const {id} = await bookCase('08:00', {patientId});
    await admin.recordMilestone(id, 'in_room');
    const {outRoomAt} = await admin.recordMilestone(id, 'in_recovery');
    await bookCase('14:00', {patientId});
    await admin.call('deletePatient', {params: {patientId}});
    expect(await listCases()).toMatchObject([
      {state: 'completed', outRoomAt, patientInitials: ''},
      {state: 'cancelled'},
    ]);
  });

  test('leaves no name, MRN or number anywhere in the database', async () => {
    const {admin, patientId, addContact, bookCase, cancelCase} =
      await createPatient('Zenobia Quillfeather', 'ZQ-77812');
    const {phoneE164} = await addContact(patientId, {
      name: 'Ambrose Quillfeather',
    });
    const {id} = await bookCase('08:00', {patientId});
    await server.waitUntilIdle();
    server.sender.setMode('bad_number');
    await admin.recordMilestone(id, 'checked_in');
    await server.waitUntilIdle();
    await server.sender.receiveReply({
      from: phoneE164,
      body: 'How is Zenobia?',
    });
    await server.sender.receiveReply({from: phoneE164, body: 'STOP'});
    await cancelCase(id, 'Zenobia has a cold');
    expect(await dumpDatabase()).toContain('Zenobia checked in');

    await admin.call('deletePatient', {params: {patientId}});
    await server.waitUntilIdle();
    expect(await dumpDatabase()).not.toMatch(
      new RegExp(`zenobia|quillfeather|zq.77812|${phoneE164.slice(2)}`, 'i'),
    );
  });
});
