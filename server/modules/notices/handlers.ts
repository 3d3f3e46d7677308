import type {noticeRoutes} from '@core/api/routes/notices';
import type {Handlers} from '@server/http/handlerTypes';
import {listNotices, markNoticesRead} from './notices';
import {getPreferences, savePreferences, savePushToken} from './push';

export const noticeHandlers: Handlers<typeof noticeRoutes> = {
  listNotices,
  markNoticesRead: (scope, {body}) => markNoticesRead(scope, body.upTo),
  savePushToken: (scope, {body}) => savePushToken(scope, body.pushToken),
  getNotificationPreferences: getPreferences,
  saveNotificationPreferences: (scope, {body}) => savePreferences(scope, body),
};
