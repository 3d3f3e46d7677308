import translate from '@locales/translate';
import {spacing} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from './AppText';
import Column from './Column';
import IconAction from './IconAction';
import Row from './Row';

export type SheetProps = Readonly<{
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  /** Set it when `children` is a virtualized list. */
  hasOwnScroll?: boolean;
  children?: ReactNode;
}>;

export default function SheetLayout({
  title,
  subtitle,
  onClose,
  footer,
  hasOwnScroll,
  children,
}: SheetProps): ReactElement {
  return (
    <>
      <Row style={styles.header}>
        <Column grow>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
        </Column>
        <IconAction
          icon="close"
          label={translate('common.close')}
          onPress={onClose}
        />
      </Row>
      {hasOwnScroll ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
