import Screen from '@components/Screen';
import translate from '@locales/translate';
import useMembersQuery from '@modules/RosterModule/Hooks/useMembersQuery';
import CoverTool from '@modules/StaffingModule/Components/CoverTool';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function CoverScreen({
  route,
}: StaticScreenProps<{memberId: string}>): ReactElement {
  const {memberId} = route.params;
  const member = useMembersQuery().data?.members.find(
    ({id}) => id === memberId,
  );
  return (
    <Screen
      title={translate('roster.findCover')}
      subtitle={
        member && translate('staffing.coverFor', {name: member.displayName})
      }>
      <CoverTool memberId={memberId} />
    </Screen>
  );
}
