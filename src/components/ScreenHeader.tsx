import useIsWide from '@hooks/useIsWide';
import useScreenFrame from '@hooks/useScreenFrame';
import translate from '@locales/translate';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Column from './Column';
import IconAction from './IconAction';
import Row from './Row';

export type ScreenHeaderProps = Readonly<{
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Filters or tabs: beside the title on a wide screen, below it on a phone. */
  toolbar?: ReactNode;
}>;

export default function ScreenHeader({
  title,
  subtitle,
  actions,
  toolbar,
}: ScreenHeaderProps): ReactElement {
  const {goBack, sectionActions} = useScreenFrame();
  const isWide = useIsWide();
  const {colors} = useAppTheme();
  return (
    <Column
      gap="sm"
      style={
        isWide ? [styles.card, {backgroundColor: colors.surface}] : styles.plain
      }>
      <Row
        gap={isWide ? 'md' : 'xs'}
        wrap={isWide}
        style={[styles.titleRow, goBack && styles.withBackButton]}>
        {goBack && (
          <IconAction
            icon="arrow-left"
            label={translate('common.back')}
            onPress={goBack}
          />
        )}
        <Column grow={!isWide || !toolbar}>
          <AppText
            role="heading"
            variant="headlineSmall"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText tone="muted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {isWide && toolbar}
        <Row gap={isWide ? 'sm' : 'xs'} style={styles.actions}>
          {actions}
          {!goBack && sectionActions}
        </Row>
      </Row>
      {!isWide && toolbar}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  plain: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  titleRow: {minHeight: 52},
  withBackButton: {marginLeft: -spacing.md},
  actions: {marginLeft: 'auto', marginRight: -spacing.sm},
});
