import describeError from '@helpers/describeError';
import translate from '@locales/translate';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Callout from './Callout';
import Sheet from './Sheet';

type Props = Readonly<{
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}>;

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            grow
            variant="outlined"
            label={cancelLabel ?? translate('common.back')}
            onPress={onClose}
          />
          <ActionButton
            grow
            label={confirmLabel}
            destructive={destructive}
            loading={confirmation.isPending}
            onPress={confirmation.mutate}
          />
        </>
      }>
      {message ? <AppText variant="bodyLarge">{message}</AppText> : null}
      {children}
      {confirmation.error && (
        <Callout tone="danger" message={describeError(confirmation.error)} />
      )}
    </Sheet>
  );
}
