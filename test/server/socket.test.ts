import {expect, onTestFinished, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();

async function connectSocket(client) {
  await server.waitUntilIdle();
  const state = {events: [], isConnected: false};
  const socket = server.backend.createSocket({
    getAccessToken: () => client.session.accessToken,
    onChange: event => state.events.push(event),
    onConnectionChange: isConnected => Object.assign(state, {isConnected}),
  });
  onTestFinished(() => socket.close());
  socket.connect();
  await expect.poll(() => state.isConnected).toBe(true);
  return state;
}

test('the team gets an event with only the case’s id and a revision', async () => {
  const {admin, bookCase, joinAs} = await createTestFacility(server);
  const nurse = await joinAs('nurse');
  const {id} = await bookCase('08:00', {team: [nurse]});
  const {events} = await connectSocket(nurse);
  await admin.recordMilestone(id, 'in_room');
  await expect
    .poll(() => events)
    .toEqual([{topic: 'cases', caseId: id, revision: 2}]);
});

test('a member who is not on a case gets no event about it', async () => {
  const {bookCase, addRoom, joinAs} = await createTestFacility(server);
  const {events} = await connectSocket(await joinAs('nurse'));
  await bookCase('08:00');
  await server.waitUntilIdle();
  await addRoom('OR 3');
  await expect.poll(() => events).toMatchObject([{topic: 'facility'}]);
});

test('deactivation closes the member’s socket', async () => {
  const {admin, joinAs} = await createTestFacility(server);
  const nurse = await joinAs('nurse');
  const state = await connectSocket(nurse);
  await admin.call('updateMember', {
    params: {memberId: nurse.id},
    body: {active: false},
  });
  await expect.poll(() => state.isConnected).toBe(false);
});

test('polling shows a change that the socket would have announced', async () => {
  const {admin, bookCase} = await createTestFacility(server);
  await bookCase('08:00');
  await server.waitUntilIdle();
  await expect(admin.call('getRevisions')).resolves.toMatchObject({
    revisions: {cases: 1},
  });
});
