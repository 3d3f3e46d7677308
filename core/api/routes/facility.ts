import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  facilitySchema,
  facilitySettingsInput,
  roomInput,
  roomSchema,
} from '../schemas/facility';
import {emailInput, emptySchema} from '../schemas/primitives';

export const facilityRoutes = {
  getFacility: defineRoute({
    method: 'GET',
    path: '/api/facility',
    access: 'member',
    summary: 'Read the facility',
    response: facilitySchema,
  }),
  updateFacility: defineRoute({
    method: 'PATCH',
    path: '/api/facility',
    access: 'admin',
    summary: 'Change the facility’s settings',
    body: facilitySettingsInput.partial(),
    response: facilitySchema,
  }),
  renewFacilityCode: defineRoute({
    method: 'POST',
    path: '/api/facility/code/renew',
    access: 'admin',
    summary: 'Replace the facility’s invite code',
    response: facilitySchema,
  }),
  emailFacilityCode: defineRoute({
    method: 'POST',
    path: '/api/facility/code/email',
    access: 'admin',
    summary: 'E-mail the facility’s invite code',
    body: z.object({email: emailInput}),
    response: emptySchema,
  }),
  getOnboarding: defineRoute({
    method: 'GET',
    path: '/api/facility/onboarding',
    access: 'admin',
    summary: 'Read which first-run tasks are done',
    response: z.object({
      hasRoom: z.boolean(),
      hasStaff: z.boolean(),
      hasTemplate: z.boolean(),
      hasContact: z.boolean(),
      hasCase: z.boolean(),
      hasScheduleTexts: z.boolean(),
      isDismissed: z.boolean(),
    }),
  }),
  dismissOnboarding: defineRoute({
    method: 'POST',
    path: '/api/facility/onboarding/dismiss',
    access: 'admin',
    summary: 'Hide the first-run list',
    response: emptySchema,
  }),
  listRooms: defineRoute({
    method: 'GET',
    path: '/api/rooms',
    access: 'member',
    summary: 'List the rooms, retired ones included',
    response: z.object({rooms: z.array(roomSchema)}),
  }),
  createRoom: defineRoute({
    method: 'POST',
    path: '/api/rooms',
    access: 'admin',
    summary: 'Add a room',
    body: roomInput,
    response: roomSchema,
    status: 201,
  }),
  updateRoom: defineRoute({
    method: 'PATCH',
    path: '/api/rooms/:roomId',
    access: 'admin',
    summary: 'Rename, retire or reopen a room',
    body: roomInput.extend({active: z.boolean()}).partial(),
    response: roomSchema,
  }),
};
