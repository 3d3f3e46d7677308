import {accessHandlers} from '../modules/access/handlers';
import {accountHandlers} from '../modules/account/handlers';
import {checkInHandlers} from '../modules/checkIn/handlers';
import {facilityHandlers} from '../modules/facility/handlers';
import {insightHandlers} from '../modules/insights/handlers';
import {journeyHandlers} from '../modules/journey/handlers';
import {noticeHandlers} from '../modules/notices/handlers';
import {patientHandlers} from '../modules/patients/handlers';
import {rosterHandlers} from '../modules/roster/handlers';
import {schedulingHandlers} from '../modules/scheduling/handlers';
import {staffingHandlers} from '../modules/staffing/handlers';
import {syncHandlers} from '../modules/sync/handlers';
import {templateHandlers} from '../modules/templates/handlers';
import {textHandlers} from '../modules/texts/handlers';
import type {Handlers} from './handlerTypes';

export const handlers: Handlers = {
  ...syncHandlers,
  ...accessHandlers,
  ...facilityHandlers,
  ...noticeHandlers,
  ...rosterHandlers,
  ...templateHandlers,
  ...patientHandlers,
  ...textHandlers,
  ...schedulingHandlers,
  ...journeyHandlers,
  ...staffingHandlers,
  ...checkInHandlers,
  ...insightHandlers,
  ...accountHandlers,
};
