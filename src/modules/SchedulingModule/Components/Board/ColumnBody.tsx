import AppText from '@components/AppText';
import Touchable from '@components/Touchable';
import {isUpcoming} from '@core/rules/caseStates';
import {hasOverlap, sumMinutes} from '@core/rules/spans';
import joinDetails from '@helpers/joinDetails';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GridColumn} from '../../Helpers/gridColumns';
import {getFrame, type GridGeometry} from '../../Helpers/gridGeometry';
import BlockBody from './BlockBody';

type Props = Readonly<{
  column: GridColumn;
  index: number;
  geometry: GridGeometry;
  isEditable: boolean;
  onOpenCase(caseId: string): void;
  onHoverChange(isHovering: boolean): void;
}>;

const MIN_LABELLED_BAND_MIN = 15;

function ColumnBody({
  column,
  index,
  geometry,
  isEditable,
  onOpenCase,
  onHoverChange,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {formatSpan} = useFacilityTime();
  return (
    <View
      style={[
        styles.column,
        {
          left: index * geometry.columnWidth,
          width: geometry.columnWidth,
          borderColor: colors.outlineVariant,
        },
      ]}>
      {column.bands
        .filter(
          ({span}) =>
            sumMinutes([span]) >= MIN_LABELLED_BAND_MIN &&
            hasOverlap(span, geometry.day),
        )
        .map(({span, label, isOutlined}) => (
          <View
            key={span.start}
            style={[
              styles.band,
              getFrame(geometry, span),
              span.start <= geometry.day.start && styles.leadingBand,
              isOutlined
                ? [
                    styles.outlinedBand,
                    {
                      backgroundColor: colors.surface,
                      borderColor: colors.outlineVariant,
                    },
                  ]
                : {backgroundColor: colors.background},
            ]}>
            <AppText
              variant="bodySmall"
              tone="muted"
              maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </View>
        ))}
      {column.blocks.map((block, blockIndex) => {
        const {record, span, detail, notes} = block;
        const frame = getFrame(geometry, span, block);
        return (
          <Touchable
            key={`${record.id} ${blockIndex}`}
            aria-label={joinDetails(
              record.procedureName,
              column.title,
              formatSpan(span),
              detail,
              ...notes,
            )}
            onPress={() => onOpenCase(record.id)}
            onHoverIn={() => onHoverChange(true)}
            style={[styles.block, frame]}>
            <BlockBody
              content={block}
              height={frame.height}
              hasGrip={isEditable && isUpcoming(record)}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

export default memo(ColumnBody);

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'box-none',
  },
  band: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  outlinedBand: {borderWidth: 1, borderStyle: 'dashed'},
  leadingBand: {justifyContent: 'flex-end'},
  block: {position: 'absolute'},
});
