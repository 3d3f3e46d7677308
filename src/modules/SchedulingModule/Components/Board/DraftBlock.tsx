import type {CaseRecord, Conflict} from '@core/api/schemas/cases';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import {hasOverlap, type Span} from '@core/rules/spans';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import describeConflict from '../../Helpers/describeConflict';
import type {BlockContent, GridColumn} from '../../Helpers/gridColumns';
import {getFrame, type GridGeometry} from '../../Helpers/gridGeometry';
import type {PlanNames} from '../../Hooks/usePlanNames';
import BlockBody from './BlockBody';

export type GridDraft = {
  draft: CaseRecord;
  conflicts: readonly Conflict[];
  /** Defaults to the planned span. */ span?: Span;
};

type Props = GridDraft &
  Readonly<{
    columns: readonly GridColumn[];
    geometry: GridGeometry;
    names: PlanNames;
  }>;

/** A plan that is being dragged, saved or typed into the form. */
export default function DraftBlock({
  draft,
  conflicts,
  span = getPlannedSpan(draft),
  columns,
  geometry,
  names,
}: Props): ReactElement | null {
  const columnIndex = columns.findIndex(({id}) => id === draft.roomId);
  if (columnIndex < 0 || !hasOverlap(span, geometry.day)) {
    return null;
  }
  const frame = getFrame(geometry, span);
  const [firstConflict] = conflicts;
  const content: BlockContent = firstConflict
    ? {
        record: draft,
        span,
        tone: 'danger',
        icon: 'alert',
        detail: describeConflict(firstConflict, names).title,
        notes: [translate('booking.conflictCount', {count: conflicts.length})],
      }
    : {
        record: draft,
        span,
        tone: 'brand',
        icon: 'check',
        detail: draft.roomName,
        notes: [translate('booking.noConflicts')],
      };
  return (
    <View
      aria-live="polite"
      style={[
        styles.draft,
        frame,
        {left: frame.left + columnIndex * geometry.columnWidth},
      ]}>
      <BlockBody content={content} height={frame.height} isDraft />
    </View>
  );
}

const styles = StyleSheet.create({
  draft: {position: 'absolute', pointerEvents: 'none'},
});
