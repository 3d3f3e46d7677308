import type {CaseRecord} from '@core/api/schemas/cases';
import {LIMITS} from '@core/limits';
import {isUpcoming} from '@core/rules/caseStates';
import {SLOT_STEP_MIN} from '@core/rules/scheduling/fixes';
import {MINUTE_MS, toInstant} from '@core/rules/spans';
import type {GridBlock, GridColumn} from './gridColumns';
import {
  clampValue,
  getFrame,
  POINTS_PER_MIN,
  type GridGeometry,
  type Point,
} from './gridGeometry';

const RESIZE_ZONE_HEIGHT = 20;

export type DragOrigin = {
  block: GridBlock;
  columnIndex: number;
  point: Point;
  mode: 'move' | 'resize';
};

function snapMinutes(minutes: number): number {
  return Math.round(minutes / SLOT_STEP_MIN) * SLOT_STEP_MIN;
}

/** Returns what a drag from `point` takes hold of. Only a case that is not yet in the room can be dragged. */
export function findDragOrigin(
  point: Point,
  columns: readonly GridColumn[],
  geometry: GridGeometry,
): DragOrigin | undefined {
  const columnIndex = Math.floor(point.x / geometry.columnWidth);
  const x = point.x - columnIndex * geometry.columnWidth;
  for (const block of columns[columnIndex]?.blocks ?? []) {
    const {left, top, width, height} = getFrame(geometry, block.span, block);
    if (
      isUpcoming(block.record) &&
      x >= left &&
      x <= left + width &&
      point.y >= top &&
      point.y <= top + height
    ) {
      return {
        block,
        columnIndex,
        point,
        mode:
          top + height - point.y < Math.min(RESIZE_ZONE_HEIGHT, height / 3)
            ? 'resize'
            : 'move',
      };
    }
  }
  return undefined;
}

/** Returns the plan that a drop at `point` would save. A drag that goes nowhere returns the plan unchanged. */
export function getDraggedPlan(
  {block, columnIndex, point: startPoint, mode}: DragOrigin,
  point: Point,
  columns: readonly GridColumn[],
  geometry: GridGeometry,
): CaseRecord {
  const {record, span} = block;
  const offsetMin = (point.y - startPoint.y) / POINTS_PER_MIN;
  const column =
    columns[
      mode === 'move'
        ? clampValue(
            Math.floor(point.x / geometry.columnWidth),
            0,
            columns.length - 1,
          )
        : columnIndex
    ];
  if (
    !column ||
    (snapMinutes(offsetMin) === 0 && column.id === record.roomId)
  ) {
    return record;
  }
  if (mode === 'resize') {
    return {
      ...record,
      plannedMin: clampValue(
        snapMinutes(record.plannedMin + offsetMin),
        LIMITS.minCaseMin,
        LIMITS.maxCaseMin,
      ),
    };
  }
  const start = clampValue(
    snapMinutes(span.start / MINUTE_MS + offsetMin) * MINUTE_MS,
    Math.min(span.start, geometry.day.start),
    geometry.day.end - SLOT_STEP_MIN * MINUTE_MS,
  );
  return {
    ...record,
    plannedStart: toInstant(start),
    roomId: column.id,
    roomName: column.title,
  };
}
