import {defineRoute} from '../defineRoute';
import {passwordChangeInput, profileInput} from '../schemas/access';
import {emptySchema} from '../schemas/primitives';

export const accountRoutes = {
  updateProfile: defineRoute({
    method: 'PUT',
    path: '/api/me',
    access: 'member',
    summary: 'Change the caller’s name and phone number',
    body: profileInput,
    response: emptySchema,
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/api/me/password',
    access: 'member',
    summary: 'Change the password, ending every other session',
    body: passwordChangeInput,
    response: emptySchema,
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/api/me/delete',
    access: 'member',
    summary: 'Delete the caller’s account; the facility’s case records stay',
    body: passwordChangeInput.pick({currentPassword: true}),
    response: emptySchema,
  }),
};
