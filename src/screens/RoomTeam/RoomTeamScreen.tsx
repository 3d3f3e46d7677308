import Screen from '@components/Screen';
import formatDate from '@helpers/formatDate';
import translate from '@locales/translate';
import RoomListTool from '@modules/StaffingModule/Components/RoomListTool';
import RoomTeamTool from '@modules/StaffingModule/Components/RoomTeamTool';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function RoomTeamScreen({
  route: {params},
}: StaticScreenProps<{date: string}>): ReactElement {
  return (
    <Screen
      title={translate('staffing.roomTeam')}
      subtitle={formatDate(params.date)}>
      <RoomListTool date={params.date} Tool={RoomTeamTool} />
    </Screen>
  );
}
