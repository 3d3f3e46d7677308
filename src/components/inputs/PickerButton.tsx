import {layout, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';

type Props = Readonly<{
  label: string;
  text: string | undefined;
  icon?: IconName;
  error?: string;
  hint?: string;
  disabled?: boolean;
  onPress(): void;
}>;

/** Looks like an outlined input, and opens a picker. */
export default function PickerButton({
  label,
  text,
  icon = 'menu-down',
  error,
  hint,
  disabled,
  onPress,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const labelTone = error ? 'danger' : 'muted';
  return (
    <View>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          styles.button,
          {
            borderColor: error ? colors.error : colors.outline,
            backgroundColor: colors.surface,
          },
        ]}>
        {text ? (
          <AppText
            variant="bodySmall"
            tone={labelTone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.floatingLabel, {backgroundColor: colors.surface}]}>
            {label}
          </AppText>
        ) : null}
        <AppText
          variant="bodyLarge"
          tone={text && !disabled ? undefined : labelTone}
          numberOfLines={2}
          style={layout.fill}>
          {text || label}
        </AppText>
        {!disabled && <AppIcon name={icon} />}
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    marginTop: 6,
    paddingVertical: spacing.sm,
    paddingLeft: 15,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  floatingLabel: {
    position: 'absolute',
    top: -9,
    left: 11,
    paddingHorizontal: spacing.xs,
  },
});
