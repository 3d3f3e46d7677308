import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

type Props = Readonly<
  ViewProps & {
    gap?: keyof typeof spacing;
    wrap?: boolean;
    align?: 'center' | 'flex-start';
    spread?: boolean;
  }
>;

export default function Row({
  gap = 'sm',
  wrap,
  align = 'center',
  spread,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        {gap: spacing[gap], alignItems: align},
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
