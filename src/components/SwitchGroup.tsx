import useSnackbar from '@hooks/useSnackbar';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Option} from './SegmentedControl';
import SwitchRow from './SwitchRow';

type Props<Value> = Readonly<{
  options: readonly Option<Value>[];
  savedValues: readonly Value[];
  onSave(values: Value[]): Promise<unknown>;
}>;

/** Switches that save on change. A change shows at once, and is reverted if saving fails. */
export default function SwitchGroup<Value extends string>({
  options,
  savedValues,
  onSave,
}: Props<Value>): ReactElement {
  const {showError} = useSnackbar();
  const [pendingValues, setPendingValues] = useState<Value[]>();
  const listValues = (isOn: (value: Value) => boolean): Value[] =>
    options.map(({value}) => value).filter(isOn);
  if (
    pendingValues?.join() ===
    listValues(value => savedValues.includes(value)).join()
  ) {
    setPendingValues(undefined);
  }
  const shownValues = pendingValues ?? savedValues;

  function changeValue(changedValue: Value, isOn: boolean): void {
    const values = listValues(value =>
      value === changedValue ? isOn : shownValues.includes(value),
    );
    setPendingValues(values);
    onSave(values).catch((error: unknown) => {
      setPendingValues(undefined);
      showError(error);
    });
  }

  return (
    <View>
      {options.map(({value, label, description}) => (
        <SwitchRow
          key={value}
          title={label}
          subtitle={description}
          value={shownValues.includes(value)}
          onChange={isOn => changeValue(value, isOn)}
        />
      ))}
    </View>
  );
}
