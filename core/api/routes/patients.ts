import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  contactInput,
  contactSchema,
  patientDetailSchema,
  patientInput,
  patientSchema,
} from '../schemas/patients';
import {createOptionalTextInput, emptySchema} from '../schemas/primitives';

export const patientRoutes = {
  listPatients: defineRoute({
    method: 'GET',
    path: '/api/patients',
    access: 'admin',
    summary: 'Find up to 50 patients by name or MRN, newest first',
    query: z.object({search: createOptionalTextInput(120).default('')}),
    response: z.object({
      patients: z.array(patientSchema),
      hasMore: z.boolean(),
    }),
  }),
  getPatient: defineRoute({
    method: 'GET',
    path: '/api/patients/:patientId',
    access: 'admin',
    summary: 'Read a patient and their contacts',
    response: patientDetailSchema,
  }),
  createPatient: defineRoute({
    method: 'POST',
    path: '/api/patients',
    access: 'admin',
    summary: 'Add a patient',
    body: patientInput,
    response: patientDetailSchema,
    status: 201,
  }),
  updatePatient: defineRoute({
    method: 'PUT',
    path: '/api/patients/:patientId',
    access: 'admin',
    summary: 'Change a patient’s names or MRN',
    body: patientInput,
    response: patientDetailSchema,
  }),
  deletePatient: defineRoute({
    method: 'DELETE',
    path: '/api/patients/:patientId',
    access: 'admin',
    summary:
      'Delete a patient and their contacts, cancel their open cases, and erase their name',
    response: emptySchema,
  }),
  createContact: defineRoute({
    method: 'POST',
    path: '/api/patients/:patientId/contacts',
    access: 'admin',
    summary: 'Add a contact',
    body: contactInput.extend({
      language: contactInput.shape.language.default('en'),
      consent: contactInput.shape.consent.default(false),
    }),
    response: contactSchema,
    status: 201,
  }),
  updateContact: defineRoute({
    method: 'PATCH',
    path: '/api/contacts/:contactId',
    access: 'admin',
    summary: 'Change a contact; a new number clears consent',
    body: contactInput.partial({
      name: true,
      phone: true,
      language: true,
      consent: true,
    }),
    response: contactSchema,
  }),
  deleteContact: defineRoute({
    method: 'DELETE',
    path: '/api/contacts/:contactId',
    access: 'admin',
    summary: 'Remove a contact',
    response: emptySchema,
  }),
};
