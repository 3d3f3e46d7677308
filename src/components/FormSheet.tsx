import useDisclosure from '@hooks/useDisclosure';
import useIsWide from '@hooks/useIsWide';
import translate from '@locales/translate';
import {radius, SIDE_SHEET_WIDTH} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from './ActionButton';
import Callout from './Callout';
import Column from './Column';
import DiscardSheet from './DiscardSheet';
import Overlay from './Overlay';
import SheetLayout from './SheetLayout';

export type FormStatus = {
  formState: {
    isDirty: boolean;
    isSubmitting: boolean;
    errors: {root?: {message?: string}};
  };
  submit(): void;
};

type Props = Readonly<{
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel?: string;
  /** Stays in view above the submit button. */
  warning?: string;
  isDestructive?: boolean;
  /** Blocks submitting, such as during an upload. */
  isBusy?: boolean;
  /** On a wide screen, renders in place beside the content instead of over it. */
  isDocked?: boolean;
  onClose(): void;
  children: ReactNode;
}>;

/** A form that fills a phone's screen, and is a side sheet on a wide one. Closing it with unsaved input asks first. */
export default function FormSheet({
  title,
  subtitle,
  form,
  submitLabel,
  warning,
  isDestructive,
  isBusy,
  isDocked,
  onClose,
  children,
}: Props): ReactElement {
  const isWide = useIsWide();
  const {colors} = useAppTheme();
  const discardSheet = useDisclosure();
  const {isDirty, isSubmitting, errors} = form.formState;
  const footerMessage = errors.root?.message ?? warning;
  const requestClose = isDirty ? discardSheet.open : onClose;

  const content = (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={
        <Column gap="sm" grow>
          {footerMessage ? (
            <Callout tone="danger" message={footerMessage} />
          ) : null}
          <ActionButton
            size="large"
            label={submitLabel ?? translate('common.save')}
            destructive={isDestructive}
            loading={isSubmitting || isBusy}
            onPress={form.submit}
          />
        </Column>
      }>
      {children}
    </SheetLayout>
  );
  return (
    <>
      {isWide && isDocked ? (
        <View
          role="dialog"
          aria-label={title}
          style={[styles.docked, {backgroundColor: colors.surface}]}>
          {content}
        </View>
      ) : (
        <Overlay
          label={title}
          placement={isWide ? 'side' : 'fullScreen'}
          onClose={requestClose}>
          {content}
        </Overlay>
      )}
      {discardSheet.isOpen && (
        <DiscardSheet onDiscard={onClose} onClose={discardSheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  docked: {width: SIDE_SHEET_WIDTH, borderRadius: radius.lg},
});
