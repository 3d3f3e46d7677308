import {MIN_TOUCH_SIZE} from '@styles/layout';
import {FONT_FAMILIES, useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from 'react-native-paper';
import AppIcon, {type IconName} from './AppIcon';
import Touchable from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  badgeCount?: number;
}>;

const MAX_BADGE_COUNT = 99;

export default function IconAction({
  icon,
  label,
  onPress,
  disabled,
  badgeCount = 0,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <AppIcon
        name={icon}
        size={24}
        color={disabled ? colors.onSurfaceDisabled : colors.onSurface}
      />
      {badgeCount > 0 && (
        <Badge size={18} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    fontSize: 11,
    fontFamily: FONT_FAMILIES.semiBold,
  },
});
