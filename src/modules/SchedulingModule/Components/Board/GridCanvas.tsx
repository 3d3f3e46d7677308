import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import type {PlanChange} from '@core/rules/scheduling/planChanges';
import {MINUTE_MS} from '@core/rules/spans';
import useStableCallback from '@hooks/useStableCallback';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {GridColumn} from '../../Helpers/gridColumns';
import {getTimeAt, type GridGeometry} from '../../Helpers/gridGeometry';
import useCaseDrag from '../../Hooks/useCaseDrag';
import type {GridScroll} from '../../Hooks/useGridScroll';
import usePlanNames from '../../Hooks/usePlanNames';
import ColumnBody from './ColumnBody';
import DraftBlock, {type GridDraft} from './DraftBlock';

export type GridEditing = {
  onPressSlot(roomId: string, start: number): void;
  onDrop(change: PlanChange): void;
  pendingDraft: GridDraft | undefined;
};

type Props = Readonly<{
  day: DaySchedule;
  columns: readonly GridColumn[];
  visibleIndexes: readonly number[];
  geometry: GridGeometry;
  scroll: GridScroll;
  /** Undefined makes the grid read-only. */
  editing: GridEditing | undefined;
}>;

const TAP_STEP_MS = 15 * MINUTE_MS;

export default function GridCanvas({
  day,
  columns,
  visibleIndexes,
  geometry,
  scroll,
  editing,
}: Props): ReactElement {
  const navigation = useNavigation();
  const names = usePlanNames(day.cases);
  const [hasPointer, setHasPointer] = useState(false);
  const {gesture, dragged, getTapPoint} = useCaseDrag({
    day,
    columns,
    geometry,
    scroll,
    hasPointer,
    onDrop: editing?.onDrop,
  });
  const shownDraft = dragged ?? editing?.pendingDraft;

  const openCase = useStableCallback((caseId: string) => {
    if (getTapPoint()) {
      navigation.navigate('CaseDetail', {caseId});
    }
  });

  function pressSlot(): void {
    const point = getTapPoint();
    const column = point && columns[Math.floor(point.x / geometry.columnWidth)];
    if (column) {
      editing?.onPressSlot(
        column.id,
        Math.max(
          day.span.start,
          Math.floor(getTimeAt(geometry, point.y) / TAP_STEP_MS) * TAP_STEP_MS,
        ),
      );
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        onTouchStart={() => setHasPointer(false)}
        style={{width: columns.length * geometry.columnWidth}}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!editing}
          onPress={pressSlot}
          style={StyleSheet.absoluteFill}
        />
        {visibleIndexes.map(index => {
          const column = columns[index];
          return (
            column && (
              <ColumnBody
                key={column.id}
                column={column}
                index={index}
                geometry={geometry}
                isEditable={editing !== undefined}
                onOpenCase={openCase}
                onHoverChange={setHasPointer}
              />
            )
          );
        })}
        {shownDraft && (
          <DraftBlock
            {...shownDraft}
            columns={columns}
            geometry={geometry}
            names={names}
          />
        )}
      </View>
    </GestureDetector>
  );
}
