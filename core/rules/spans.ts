export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open interval in epoch milliseconds: spans that only touch do not overlap. */
export type Span = {start: number; end: number};

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function createSpan(start: string, minutes: number): Span {
  const startMs = Date.parse(start);
  return {start: startMs, end: startMs + minutes * MINUTE_MS};
}

export function parseSpan(start: string, end: string): Span {
  return {start: Date.parse(start), end: Date.parse(end)};
}

export function hasOverlap(first: Span, second: Span): boolean {
  return Math.max(first.start, second.start) < Math.min(first.end, second.end);
}

/** Returns the union of `spans` as sorted, disjoint, non-empty spans. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const sortedSpans = spans
    .filter(({start, end}) => start < end)
    .sort((first, second) => first.start - second.start);
  const mergedSpans: Span[] = [];
  for (const {start, end} of sortedSpans) {
    const previous = mergedSpans.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedSpans.push({start, end});
    }
  }
  return mergedSpans;
}

export function intersectSpans(
  firstSpans: readonly Span[],
  secondSpans: readonly Span[],
): Span[] {
  return mergeSpans(
    firstSpans.flatMap(first =>
      secondSpans.map(second => ({
        start: Math.max(first.start, second.start),
        end: Math.min(first.end, second.end),
      })),
    ),
  );
}

export function getBoundingSpan(spans: readonly Span[]): Span {
  return {
    start: Math.min(...spans.map(({start}) => start)),
    end: Math.max(...spans.map(({end}) => end)),
  };
}

/** Returns the total length of disjoint `spans`, rounded up to whole minutes. */
export function sumMinutes(spans: readonly Span[]): number {
  return Math.ceil(
    spans.reduce((totalMs, {start, end}) => totalMs + end - start, 0) /
      MINUTE_MS,
  );
}

/** Returns the parts of `spans` that no span of `removedSpans` covers. */
export function subtractSpans(
  spans: readonly Span[],
  removedSpans: readonly Span[],
): Span[] {
  const gaps: Span[] = [];
  let gapStart = -Infinity;
  for (const {start, end} of mergeSpans(removedSpans)) {
    gaps.push({start: gapStart, end: start});
    gapStart = end;
  }
  return intersectSpans(spans, [...gaps, {start: gapStart, end: Infinity}]);
}

/** Returns the times at which `minCount` or more of `spans` are open. */
export function findConcurrentSpans(
  spans: readonly Span[],
  minCount: number,
): Span[] {
  return spans.flatMap(({start}) => {
    const descendingEnds = spans
      .filter(span => span.start <= start && start < span.end)
      .map(({end}) => end)
      .sort((first, second) => second - first);
    const end = descendingEnds[minCount - 1];
    return end === undefined ? [] : [{start, end}];
  });
}
