import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Readonly<
  Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>}
>;

/** A `Pressable` that has a role and shows that it is pressed. */
export default function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
