import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {memberInput, rosterEntrySchema} from '../schemas/members';
import {emailInput, idInput} from '../schemas/primitives';

export const rosterRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/api/members',
    access: 'admin',
    summary: 'List the roster, deactivated members included',
    response: z.object({members: z.array(rosterEntrySchema)}),
  }),
  createMember: defineRoute({
    method: 'POST',
    path: '/api/members',
    access: 'admin',
    summary: 'Add a member who has no account yet',
    body: memberInput,
    response: rosterEntrySchema,
    status: 201,
  }),
  updateMember: defineRoute({
    method: 'PATCH',
    path: '/api/members/:memberId',
    access: 'admin',
    summary:
      'Rename, confirm, deactivate or reactivate a member, or change their role',
    body: memberInput
      .extend({active: z.boolean(), confirmed: z.literal(true)})
      .partial(),
    response: rosterEntrySchema,
  }),
  linkMember: defineRoute({
    method: 'POST',
    path: '/api/members/:memberId/link',
    access: 'admin',
    summary: 'Give an unconfirmed member’s account to an existing roster entry',
    body: z.object({targetMemberId: idInput}),
    response: rosterEntrySchema,
  }),
  inviteMember: defineRoute({
    method: 'POST',
    path: '/api/members/:memberId/invite',
    access: 'admin',
    summary: 'E-mail a personal invite that claims this roster entry',
    body: z.object({email: emailInput}),
    response: rosterEntrySchema,
  }),
};
