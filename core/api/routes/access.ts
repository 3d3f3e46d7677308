import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  passwordResetInput,
  profileSchema,
  sessionSchema,
  signInInput,
  signUpInput,
} from '../schemas/access';
import {emptySchema} from '../schemas/primitives';

const refreshTokenInput = z.object({refreshToken: z.string().max(2000)});

export const accessRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/api/auth/sign-up',
    access: 'public',
    summary: 'Create an account, with a new facility or an invite code',
    body: signUpInput,
    response: sessionSchema,
    status: 201,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/api/auth/sign-in',
    access: 'public',
    summary: 'Start a session',
    body: signInInput,
    response: sessionSchema,
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/api/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokenInput,
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/api/auth/sign-out',
    access: 'public',
    summary: 'End the session of a refresh token',
    body: refreshTokenInput,
    response: emptySchema,
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/api/auth/password-reset/request',
    access: 'public',
    summary: 'E-mail a reset code, if the address has an account',
    body: passwordResetInput.pick({email: true}),
    response: emptySchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/api/auth/password-reset',
    access: 'public',
    summary: 'Set a new password with a reset code, ending every other session',
    body: passwordResetInput,
    response: sessionSchema,
  }),
  getProfile: defineRoute({
    method: 'GET',
    path: '/api/me',
    access: 'member',
    summary: 'Read the signed-in member and their facility',
    response: profileSchema,
  }),
};
