import Screen from '@components/Screen';
import formatDate from '@helpers/formatDate';
import translate from '@locales/translate';
import FillRolesTool from '@modules/StaffingModule/Components/FillRolesTool';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function FillRolesScreen({
  route: {params},
}: StaticScreenProps<{date: string}>): ReactElement {
  return (
    <Screen
      title={translate('staffing.fillRoles')}
      subtitle={formatDate(params.date)}>
      <FillRolesTool date={params.date} />
    </Screen>
  );
}
