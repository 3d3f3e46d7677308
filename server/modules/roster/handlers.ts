import type {rosterRoutes} from '@core/api/routes/roster';
import type {Handlers} from '@server/http/handlerTypes';
import {inviteMember} from './inviteMember';
import {createMember, updateMember} from './members';
import {listRosterEntries} from './rosterQueries';

export const rosterHandlers: Handlers<typeof rosterRoutes> = {
  listMembers: async scope => ({members: await listRosterEntries(scope)}),
  createMember: (scope, {body}) => createMember(scope, body),
  updateMember: (scope, {params, body}) =>
    updateMember(scope, params.memberId, body),
  inviteMember: (scope, {params, body}) =>
    inviteMember(scope, params.memberId, body.email),
};
