import {getInitials} from '@core/rules/personNames';
import {useAppTheme, type Tone} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

type Props = Readonly<{name: string; tone?: Tone}>;

const SIZE = 36;

export default function InitialsAvatar({
  name,
  tone = 'brand',
}: Props): ReactElement {
  const {tones} = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, {backgroundColor: tones[tone].fill}]}>
      <AppText variant="labelSmall" tone={tone} allowFontScaling={false}>
        {getInitials(name).join('')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
