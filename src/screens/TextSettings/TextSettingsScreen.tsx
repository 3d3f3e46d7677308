import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import translate from '@locales/translate';
import TextSettingsPage from '@modules/PatientTextsModule/Components/TextSettingsPage';
import useTextSettingsQuery from '@modules/PatientTextsModule/Hooks/useTextSettingsQuery';
import type {ReactElement} from 'react';

export default function TextSettingsScreen(): ReactElement {
  const query = useTextSettingsQuery();
  return (
    <Screen title={translate('texts.settings')}>
      <QueryView query={query}>
        {settings => <TextSettingsPage settings={settings} />}
      </QueryView>
    </Screen>
  );
}
