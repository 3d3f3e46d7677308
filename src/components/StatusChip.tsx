import {radius, spacing} from '@styles/layout';
import {useAppTheme, type Tone} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Row from './Row';

export type Status = Readonly<{tone: Tone; icon: IconName; label: string}>;

type Props = Status &
  Readonly<{/** For a container of fixed height. */ isSingleLine?: boolean}>;

export default function StatusChip({
  tone,
  icon,
  label,
  isSingleLine,
}: Props): ReactElement {
  const {tones} = useAppTheme();
  return (
    <Row gap="xs" style={[styles.chip, {backgroundColor: tones[tone].fill}]}>
      <AppIcon name={icon} size={14} tone={tone} />
      <AppText
        variant="labelMedium"
        tone={tone}
        {...(isSingleLine && {numberOfLines: 1, maxFontSizeMultiplier: 1.2})}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
});
