import type {textRoutes} from '@core/api/routes/texts';
import type {Handlers} from '@server/http/handlerTypes';
import {requireVisibleCase} from '../cases/requireVisibleCase';
import {listCaseMessages, retryMessage} from './caseMessages';

export const textHandlers: Handlers<typeof textRoutes> = {
  listCaseMessages: async (scope, {params}) => {
    await requireVisibleCase(scope, params.caseId);
    return {messages: await listCaseMessages(scope, params.caseId)};
  },
  retryMessage: (scope, {params}) => retryMessage(scope, params.messageId),
};
