import Screen from '@components/Screen';
import translate from '@locales/translate';
import TemplateEditor from '@modules/TemplatesModule/Components/TemplateEditor';
import type {ReactElement} from 'react';

export default function NewTemplateScreen(): ReactElement {
  return (
    <Screen title={translate('templates.new')}>
      <TemplateEditor />
    </Screen>
  );
}
