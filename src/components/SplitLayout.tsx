import useIsWide from '@hooks/useIsWide';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Column from './Column';

type Props = Readonly<{primary: ReactNode; secondary: ReactNode}>;

/** Two columns on a wide screen, and one on a phone. */
export default function SplitLayout({primary, secondary}: Props): ReactElement {
  const isWide = useIsWide();
  return (
    <Column gap="md" style={isWide && styles.columns}>
      <Column gap="md" grow={isWide}>
        {primary}
      </Column>
      <Column gap="md" grow={isWide}>
        {secondary}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row'}});
