import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import TemplateEditor from '@modules/TemplatesModule/Components/TemplateEditor';
import TemplateMenu from '@modules/TemplatesModule/Components/TemplateMenu';
import useTemplateQuery from '@modules/TemplatesModule/Hooks/useTemplateQuery';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function TemplateEditorScreen({
  route,
}: StaticScreenProps<{templateId: string}>): ReactElement {
  const query = useTemplateQuery(route.params.templateId);
  const {data} = query;
  return (
    <Screen
      title={data?.name ?? translate('navigation.templates')}
      subtitle={
        data &&
        joinDetails(
          translate('templates.version', {version: data.version}),
          data.archived && translate('templates.archived'),
        )
      }
      actions={data && <TemplateMenu template={data} />}>
      <QueryView query={query}>
        {template => <TemplateEditor template={template} />}
      </QueryView>
    </Screen>
  );
}
