import {MIN_TOUCH_SIZE, radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import AppIcon from './AppIcon';
import Row from './Row';

type Props = Readonly<{label: string; onChange(text: string): void}>;

/** Uncontrolled, because a value that returns through a portal arrives late and moves the cursor. */
export default function SearchBox({label, onChange}: Props): ReactElement {
  const {colors, fonts} = useAppTheme();
  return (
    <Row
      style={[
        styles.box,
        {backgroundColor: colors.surface, borderColor: colors.outline},
      ]}>
      <AppIcon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        maxLength={120}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
          },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radius.xl},
  input: {flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE},
});
