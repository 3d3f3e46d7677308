import type {availabilityRoutes} from '@core/api/routes/availability';
import type {rosterRoutes} from '@core/api/routes/roster';
import type {Handlers} from '@server/http/handlerTypes';
import {createAbsence, deleteAbsence} from './absences';
import {inviteMember} from './inviteMember';
import {linkMember} from './linkMember';
import {createMember, updateMember} from './members';
import {listRosterEntries} from './rosterQueries';
import {
  getDayAvailability,
  getMemberAvailability,
  saveShiftOverride,
  saveWeeklyShifts,
} from './shifts';

export const rosterHandlers: Handlers<
  typeof rosterRoutes & typeof availabilityRoutes
> = {
  listMembers: async scope => ({members: await listRosterEntries(scope)}),
  createMember: (scope, {body}) => createMember(scope, body),
  updateMember: (scope, {params, body}) =>
    updateMember(scope, params.memberId, body),
  inviteMember: (scope, {params, body}) =>
    inviteMember(scope, params.memberId, body.email),
  linkMember: (scope, {params, body}) =>
    linkMember(scope, params.memberId, body.targetMemberId),
  getDayAvailability: (scope, {query}) => getDayAvailability(scope, query.date),
  getMemberAvailability: (scope, {params}) =>
    getMemberAvailability(scope, params.memberId),
  saveWeeklyShifts: (scope, {params, body}) =>
    saveWeeklyShifts(scope, params.memberId, body.weeklyShifts),
  saveShiftOverride: (scope, {params, body}) =>
    saveShiftOverride(scope, params.memberId, body.date, body.shifts),
  createAbsence: (scope, {params, body}) =>
    createAbsence(scope, params.memberId, body),
  deleteAbsence: (scope, {params}) => deleteAbsence(scope, params.absenceId),
};
