import translate from '@locales/translate';
import type {ReactElement} from 'react';
import ConfirmSheet from './ConfirmSheet';

type Props = Readonly<{onDiscard(): void; onClose(): void}>;

export default function DiscardSheet({
  onDiscard,
  onClose,
}: Props): ReactElement {
  return (
    <ConfirmSheet
      destructive
      title={translate('common.discardTitle')}
      message={translate('common.discardMessage')}
      confirmLabel={translate('common.discard')}
      cancelLabel={translate('common.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
