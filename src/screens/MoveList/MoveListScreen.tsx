import Screen from '@components/Screen';
import formatDate from '@helpers/formatDate';
import translate from '@locales/translate';
import MoveListTool from '@modules/StaffingModule/Components/MoveListTool';
import RoomListTool from '@modules/StaffingModule/Components/RoomListTool';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function MoveListScreen({
  route: {params},
}: StaticScreenProps<{date: string}>): ReactElement {
  return (
    <Screen
      title={translate('staffing.moveList')}
      subtitle={formatDate(params.date)}>
      <RoomListTool date={params.date} Tool={MoveListTool} />
    </Screen>
  );
}
