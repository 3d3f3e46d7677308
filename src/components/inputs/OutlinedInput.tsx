import {radius} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import FieldMessage from './FieldMessage';

export type OutlinedInputProps = Readonly<
  Omit<ComponentProps<typeof TextInput>, 'error' | 'label'> & {
    label: string;
    hint?: string;
  }
>;

type Props = OutlinedInputProps & Readonly<{error: string | undefined}>;

export default function OutlinedInput({
  label,
  error,
  hint,
  ...inputProps
}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View>
      <TextInput
        {...inputProps}
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={{backgroundColor: colors.surface}}
        contentStyle={inputProps.multiline && styles.multiline}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: radius.sm},
  multiline: {minHeight: 112},
});
