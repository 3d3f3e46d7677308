import {spacing} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Row from './Row';

type Props = Readonly<{title: string; action?: ReactNode}>;

export default function SectionHeading({title, action}: Props): ReactElement {
  return (
    <Row spread>
      <AppText role="heading" variant="titleMedium">
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

// The action's touch target overhangs the heading instead of making it taller.
const styles = StyleSheet.create({action: {marginVertical: -spacing.sm}});
