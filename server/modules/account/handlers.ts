import {accountRoutes} from '@core/api/routes/account';
import type {Handlers} from '@server/http/handlerTypes';
import {changePassword, deleteAccount, updateProfile} from './ownAccount';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  updateProfile: (scope, {body}) => updateProfile(scope, body),
  changePassword: (scope, {body}) => changePassword(scope, body),
  deleteAccount: (scope, {body}) => deleteAccount(scope, body.currentPassword),
};
