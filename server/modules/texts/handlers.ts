import type {textRoutes} from '@core/api/routes/texts';
import type {Handlers} from '@server/http/handlerTypes';
import {requireVisibleCase} from '../cases/requireVisibleCase';
import {listCaseMessages, retryMessage} from './caseMessages';
import {listFailedTexts} from './listFailedTexts';
import {listReplies, setReplyHandled} from './replies/inbox';
import {
  getTextSettings,
  saveScheduleTextKinds,
  saveWording,
} from './textSettings';

export const textHandlers: Handlers<typeof textRoutes> = {
  listCaseMessages: async (scope, {params}) => {
    await requireVisibleCase(scope, params.caseId);
    return {messages: await listCaseMessages(scope, params.caseId)};
  },
  retryMessage: (scope, {params}) => retryMessage(scope, params.messageId),
  listFailedTexts: (scope, {query}) => listFailedTexts(scope, query.date),
  listReplies: async scope => ({replies: await listReplies(scope)}),
  setReplyHandled: (scope, {params, body}) =>
    setReplyHandled(scope, params.replyId, body.handled),
  getTextSettings,
  saveScheduleTextKinds: (scope, {body}) =>
    saveScheduleTextKinds(scope, body.scheduleTextKinds),
  saveWording: (scope, {body}) => saveWording(scope, body),
};
