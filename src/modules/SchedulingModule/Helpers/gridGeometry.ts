import {sortBy} from '@core/collections';
import {MINUTE_MS, type Span} from '@core/rules/spans';

export const POINTS_PER_MIN = 1.4;
/** Leaves room for the first hour's label. */
export const GRID_TOP_PADDING = 12;
const MIN_BLOCK_HEIGHT = 22;
const BLOCK_GAP = 3;

export type GridGeometry = {day: Span; columnWidth: number};
export type Point = {x: number; y: number};
type Frame = {left: number; top: number; width: number; height: number};
export type Lane = {laneIndex: number; laneCount: number};

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getOffsetY({day}: GridGeometry, epochMs: number): number {
  return (
    GRID_TOP_PADDING +
    ((clampValue(epochMs, day.start, day.end) - day.start) / MINUTE_MS) *
      POINTS_PER_MIN
  );
}

export function getTimeAt({day}: GridGeometry, offsetY: number): number {
  return (
    day.start + ((offsetY - GRID_TOP_PADDING) / POINTS_PER_MIN) * MINUTE_MS
  );
}

/** Returns where `span` is drawn within its column. */
export function getFrame(
  geometry: GridGeometry,
  span: Span,
  {laneIndex, laneCount}: Lane = {laneIndex: 0, laneCount: 1},
): Frame {
  const laneWidth = (geometry.columnWidth - BLOCK_GAP) / laneCount;
  const top = getOffsetY(geometry, span.start);
  return {
    left: BLOCK_GAP + laneIndex * laneWidth,
    width: laneWidth - BLOCK_GAP,
    top,
    height: Math.max(
      MIN_BLOCK_HEIGHT,
      getOffsetY(geometry, span.end) - top - 1,
    ),
  };
}

/** Places overlapping items side by side. Items that overlap directly or through others share a lane count. */
export function assignLanes<Item extends {span: Span}>(
  items: readonly Item[],
): (Item & Lane)[] {
  const minDurationMs = (MIN_BLOCK_HEIGHT / POINTS_PER_MIN) * MINUTE_MS;
  const placements: {item: Item; laneIndex: number; laneEnds: number[]}[] = [];
  let laneEnds: number[] = [];
  for (const item of sortBy(items, ({span}) => span.start)) {
    const {start, end} = item.span;
    if (laneEnds.every(laneEnd => laneEnd <= start)) {
      laneEnds = [];
    }
    const freeIndex = laneEnds.findIndex(laneEnd => laneEnd <= start);
    const laneIndex = freeIndex < 0 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = Math.max(end, start + minDurationMs);
    placements.push({item, laneIndex, laneEnds});
  }
  return placements.map(placement => ({
    ...placement.item,
    laneIndex: placement.laneIndex,
    laneCount: placement.laneEnds.length,
  }));
}
