import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import translate from '@locales/translate';
import TemplateList from '@modules/TemplatesModule/Components/TemplateList';
import useTemplatesQuery from '@modules/TemplatesModule/Hooks/useTemplatesQuery';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function TemplatesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useTemplatesQuery();
  return (
    <Screen
      title={translate('navigation.templates')}
      addAction={{
        label: translate('templates.new'),
        onPress: () => navigation.navigate('NewTemplate'),
      }}>
      <QueryView query={query}>
        {({templates}) => <TemplateList templates={templates} />}
      </QueryView>
    </Screen>
  );
}
