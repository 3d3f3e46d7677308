import {ApiError, createFieldError} from '../api/ApiError';
import type {RouteDefinition} from '../api/defineRoute';
import type {Member, MemberRole} from '../api/schemas/members';

type CaseTeam = {surgeonId: string; assignments: readonly {memberId: string}[]};

export function hasAccess(
  role: MemberRole,
  access: RouteDefinition['access'],
): boolean {
  return (
    role === 'admin' ||
    access === 'public' ||
    access === 'member' ||
    access === role
  );
}

export function requireAccess(
  role: MemberRole,
  access: RouteDefinition['access'],
): void {
  if (!hasAccess(role, access)) {
    const allowedRoles =
      access === 'admin' ? 'an admin' : 'a surgeon or an admin';
    throw new ApiError(403, 'forbidden', `Only ${allowedRoles} can do this.`);
  }
}

/** Admins qualify so that one person can set up a facility and book its first case. */
export function canActAsSurgeon({role}: Pick<Member, 'role'>): boolean {
  return role === 'surgeon' || role === 'admin';
}

export function requireSurgeon(
  member: Pick<Member, 'role' | 'displayName'>,
): void {
  if (!canActAsSurgeon(member)) {
    throw createFieldError(
      'surgeonId',
      `${member.displayName} is not a surgeon.`,
    );
  }
}

export function requireTemplateOwner(
  member: Pick<Member, 'id' | 'role'>,
  surgeonId: string,
): void {
  if (member.role !== 'admin' && member.id !== surgeonId) {
    throw new ApiError(
      403,
      'forbidden',
      'Surgeons can only edit their own templates.',
    );
  }
}

export function getTeamMemberIds({surgeonId, assignments}: CaseTeam): string[] {
  return [
    ...new Set([surgeonId, ...assignments.map(({memberId}) => memberId)]),
  ];
}
