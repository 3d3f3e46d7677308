import AppIcon, {type IconName} from '@components/AppIcon';
import AppText from '@components/AppText';
import Touchable from '@components/Touchable';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

type Props = Readonly<{
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}>;

export default function SectionButton({
  label,
  icon,
  isActive,
  onPress,
  style,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, style]}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: isActive
              ? colors.secondaryContainer
              : colors.surface,
          },
        ]}>
        <AppIcon name={icon} size={24} tone={isActive ? 'brand' : undefined} />
      </View>
      <AppText
        variant={isActive ? 'labelSmall' : 'labelMedium'}
        tone={isActive ? undefined : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  pill: {
    width: 56,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
});
