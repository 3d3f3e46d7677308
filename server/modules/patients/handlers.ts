import type {patientRoutes} from '@core/api/routes/patients';
import type {Handlers} from '@server/http/handlerTypes';
import {createContact, deleteContacts, updateContact} from './contacts';
import {deletePatient} from './deletePatient';
import {getContact, getPatient, searchPatients} from './patientQueries';
import {createPatient, updatePatient} from './savePatient';

export const patientHandlers: Handlers<typeof patientRoutes> = {
  listPatients: (scope, {query}) => searchPatients(scope, query.search),
  getPatient: (scope, {params}) => getPatient(scope, params.patientId),
  createPatient: (scope, {body}) => createPatient(scope, body),
  updatePatient: (scope, {params, body}) =>
    updatePatient(scope, params.patientId, body),
  deletePatient: (scope, {params}) => deletePatient(scope, params.patientId),
  createContact: (scope, {params, body}) =>
    createContact(scope, params.patientId, body),
  updateContact: (scope, {params, body}) =>
    updateContact(scope, params.contactId, body),
  deleteContact: async (scope, {params}) =>
    deleteContacts(scope, [await getContact(scope, params.contactId)]),
};
