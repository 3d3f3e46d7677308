import type {CaseRecord} from '@core/api/schemas/cases';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {hasMoved, type PlanChange} from '@core/rules/scheduling/planChanges';
import {createSpan, toInstant} from '@core/rules/spans';
import useStableCallback from '@hooks/useStableCallback';
import {useEffect, useRef, useState} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import type {GridDraft} from '../Components/Board/DraftBlock';
import findNewConflicts from '../Helpers/findNewConflicts';
import type {GridColumn} from '../Helpers/gridColumns';
import {
  findDragOrigin,
  getDraggedPlan,
  type DragOrigin,
} from '../Helpers/gridDrag';
import type {GridGeometry, Point} from '../Helpers/gridGeometry';
import type {GridScroll} from './useGridScroll';

/** A finger must rest first, so that swiping across a case still scrolls. A pointer drags at once. */
export const LONG_PRESS_MS = 250;
const EDGE_SCROLL_INTERVAL_MS = 16;

type Options = {
  day: DaySchedule;
  columns: readonly GridColumn[];
  geometry: GridGeometry;
  scroll: GridScroll;
  hasPointer: boolean;
  onDrop: ((change: PlanChange) => void) | undefined;
};

type CaseDrag = {
  gesture: PanGesture;
  dragged: GridDraft | undefined;
  /** Returns where the current touch began, or undefined if it turned into a drag. */
  getTapPoint(): Point | undefined;
};

/** One gesture for the whole grid, which finds its case by position. Each block having its own would slow scrolling. */
export default function useCaseDrag({
  day,
  columns,
  geometry,
  scroll,
  hasPointer,
  onDrop,
}: Options): CaseDrag {
  const touch = useRef<{
    startPoint: Point;
    viewportPoint?: Point;
    origin?: DragOrigin;
    draft?: CaseRecord;
  }>({startPoint: {x: 0, y: 0}});
  const [dragged, setDragged] = useState<GridDraft>();

  function moveTo(point: Point): void {
    const {origin, draft: previousDraft} = touch.current;
    if (!origin) {
      return;
    }
    const saved = origin.block.record;
    const draft = getDraggedPlan(origin, point, columns, geometry);
    // Renders once per five-minute step, not once per frame.
    if (!previousDraft || hasMoved(previousDraft, draft)) {
      touch.current.draft = draft;
      const shownStart =
        draft.plannedStart === saved.plannedStart &&
        draft.roomId === saved.roomId
          ? toInstant(origin.block.span.start)
          : draft.plannedStart;
      setDragged({
        draft,
        conflicts: findNewConflicts({saved, draft}, day),
        span: createSpan(shownStart, draft.plannedMin),
      });
    }
  }

  const followEdge = useStableCallback(() => {
    const {viewportPoint} = touch.current;
    if (viewportPoint) {
      const offset = scroll.getOffset();
      moveTo({x: viewportPoint.x + offset.x, y: viewportPoint.y + offset.y});
      scroll.scrollAtEdge(viewportPoint);
    }
  });

  const isDragging = dragged !== undefined;
  useEffect(() => {
    const timer = isDragging
      ? setInterval(followEdge, EDGE_SCROLL_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isDragging, followEdge]);

  const onBegin = useStableCallback(({x, y}: Point) => {
    touch.current = {startPoint: {x, y}};
  });
  const onActivate = useStableCallback((point: Point) => {
    touch.current.origin = findDragOrigin(
      touch.current.startPoint,
      columns,
      geometry,
    );
    moveTo(point);
  });
  const onUpdate = useStableCallback((point: Point) => {
    const offset = scroll.getOffset();
    touch.current.viewportPoint = {
      x: point.x - offset.x,
      y: point.y - offset.y,
    };
    moveTo(point);
  });
  const onDeactivate = useStableCallback(({canceled}: {canceled: boolean}) => {
    const {origin, draft} = touch.current;
    touch.current.viewportPoint = undefined;
    setDragged(undefined);
    if (!canceled && origin && draft && hasMoved(origin.block.record, draft)) {
      onDrop?.({saved: origin.block.record, draft});
    }
  });

  const gesture = usePanGesture({
    enabled: onDrop !== undefined,
    disableReanimated: true,
    activateAfterLongPress: hasPointer ? 0 : LONG_PRESS_MS,
    onBegin,
    onActivate,
    onUpdate,
    onDeactivate,
  });
  return {
    gesture,
    dragged,
    getTapPoint: () =>
      touch.current.origin ? undefined : touch.current.startPoint,
  };
}
