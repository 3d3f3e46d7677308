import Screen from '@components/Screen';
import translate from '@locales/translate';
import ImportTool from '@modules/StaffingModule/Components/ImportTool';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function ImportScreen({
  route,
}: StaticScreenProps<{date: string}>): ReactElement {
  return (
    <Screen title={translate('staffing.import.title')}>
      <ImportTool date={route.params.date} />
    </Screen>
  );
}
