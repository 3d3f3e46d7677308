import {hasStatus} from '@core/api/ApiError';
import type {Backend, CallApi} from '@core/api/Backend';
import type {Session} from '@core/api/schemas/access';
import type {Clock} from '@core/Clock';
import {toInstant} from '@core/rules/spans';
import {randomUUID} from 'node:crypto';
import {TEST_DATE, TIME_ZONE, toUtc} from './time';

export const TEST_PASSWORD = 'correct horse battery';

const AREA_CODES = [202, 203, 205, 206, 207, 208, 209, 210, 212, 213];
let phoneCount = 0;

/** Numbers 555-0100 to 555-0199 are valid and belong to nobody. */
export function generatePhone() {
  const index = phoneCount++;
  return `+1${AREA_CODES[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, '0')}`;
}

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

export function createTestClient(
  {backend, clock}: {backend: Backend; clock: Clock},
  session: Session,
  email?: string,
) {
  const client = {id: session.member.id, email, session};
  const call: CallApi = async (name, input = {}) => {
    try {
      return await backend.sendRequest(name, input, client.session.accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      client.session = await backend.sendRequest('refreshSession', {
        body: {refreshToken: client.session.refreshToken},
      });
      return backend.sendRequest(name, input, client.session.accessToken);
    }
  };
  /** Sends a case action that happens now, unless `body` says otherwise. */
  const sendAction = (type, params, body = {}) =>
    call(type, {
      params,
      body: {actionId: randomUUID(), at: toInstant(clock.now()), ...body},
    });
  const recordMilestone = (caseId, milestone, body = {}) =>
    sendAction('recordMilestone', {caseId}, {milestone, ...body});
  return Object.assign(client, {call, sendAction, recordMilestone});
}

export async function signUpAdmin(
  server: {backend: Backend; clock: Clock},
  timezone = TIME_ZONE,
) {
  const email = generateEmail();
  const session = await server.backend.sendRequest('signUp', {
    body: {
      email,
      password: TEST_PASSWORD,
      displayName: 'Jo Moore',
      facility: {name: 'Harborview', timezone},
    },
  });
  return createTestClient(server, session, email);
}

/** Creates a facility with two rooms, two surgeons, a nurse and a template, through the API. */
export async function createTestFacility(
  server: {backend: Backend; clock: Clock},
  templateFields = {},
) {
  const admin = await signUpAdmin(server);
  const addRoom = name => admin.call('createRoom', {body: {name}});
  const addMember = (displayName, role) =>
    admin.call('createMember', {body: {displayName, role}});
  const addPatient = (fullName = 'Maria Gomez', mrn = randomUUID()) =>
    admin.call('createPatient', {body: {fullName, mrn}});
  const [room, otherRoom, surgeon, otherSurgeon, nurse] = await Promise.all([
    addRoom('OR 1'),
    addRoom('OR 2'),
    addMember('Dr. Chidi Okafor', 'surgeon'),
    addMember('Dr. Elena Reyes', 'surgeon'),
    addMember('Priya Nair', 'nurse'),
  ]);
  const addTemplate = fields =>
    admin.call('createTemplate', {
      body: {
        name: 'Total knee',
        expectedMin: 120,
        surgeonId: surgeon.id,
        ...fields,
      },
    });
  const template = await addTemplate(templateFields);

  /** Books a new patient into OR 1 with the first surgeon, unless `fields` says otherwise. */
  async function bookCase(time, {date = TEST_DATE, team = [], ...fields} = {}) {
    return admin.call('bookCase', {
      body: {
        patientId: fields.patientId ?? (await addPatient()).id,
        templateId: template.id,
        surgeonId: surgeon.id,
        roomId: room.id,
        plannedStart: toUtc(time, date),
        assignments: team.map(({id, role}) => ({memberId: id, role})),
        ...fields,
      },
    });
  }

  const addContact = (patientId, fields = {}) =>
    admin.call('createContact', {
      params: {patientId},
      body: {name: 'Luis', phone: generatePhone(), consent: true, ...fields},
    });

  return {
    id: admin.session.facility.id,
    admin,
    room,
    otherRoom,
    surgeon,
    otherSurgeon,
    nurse,
    template,
    addRoom,
    addMember,
    addPatient,
    addContact,
    addTemplate,
    bookCase,
    /** Books into OR 2 with the second surgeon. */
    bookOtherRoom: (time, fields = {}) =>
      bookCase(time, {
        roomId: otherRoom.id,
        surgeonId: otherSurgeon.id,
        ...fields,
      }),
    async bookCaseWithContact(
      time = '08:00',
      contactFields = {},
      caseFields = {},
    ) {
      const booked = await bookCase(time, caseFields);
      const contact = await addContact(booked.patientId, contactFields);
      return {booked, caseId: booked.id, contact, phone: contact.phoneE164};
    },
    /** Books a case and records it as in the room from `inTime` to `outTime`. */
    async completeCase(inTime, outTime, {date = TEST_DATE, ...fields} = {}) {
      const {id} = await bookCase(inTime, {date, plannedMin: 5, ...fields});
      await admin.recordMilestone(id, 'in_room', {at: toUtc(inTime, date)});
      return admin.recordMilestone(id, 'in_recovery', {
        at: toUtc(outTime, date),
      });
    },
    updateCase: ({id, revision}, changes) =>
      admin.call('updateCase', {
        params: {caseId: id},
        body: {revision, ...changes},
      }),
    cancelCase: (caseId, reason = 'Patient is unwell') =>
      admin.call('cancelCase', {params: {caseId}, body: {reason}}),
    getCase: caseId => admin.call('getCase', {params: {caseId}}),
    listCases: async (date = TEST_DATE) =>
      (await admin.call('listCases', {query: {date}})).cases,
    listHistory: async caseId =>
      (await admin.call('getCaseHistory', {params: {caseId}})).entries
        .map(({event}) => event)
        .reverse(),
    async listMessages(caseId) {
      await server.waitUntilIdle?.();
      return (await admin.call('listCaseMessages', {params: {caseId}}))
        .messages;
    },
    /** Signs a new member up with the facility code. */
    async joinAs(role, displayName = 'Mei Sato') {
      const email = generateEmail();
      const {inviteCode} = await admin.call('getFacility');
      const session = await server.backend.sendRequest('signUp', {
        body: {email, password: TEST_PASSWORD, displayName, inviteCode, role},
      });
      return Object.assign(createTestClient(server, session, email), {role});
    },
  };
}

/** Resolves to the error that `request` rejects with. */
export function getRejection(request: Promise<unknown>) {
  return request.then(
    () => Promise.reject(new Error('Expected the request to be rejected')),
    error => error,
  );
}

/** Sends a booking request, and sends it again confirming the conflicts that it is refused with. */
export async function confirmConflicts(sendRequest, reason?: string) {
  const {details} = await getRejection(sendRequest({}));
  return sendRequest({
    confirm: {keys: details.conflicts.map(({key}) => key), reason},
  });
}
