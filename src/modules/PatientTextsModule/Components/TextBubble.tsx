import AppText from '@components/AppText';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = Readonly<{body: string}>;

export default function TextBubble({body}: Props): ReactElement {
  const {tones} = useAppTheme();
  return (
    <View style={[styles.bubble, {backgroundColor: tones.neutral.fill}]}>
      <AppText selectable>{body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: spacing.md,
    borderRadius: radius.md,
    borderBottomLeftRadius: spacing.xs,
  },
});
