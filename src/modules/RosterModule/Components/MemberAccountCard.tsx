import ActionButton from '@components/ActionButton';
import ConfirmSheet from '@components/ConfirmSheet';
import FactRow from '@components/FactRow';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import StatusChip from '@components/StatusChip';
import type {RosterEntry} from '@core/api/schemas/members';
import {formatPhoneNumber} from '@core/rules/phoneNumbers';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import InviteForm from '@modules/FacilityModule/Components/InviteForm';
import {useState, type ReactElement} from 'react';
import getAccountStatus from '../Helpers/getAccountStatus';
import useOfferCover from '../Hooks/useOfferCover';
import MemberForm from './MemberForm';

type Props = Readonly<{member: RosterEntry}>;

export default function MemberAccountCard({member}: Props): ReactElement {
  const {country} = useProfile().facility;
  const {formatDateTime} = useFacilityTime();
  const {showResult} = useSnackbar();
  const offerCover = useOfferCover(member.id);
  const update = useBackendMutation('updateMember', ['roster']);
  const invitation = useBackendMutation('inviteMember', ['roster']);
  const [sheet, setSheet] = useState<'edit' | 'invite' | 'deactivate'>();
  const closeSheet = (): void => setSheet(undefined);
  const {
    displayName: name,
    email,
    invitedEmail,
    inviteExpiresAt,
    active,
  } = member;
  const params = {memberId: member.id};
  const status = getAccountStatus(member);

  return (
    <SectionCard
      title={translate('roster.account')}
      action={status && <StatusChip {...status} />}>
      <FactRow
        label={translate('roster.role')}
        value={ROLE_LABELS[member.role]}
      />
      <FactRow
        label={translate('common.email')}
        value={email ?? invitedEmail ?? translate('roster.noAccount')}
      />
      {member.phone ? (
        <FactRow
          label={translate('patients.mobile')}
          value={formatPhoneNumber(member.phone, country)}
        />
      ) : null}
      {inviteExpiresAt ? (
        <FactRow
          label={translate('roster.inviteExpiry')}
          value={formatDateTime(inviteExpiresAt)}
        />
      ) : null}
      <Row wrap>
        {!email && active && (
          <ActionButton
            icon="email-outline"
            label={
              invitedEmail
                ? translate('roster.inviteAgain')
                : translate('roster.invite')
            }
            onPress={() => setSheet('invite')}
          />
        )}
        <ActionButton
          variant="outlined"
          label={translate('roster.edit')}
          onPress={() => setSheet('edit')}
        />
        {active ? (
          <ActionButton
            variant="text"
            destructive
            label={translate('roster.deactivate')}
            onPress={() => setSheet('deactivate')}
          />
        ) : (
          <ActionButton
            label={translate('roster.reactivate')}
            loading={update.isPending}
            onPress={() =>
              showResult(
                update.mutateAsync({params, body: {active: true}}),
                translate('roster.reactivated', {name}),
              )
            }
          />
        )}
      </Row>
      {sheet === 'edit' && (
        <MemberForm member={member} onSaved={offerCover} onClose={closeSheet} />
      )}
      {sheet === 'invite' && (
        <InviteForm
          title={translate('roster.inviteTitle', {name})}
          hint={translate('roster.inviteHint')}
          defaultEmail={invitedEmail ?? ''}
          onInvite={address =>
            invitation.mutateAsync({params, body: {email: address}})
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'deactivate' && (
        <ConfirmSheet
          destructive
          title={translate('roster.deactivateTitle', {name})}
          message={translate('roster.deactivateMessage')}
          confirmLabel={translate('roster.deactivate')}
          onConfirm={() =>
            update.mutateAsync({params, body: {active: false}}).then(offerCover)
          }
          onClose={closeSheet}
        />
      )}
    </SectionCard>
  );
}
