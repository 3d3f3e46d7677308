import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {noticeKindsSchema, noticeSchema} from '../schemas/notices';
import {
  createTextInput,
  emptySchema,
  instantInput,
} from '../schemas/primitives';

const preferencesSchema = z.object({mutedKinds: noticeKindsSchema});

export const noticeRoutes = {
  listNotices: defineRoute({
    method: 'GET',
    path: '/api/notices',
    access: 'member',
    summary: 'List the caller’s latest 100 notices, and count the unread ones',
    response: z.object({
      notices: z.array(noticeSchema),
      unreadCount: z.number(),
    }),
  }),
  markNoticesRead: defineRoute({
    method: 'POST',
    path: '/api/notices/read',
    access: 'member',
    summary: 'Mark the notices created up to an instant as read',
    body: z.object({upTo: instantInput}),
    response: emptySchema,
  }),
  savePushToken: defineRoute({
    method: 'PUT',
    path: '/api/me/push-token',
    access: 'member',
    summary: 'Save the token from `PushChannel.register()`',
    body: z.object({
      pushToken: createTextInput(2000, 'Expected a push token'),
    }),
    response: emptySchema,
  }),
  getNotificationPreferences: defineRoute({
    method: 'GET',
    path: '/api/me/notification-preferences',
    access: 'member',
    summary: 'Read which kinds of notice are not pushed',
    response: preferencesSchema,
  }),
  saveNotificationPreferences: defineRoute({
    method: 'PUT',
    path: '/api/me/notification-preferences',
    access: 'member',
    summary:
      'Choose which kinds of notice are not pushed; the badge counts them all',
    body: preferencesSchema,
    response: preferencesSchema,
  }),
};
