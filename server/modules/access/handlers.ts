import type {accessRoutes} from '@core/api/routes/access';
import type {Handlers} from '@server/http/handlerTypes';
import {requestPasswordReset, resetPassword} from './passwordReset';
import {endSession, refreshSession} from './sessions';
import {signIn} from './signIn';
import {signUp} from './signUp';

export const accessHandlers: Handlers<typeof accessRoutes> = {
  signUp: (scope, {body}) => signUp(scope, body),
  signIn: (scope, {body}) => signIn(scope, body),
  refreshSession: (scope, {body}) => refreshSession(scope, body.refreshToken),
  signOut: (scope, {body}) => endSession(scope, body.refreshToken),
  requestPasswordReset: (scope, {body}) =>
    requestPasswordReset(scope, body.email),
  resetPassword: (scope, {body}) => resetPassword(scope, body),
  getProfile: async ({member, facility}) => ({member, facility}),
};
