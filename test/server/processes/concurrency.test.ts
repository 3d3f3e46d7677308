import {addDays} from '@core/rules/zonedTime';
import {expect, test} from 'vitest';
import {createTestDeployment} from '../../support/createTestDeployment';
import {createTestFacility} from '../../support/createTestFacility';
import {TEST_DATE, toUtc} from '../../support/time';

test('of 50 bookings and moves into one slot across two processes, one is saved', async () => {
  const {startServer} = await createTestDeployment();
  const servers = await Promise.all([startServer(), startServer()]);
  const {admin, room, surgeon, template, addPatient, bookCase, listCases} =
    await createTestFacility(servers[0]);
  const plannedStart = toUtc('08:00');

  const attempts = await Promise.all(
    Array.from({length: 50}, async (_, index) => {
      const {call} = servers[index % 2].connectClient(admin);
      if (index % 4 < 2) {
        const body = {
          patientId: (await addPatient()).id,
          templateId: template.id,
          surgeonId: surgeon.id,
          roomId: room.id,
          plannedStart,
        };
        return () => call('bookCase', {body});
      }
      const {id, revision} = await bookCase('08:00', {
        date: addDays(TEST_DATE, index),
      });
      return () =>
        call('updateCase', {
          params: {caseId: id},
          body: {revision, plannedStart},
        });
    }),
  );
  const results = await Promise.allSettled(
    attempts.map(sendAttempt => sendAttempt()),
  );

  expect(
    results.filter(({reason}) => reason?.code === 'conflicts'),
  ).toHaveLength(49);
  expect(await listCases()).toHaveLength(1);
});
