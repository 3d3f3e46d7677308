import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import PickerSheet from '@components/PickerSheet';
import type {BadRow, ImportPreview} from '@core/api/schemas/imports';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

type Props = Readonly<{preview: ImportPreview}>;

const MAX_INLINE_BAD_ROWS = 3;

function describeBadRow(badRow: BadRow): string {
  return translate('staffing.import.badRow', badRow);
}

export default function ImportSummary({preview}: Props): ReactElement | null {
  const badRowSheet = useDisclosure();
  const {changes, badRows, unchangedCount, missingFields, ambiguousDate} =
    preview;
  if (missingFields.length > 0 || ambiguousDate) {
    return null;
  }
  const movedCount = changes.filter(({movedFrom}) => movedFrom).length;
  return (
    <>
      <Callout
        tone="brand"
        title={translate('staffing.import.counts', {
          newCount: changes.length - movedCount,
          movedCount,
          unchangedCount,
        })}
        message={translate('staffing.import.consentHint')}
      />
      {badRows.length > 0 && (
        <Callout
          tone="warning"
          title={translate('staffing.import.badRowCount', {
            count: badRows.length,
          })}
          message={badRows
            .slice(0, MAX_INLINE_BAD_ROWS)
            .map(describeBadRow)
            .join('\n')}>
          {badRows.length > MAX_INLINE_BAD_ROWS && (
            <ActionButton
              variant="outlined"
              label={translate('staffing.import.showBadRows')}
              onPress={badRowSheet.open}
            />
          )}
        </Callout>
      )}
      {badRowSheet.isOpen && (
        <PickerSheet
          title={translate('staffing.import.badRowCount', {
            count: badRows.length,
          })}
          items={badRows}
          renderItem={badRow => (
            <AppText style={styles.badRow}>{describeBadRow(badRow)}</AppText>
          )}
          onClose={badRowSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({badRow: {paddingVertical: spacing.xs}});
