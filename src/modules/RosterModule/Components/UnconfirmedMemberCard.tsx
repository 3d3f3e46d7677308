import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Select from '@components/inputs/Select';
import SectionCard from '@components/SectionCard';
import type {RosterEntry} from '@core/api/schemas/members';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

type Props = Readonly<{member: RosterEntry; roster: readonly RosterEntry[]}>;

export default function UnconfirmedMemberCard({
  member,
  roster,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {showResult} = useSnackbar();
  const update = useBackendMutation('updateMember', ['roster']);
  const linking = useBackendMutation('linkMember', ['roster']);
  const [targetMemberId, setTargetMemberId] = useState('');
  const params = {memberId: member.id};
  const options = [
    {value: '', label: translate('roster.newPerson')},
    ...roster
      .filter(({email, active}) => active && !email)
      .map(({id, displayName, role}) => ({
        value: id,
        label: displayName,
        description: ROLE_LABELS[role],
      })),
  ];

  function confirmMember(): Promise<unknown> {
    return targetMemberId
      ? linking
          .mutateAsync({params, body: {targetMemberId}})
          .then(() => navigation.goBack())
      : update.mutateAsync({params, body: {confirmed: true}});
  }

  return (
    <SectionCard title={translate('roster.confirmTitle')}>
      <AppText tone="muted">
        {translate('roster.confirmHint', {name: member.displayName})}
      </AppText>
      <Select
        label={translate('roster.rosterEntry')}
        options={options}
        value={targetMemberId}
        onChange={setTargetMemberId}
      />
      <ActionButton
        label={translate('common.confirm')}
        loading={update.isPending || linking.isPending}
        onPress={() =>
          showResult(
            confirmMember(),
            translate('roster.confirmed', {name: member.displayName}),
          )
        }
      />
    </SectionCard>
  );
}
