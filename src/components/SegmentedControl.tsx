import {layout, MIN_TOUCH_SIZE, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

export type Option<Value> = {value: Value; label: string; description?: string};

type Props<Value> = Readonly<{
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}>;

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const {colors, tones} = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, {borderColor: colors.outline}]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              {borderColor: colors.outline},
              isSelected && {backgroundColor: tones.brand.fill},
            ]}>
            <AppText
              variant="labelLarge"
              tone={isSelected ? 'brand' : 'muted'}
              style={layout.centeredText}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  divided: {borderLeftWidth: 1},
});
