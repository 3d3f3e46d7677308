import type {facilityRoutes} from '@core/api/routes/facility';
import type {Handlers} from '@server/http/handlerTypes';
import {generateFacilityCode} from '../access/codes';
import {getOnboarding} from './getOnboarding';
import {createRoom, listRooms, updateRoom} from './rooms';
import {emailFacilityCode, updateFacility} from './settings';

export const facilityHandlers: Handlers<typeof facilityRoutes> = {
  getFacility: async ({facility}) => facility,
  updateFacility: (scope, {body}) => updateFacility(scope, body),
  renewFacilityCode: async scope =>
    updateFacility(scope, await generateFacilityCode(scope)),
  emailFacilityCode: (scope, {body}) => emailFacilityCode(scope, body.email),
  getOnboarding,
  dismissOnboarding: scope =>
    updateFacility(scope, {onboardingDismissed: true}),
  listRooms: async scope => ({rooms: await listRooms(scope)}),
  createRoom: (scope, {body}) => createRoom(scope, body.name),
  updateRoom: (scope, {params, body}) => updateRoom(scope, params.roomId, body),
};
