import MenuButton from '@components/MenuButton';
import type {Template} from '@core/api/schemas/templates';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{template: Template}>;

export default function TemplateMenu({
  template: {id, archived},
}: Props): ReactElement {
  const {showResult} = useSnackbar();
  const update = useBackendMutation('setTemplateArchived', ['templates']);
  const toggleArchived = (): void =>
    showResult(
      update.mutateAsync({
        params: {templateId: id},
        body: {archived: !archived},
      }),
      archived
        ? translate('templates.restored')
        : translate('templates.archived'),
    );
  const item = archived
    ? {label: translate('templates.restore'), icon: 'restore' as const}
    : {
        label: translate('templates.archive'),
        description: translate('templates.archiveHint'),
        icon: 'archive-outline' as const,
      };
  return (
    <MenuButton
      label={translate('templates.menu')}
      items={[{...item, onPress: toggleArchived}]}
    />
  );
}
