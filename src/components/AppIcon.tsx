import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useAppTheme, type Tone} from '@styles/theme';
import type {ReactElement} from 'react';

export type IconName = MaterialDesignIconsIconName;

type Props = Readonly<{
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}>;

/** Decorative: the text or control beside it carries the label. */
export default function AppIcon({
  name,
  size = 22,
  tone,
  color,
}: Props): ReactElement {
  const {colors, tones} = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? (tone ? tones[tone].text : colors.onSurfaceVariant)}
    />
  );
}
