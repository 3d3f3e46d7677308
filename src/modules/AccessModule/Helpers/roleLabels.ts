import {
  MEMBER_ROLES,
  TEAM_ROLES,
  type MemberRole,
  type TeamRole,
} from '@core/api/schemas/members';
import toOptions from '@helpers/toOptions';
import translate from '@locales/translate';

export const ROLE_LABELS: Record<MemberRole, string> = {
  surgeon: translate('access.role.surgeon'),
  nurse: translate('access.role.nurse'),
  scrub: translate('access.role.scrub'),
  anesthesia: translate('access.role.anesthesia'),
  assistant: translate('access.role.assistant'),
  admin: translate('access.role.admin'),
};

export const TEAM_ROLE_OPTIONS = toOptions<TeamRole>(TEAM_ROLES, ROLE_LABELS);
export const MEMBER_ROLE_OPTIONS = toOptions(MEMBER_ROLES, ROLE_LABELS);
