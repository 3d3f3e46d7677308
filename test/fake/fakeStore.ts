import {requireFound} from '@core/api/ApiError';
import {toInstant} from '@core/rules/spans';
import {randomUUID} from 'node:crypto';

/** One facility's records. */
export function createStore(fields, now) {
  const facility = {
    ...fields,
    id: randomUUID(),
    inviteCode: randomUUID().slice(0, 6).toUpperCase(),
    prepLeadMin: 60,
    turnoverTargetMin: 30,
    supervisionLimit: 4,
    createdAt: toInstant(now),
  };
  return {
    facility,
    revision: 0,
    members: [],
    rooms: [],
    patients: [],
    templates: [],
    media: [],
    cases: [],
    actionIds: new Set(),
  };
}

export function insertRecord(store, collection, fields) {
  const record = {id: randomUUID(), facilityId: store.facility.id, ...fields};
  store[collection].push(record);
  return record;
}

export function getRecord(store, collection, id) {
  return requireFound(
    store[collection].find(record => record.id === id),
    'record',
  );
}

export function insertFakeMember(store, fields) {
  return insertRecord(store, 'members', {
    phone: null,
    active: true,
    confirmed: true,
    email: null,
    invitedEmail: null,
    inviteExpiresAt: null,
    weeklyShifts: [],
    ...fields,
  });
}
