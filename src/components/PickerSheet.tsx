import translate from '@locales/translate';
import {spacing} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import AppText from './AppText';
import Column from './Column';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

type Props<Item> = Readonly<{
  title: string;
  subtitle?: string;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Shows a search box. The caller filters `items`. */
  onSearch?(search: string): void;
  header?: ReactNode;
  emptyState?: ReactElement;
  onClose(): void;
}>;

export default function PickerSheet<Item>({
  items,
  renderItem,
  onSearch,
  header,
  emptyState,
  ...sheetProps
}: Props<Item>): ReactElement {
  return (
    <Sheet {...sheetProps} hasOwnScroll>
      <Column gap="sm" style={styles.header}>
        {onSearch && (
          <SearchBox label={translate('common.search')} onChange={onSearch} />
        )}
        {header}
      </Column>
      <FlatList
        data={items}
        renderItem={({item}) => renderItem(item)}
        keyExtractor={(_item, index) => String(index)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={onSearch && styles.searchResults}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          emptyState ?? (
            <AppText tone="muted" style={styles.emptyText}>
              {translate('common.noMatches')}
            </AppText>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  // A fixed height keeps the sheet from jumping as the results change.
  searchResults: {height: 420},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  emptyText: {paddingVertical: spacing.lg},
});
