import {layout, MIN_TOUCH_SIZE, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = Readonly<{
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'text';
  size?: keyof typeof MIN_HEIGHTS;
  icon?: IconName;
  /** For a label that is ambiguous out of context, such as "Retry". */
  accessibilityLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}>;

const MIN_HEIGHTS = {regular: MIN_TOUCH_SIZE, large: 52, huge: 72};

/** Unlike Paper's button, its label wraps, so that large type never cuts it short. */
export default function ActionButton({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  accessibilityLabel,
  destructive,
  disabled,
  loading,
  grow,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const accentColor = destructive ? colors.error : colors.primary;
  const onAccentColor = destructive ? colors.onError : colors.onPrimary;
  const color = variant === 'filled' ? onAccentColor : accentColor;
  const variantStyles = {
    filled: {backgroundColor: accentColor},
    outlined: [
      styles.outlined,
      {borderColor: destructive ? colors.error : colors.outline},
    ],
    text: styles.text,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {minHeight: MIN_HEIGHTS[size]},
        variantStyles[variant],
        grow && styles.grow,
        disabled && styles.disabled,
      ]}>
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        icon && (
          <AppIcon name={icon} size={size === 'huge' ? 28 : 18} color={color} />
        )
      )}
      <AppText
        variant={size === 'huge' ? 'titleLarge' : 'labelLarge'}
        style={[layout.centeredText, {color}]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
  },
  outlined: {borderWidth: 1},
  text: {paddingHorizontal: spacing.sm},
  grow: {flexGrow: 1},
  disabled: {opacity: 0.4},
});
