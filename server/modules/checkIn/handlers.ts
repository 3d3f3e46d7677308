import {checkInRoutes} from '@core/api/routes/checkIn';
import type {Handlers} from '@server/http/handlerTypes';
import {callNextPatient, listCheckInQueue, markNoShow} from './checkInQueue';

export const checkInHandlers: Handlers<typeof checkInRoutes> = {
  listCheckInQueue: (scope, {query}) => listCheckInQueue(scope, query.date),
  callNextPatient: (scope, {body}) => callNextPatient(scope, body.date),
  markNoShow: (scope, {params}) => markNoShow(scope, params.caseId),
};
