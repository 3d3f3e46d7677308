import AppText from '@components/AppText';
import StatusChip from '@components/StatusChip';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {HOUR_MS} from '@core/rules/spans';
import {FLOATING_BUTTON_CLEARANCE, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {GridColumn} from '../../Helpers/gridColumns';
import {getOffsetY, GRID_TOP_PADDING} from '../../Helpers/gridGeometry';
import useGridScroll from '../../Hooks/useGridScroll';
import GridCanvas, {type GridEditing} from './GridCanvas';
import NowLine from './NowLine';
import TimeAxis, {TIME_AXIS_WIDTH} from './TimeAxis';

type Props = Readonly<{
  day: DaySchedule;
  columns: readonly GridColumn[];
  size: {width: number; height: number};
  editing?: GridEditing;
}>;

const MIN_COLUMN_WIDTH = 160;
const MIN_VISIBLE_COLUMNS = 2;
/** How much of the next column shows, as a sign that the grid scrolls sideways. */
const PEEK_WIDTH = 14;
const OVERSCAN_COLUMNS = 2;
const HEADER_HEIGHT = 68;
const DEFAULT_FIRST_HOUR = 7;

/** Opens on the present for today, and on the first case for any other day. */
function getInitialTime({span, now, cases}: DaySchedule): number {
  const firstStart = Math.min(
    ...cases
      .map(({expectedStart}) => Date.parse(expectedStart))
      .filter(start => start >= span.start),
  );
  const lastEnd = Math.max(
    ...cases.map(({expectedEnd}) => Date.parse(expectedEnd)),
  );
  if (now > firstStart && now < lastEnd) {
    return now - 2 * HOUR_MS;
  }
  return (
    (Number.isFinite(firstStart)
      ? firstStart
      : span.start + DEFAULT_FIRST_HOUR * HOUR_MS) -
    HOUR_MS / 2
  );
}

/** Columns by time. The hours and column titles stay in place, and only the columns in view are rendered. */
export default function TimeGrid({
  day,
  columns,
  size,
  editing,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const viewportWidth = size.width - TIME_AXIS_WIDTH;
  const scroll = useGridScroll({
    width: viewportWidth,
    height: size.height - HEADER_HEIGHT,
  });
  const {offsetX} = scroll;
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -offsetX.get()}],
  }));
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const hasScrolledToStart = useRef(false);

  const fittingCount = Math.max(
    MIN_VISIBLE_COLUMNS,
    Math.floor(viewportWidth / MIN_COLUMN_WIDTH),
  );
  const columnWidth =
    columns.length > fittingCount
      ? (viewportWidth - PEEK_WIDTH) / fittingCount
      : viewportWidth / columns.length;
  const geometry = useMemo(
    () => ({day: day.span, columnWidth}),
    [day.span, columnWidth],
  );
  const visibleIndexes = [...columns.keys()].slice(
    Math.max(0, firstVisibleIndex - OVERSCAN_COLUMNS),
    firstVisibleIndex + fittingCount + OVERSCAN_COLUMNS + 1,
  );

  function scrollToStart(): void {
    if (!hasScrolledToStart.current) {
      hasScrolledToStart.current = true;
      scroll.verticalRef.current?.scrollTo({
        y: getOffsetY(geometry, getInitialTime(day)) - GRID_TOP_PADDING,
        animated: false,
      });
    }
  }

  return (
    <>
      <View style={[styles.header, {borderColor: colors.outlineVariant}]}>
        <Animated.View style={headerStyle}>
          {visibleIndexes.map(index => {
            const column = columns[index];
            return (
              column && (
                <View
                  key={column.id}
                  style={[
                    styles.columnHeader,
                    {left: index * columnWidth, width: columnWidth},
                  ]}>
                  <AppText
                    role="heading"
                    variant="titleMedium"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}>
                    {column.title}
                  </AppText>
                  <StatusChip {...column.status} isSingleLine />
                </View>
              )
            );
          })}
        </Animated.View>
      </View>
      <Animated.ScrollView
        ref={scroll.verticalRef}
        tabIndex={0}
        onContentSizeChange={scrollToStart}>
        <View
          style={{
            height:
              getOffsetY(geometry, day.span.end) + FLOATING_BUTTON_CLEARANCE,
          }}>
          <TimeAxis geometry={geometry} now={day.now} />
          <Animated.ScrollView
            ref={scroll.horizontalRef}
            horizontal
            tabIndex={0}
            bounces={false}
            scrollEventThrottle={16}
            onScroll={({nativeEvent}) =>
              setFirstVisibleIndex(
                Math.floor(nativeEvent.contentOffset.x / columnWidth),
              )
            }
            style={styles.columns}>
            <GridCanvas
              day={day}
              columns={columns}
              visibleIndexes={visibleIndexes}
              geometry={geometry}
              scroll={scroll}
              editing={editing}
            />
          </Animated.ScrollView>
          <NowLine geometry={geometry} now={day.now} />
        </View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    marginLeft: TIME_AXIS_WIDTH,
    borderBottomWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  columnHeader: {
    position: 'absolute',
    top: spacing.md,
    gap: 2,
    alignItems: 'flex-start',
    paddingHorizontal: spacing.xs,
  },
  columns: {marginLeft: TIME_AXIS_WIDTH},
});
