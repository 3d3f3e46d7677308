import type {Status} from '@components/StatusChip';
import type {RosterEntry} from '@core/api/schemas/members';
import translate from '@locales/translate';

/** Returns nothing for an active, confirmed member who has an account. */
export default function getAccountStatus({
  active,
  confirmed,
  email,
  invitedEmail,
}: RosterEntry): Status | undefined {
  if (!active) {
    return {
      tone: 'neutral',
      icon: 'account-off-outline',
      label: translate('roster.deactivated'),
    };
  }
  if (!confirmed) {
    return {
      tone: 'warning',
      icon: 'account-question-outline',
      label: translate('roster.unconfirmed'),
    };
  }
  return !email && invitedEmail
    ? {tone: 'brand', icon: 'email-outline', label: translate('roster.invited')}
    : undefined;
}
