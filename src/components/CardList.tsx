import {
  FLOATING_BUTTON_CLEARANCE,
  layout,
  radius,
  spacing,
} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Column from './Column';

type Props<Item> = Readonly<{
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  emptyState?: ReactElement;
}>;

/** A virtualized list whose rows form one card. */
export default function CardList<Item extends {id: string | number}>({
  items,
  renderItem,
  header,
  emptyState,
}: Props<Item>): ReactElement {
  const {colors} = useAppTheme();
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={({id}) => String(id)}
      initialNumToRender={15}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, styles.content]}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.row,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}>
          {renderItem(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  header: {marginBottom: spacing.md},
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  firstRow: {
    borderTopWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastRow: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
