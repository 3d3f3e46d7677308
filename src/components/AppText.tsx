import {layout} from '@styles/layout';
import {useAppTheme, type AppTheme, type Tone} from '@styles/theme';
import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

type Props = Readonly<
  TextProps & {
    variant?: Exclude<`${keyof AppTheme['fonts']}`, 'default'>;
    tone?: Tone | 'muted';
  }
>;

export default function AppText({
  variant = 'bodyMedium',
  tone,
  style,
  ...textProps
}: Props): ReactElement {
  const {fonts, colors, tones} = useAppTheme();
  const plainColor =
    tone === 'muted' ? colors.onSurfaceVariant : colors.onSurface;
  const color = tone && tone !== 'muted' ? tones[tone].text : plainColor;
  return (
    <Text
      {...textProps}
      style={[fonts[variant], {color}, layout.shrink, style]}
    />
  );
}
