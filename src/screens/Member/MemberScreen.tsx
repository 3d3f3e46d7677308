import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import translate from '@locales/translate';
import MemberDetail from '@modules/RosterModule/Components/MemberDetail';
import useMembersQuery from '@modules/RosterModule/Hooks/useMembersQuery';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function MemberScreen({
  route,
}: StaticScreenProps<{memberId: string}>): ReactElement {
  const {memberId} = route.params;
  const query = useMembersQuery();
  return (
    <Screen
      title={
        query.data?.members.find(({id}) => id === memberId)?.displayName ??
        translate('navigation.staff')
      }>
      <QueryView query={query}>
        {({members}) => <MemberDetail memberId={memberId} roster={members} />}
      </QueryView>
    </Screen>
  );
}
