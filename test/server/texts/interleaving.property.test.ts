import {getNextMilestone} from '@core/rules/journey/progress';
import {SECOND_MS} from '@core/rules/spans';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test, vi} from 'vitest';
import {createTestFacility} from '../../support/createTestFacility';
import {startTestServer} from '../../support/startTestServer';

const server = await startTestServer();

const operationArbitrary = fc.constantFrom(
  ...Array(6).fill('advanceCase'),
  ...Array(5).fill('acceptSend'),
  ...[
    'undoStep',
    'toggleConsent',
    'toggleOptOut',
    'togglePause',
    'retryText',
    'deferSend',
    'rejectSend',
    'crashWorker',
    'reportFailure',
    'reportDelivery',
    'advanceClock',
    'advanceClock',
  ],
);

/** Drives one case. The test decides when each send returns, so that other operations happen while it is in flight. */
async function createSimulation(facility) {
  const {admin, template} = facility;
  const {database} = server.context;
  const {caseId, contact, phone} = await facility.bookCaseWithContact();
  await server.waitUntilIdle();
  const stepParams = {caseId, stepId: template.steps[0].id};
  const model = {
    consent: true,
    optedOut: false,
    paused: false,
    expectedRowCount: 0,
    uncertainIds: new Set(),
    sends: [],
    violations: [],
  };
  const inFlight = [];
  const abandoned = [];
  const listRows = () =>
    database
      .selectFrom('messages')
      .selectAll()
      .where('caseId', '=', caseId)
      .orderBy('sequence')
      .execute();

  vi.spyOn(server.sender, 'send').mockImplementation((_to, body) =>
    body.includes('Maria')
      ? new Promise((resolve, reject) => inFlight.push({resolve, reject}))
      : Promise.resolve({providerId: randomUUID(), status: 'sent'}),
  );

  /** Runs the worker, and checks any send that it starts against the model. */
  async function runWorker() {
    await server.runJobs();
    for (const send of inFlight.filter(({id}) => !id)) {
      const rows = await listRows();
      const row = rows.find(
        ({status, claimedAt}) => status === 'queued' && claimedAt,
      );
      const problems = {
        forbidden: !model.consent || model.optedOut || model.paused,
        repeated: model.uncertainIds.has(row.id),
        aheadOfDueText: rows.some(
          ({status, sequence, dueAt}) =>
            status === 'queued' &&
            sequence < row.sequence &&
            Date.parse(dueAt) <= server.clock.now(),
        ),
        outOfOrder: rows.some(
          ({id, sequence}) =>
            sequence > row.sequence && model.uncertainIds.has(id),
        ),
      };
      model.violations.push(
        ...Object.keys(problems).filter(name => problems[name]),
      );
      model.uncertainIds.add(row.id);
      model.sends.push(
        Object.assign(send, {id: row.id, providerId: randomUUID()}),
      );
    }
  }

  async function finishSend(code?) {
    const send = inFlight.shift();
    if (send) {
      if (code) {
        model.uncertainIds.delete(send.id);
        send.reject({code});
      } else {
        send.resolve({providerId: send.providerId, status: 'sent'});
      }
    }
  }

  /** Waits until the only claims left are those of the sends that the test is holding. */
  async function settleWorker() {
    await vi.waitUntil(
      async () => {
        await runWorker();
        const claimed = await database
          .selectFrom('messages')
          .select('id')
          .where('status', '=', 'queued')
          .where('claimedAt', 'is not', null)
          .execute();
        await runWorker();
        return claimed.every(({id}) =>
          [...inFlight, ...abandoned].some(send => send.id === id),
        );
      },
      {interval: 1, timeout: 10_000},
    );
  }

  async function advanceCase() {
    const detail = await facility.getCase(caseId);
    const milestone = getNextMilestone(detail);
    if (milestone) {
      await (milestone === 'closing'
        ? admin.sendAction('finishStep', stepParams)
        : admin.recordMilestone(caseId, milestone));
      model.expectedRowCount += Number(model.consent && !model.optedOut);
    }
  }

  async function retryText() {
    const message = (
      await admin.call('listCaseMessages', {params: {caseId}})
    ).messages.find(({canRetry}) => canRetry);
    if (message) {
      model.uncertainIds.delete(message.id);
      await admin.call('retryMessage', {params: {messageId: message.id}});
    }
  }

  const toggleFlag = name => (model[name] = !model[name]);
  const reportReceipt = status =>
    server.sender.receiveReceipt({
      providerId: model.sends.at(-1)?.providerId ?? '',
      status,
    });
  const operations = {
    advanceCase,
    retryText,
    undoStep: () =>
      admin
        .sendAction('undoStep', stepParams)
        .catch(error => expect(error.status).toBe(409)),
    toggleConsent: () =>
      admin.call('updateContact', {
        params: {contactId: contact.id},
        body: {consent: toggleFlag('consent')},
      }),
    toggleOptOut: () =>
      server.sender.receiveReply({
        from: phone,
        body: toggleFlag('optedOut') ? 'STOP' : 'START',
      }),
    togglePause: () =>
      admin.sendAction(
        'setTextsPaused',
        {caseId},
        {paused: toggleFlag('paused')},
      ),
    acceptSend: () => finishSend(),
    deferSend: () => finishSend('try_later'),
    rejectSend: () => finishSend('bad_number'),
    // To the database, a dead worker is a send that never returns.
    crashWorker: () => abandoned.push(...inFlight.splice(0)),
    reportFailure: () => reportReceipt('failed'),
    reportDelivery: () => reportReceipt('delivered'),
    advanceClock() {
      abandoned.push(...inFlight.splice(0));
      server.clock.advance(61 * SECOND_MS);
    },
  };

  async function runOperations(names) {
    for (const name of names) {
      await operations[name]();
      await settleWorker();
    }
  }

  /** Lets every waiting text reach its final status, and returns the case's rows. */
  async function drainQueue() {
    let rows = await listRows();
    while (rows.some(({status}) => status === 'queued')) {
      await runOperations([
        inFlight.length > 0 ? 'acceptSend' : 'advanceClock',
      ]);
      rows = await listRows();
    }
    abandoned.forEach(({reject}) => reject(new Error('The test has ended')));
    await server.waitUntilIdle();
    vi.restoreAllMocks();
    return rows;
  }

  return {model, runOperations, drainQueue};
}

test('no text is sent without consent, repeated, reordered or lost, however events interleave', async () => {
  let sendCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {minLength: 22, maxLength: 22}),
      async operationNames => {
        const facility = await createTestFacility(server, {
          steps: [{title: 'Repair', ownerRole: 'surgeon'}],
        });
        const {model, runOperations, drainQueue} =
          await createSimulation(facility);
        await runOperations(operationNames);
        const rows = await drainQueue();
        sendCount += model.sends.length;
        expect(model.violations).toEqual([]);
        expect(rows).toHaveLength(model.expectedRowCount);
        expect(
          rows.filter(({id, reason}) => !reason && !model.uncertainIds.has(id)),
        ).toEqual([]);
      },
    ),
    {numRuns: 20, endOnFailure: true},
  );
  expect(sendCount).toBeGreaterThan(20);
});
