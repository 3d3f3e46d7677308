import {matchesSearch} from '@core/rules/searchText';
import {useState, type ReactElement} from 'react';
import AppIcon from '../AppIcon';
import Callout from '../Callout';
import ListRow from '../ListRow';
import PickerSheet from '../PickerSheet';
import type {Option} from '../SegmentedControl';
import PickerButton from './PickerButton';

type Props<Value> = Readonly<{
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
  disabled?: boolean;
  /** Says how to get options when there are none. */
  emptyMessage?: string;
}>;

const MIN_OPTIONS_FOR_SEARCH = 9;

export default function Select<Value>({
  options,
  value,
  onChange,
  emptyMessage,
  ...buttonProps
}: Props<Value>): ReactElement {
  const [search, setSearch] = useState<string>();
  const closePicker = (): void => setSearch(undefined);
  return (
    <>
      <PickerButton
        {...buttonProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setSearch('')}
      />
      {search !== undefined && (
        <PickerSheet
          title={buttonProps.label}
          items={options.filter(({label, description = ''}) =>
            matchesSearch(`${label} ${description}`, search),
          )}
          onSearch={
            options.length >= MIN_OPTIONS_FOR_SEARCH ? setSearch : undefined
          }
          emptyState={
            options.length === 0 ? (
              <Callout tone="neutral" message={emptyMessage} />
            ) : undefined
          }
          onClose={closePicker}
          renderItem={option => (
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={
                option.value === value && <AppIcon name="check" tone="brand" />
              }
              onPress={() => {
                closePicker();
                onChange(option.value);
              }}
            />
          )}
        />
      )}
    </>
  );
}
