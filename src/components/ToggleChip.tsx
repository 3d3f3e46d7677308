import {MIN_TOUCH_SIZE, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = Readonly<{
  label: string;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}>;

export default function ToggleChip({
  label,
  isSelected,
  onChange,
}: Props): ReactElement {
  const {colors, tones} = useAppTheme();
  const colorStyle = isSelected
    ? {backgroundColor: tones.brand.fill, borderColor: tones.brand.fill}
    : {borderColor: colors.outline};
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      style={[styles.chip, colorStyle]}>
      {isSelected && <AppIcon name="check" size={16} tone="brand" />}
      <AppText variant="labelLarge" tone={isSelected ? 'brand' : 'muted'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
