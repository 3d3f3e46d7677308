import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import MemberForm from '@modules/RosterModule/Components/MemberForm';
import RosterList from '@modules/RosterModule/Components/RosterList';
import useMembersQuery from '@modules/RosterModule/Hooks/useMembersQuery';
import type {ReactElement} from 'react';

export default function StaffScreen(): ReactElement {
  const query = useMembersQuery();
  const memberForm = useDisclosure();
  return (
    <Screen
      title={translate('navigation.staff')}
      addAction={{label: translate('roster.add'), onPress: memberForm.open}}>
      <QueryView query={query}>
        {({members}) => <RosterList members={members} />}
      </QueryView>
      {memberForm.isOpen && <MemberForm onClose={memberForm.close} />}
    </Screen>
  );
}
