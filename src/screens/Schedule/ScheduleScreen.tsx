import QueryView from '@components/QueryView';
import Row from '@components/Row';
import Screen from '@components/Screen';
import SegmentedControl, {type Option} from '@components/SegmentedControl';
import {findDayIssues} from '@core/rules/scheduling/dayIssues';
import formatDate from '@helpers/formatDate';
import useIsWide from '@hooks/useIsWide';
import translate from '@locales/translate';
import AttentionButton from '@modules/SchedulingModule/Components/Board/AttentionButton';
import type {GridDraft} from '@modules/SchedulingModule/Components/Board/DraftBlock';
import ScheduleBoard, {
  type BoardView,
} from '@modules/SchedulingModule/Components/Board/ScheduleBoard';
import BookingSheet, {
  type BookingTarget,
} from '@modules/SchedulingModule/Components/Booking/BookingSheet';
import DateButton from '@modules/SchedulingModule/Components/DateButton';
import DayStepper from '@modules/SchedulingModule/Components/DayStepper';
import useDayScheduleQuery from '@modules/SchedulingModule/Hooks/useDayScheduleQuery';
import useSelectedDate from '@modules/SchedulingModule/Hooks/useSelectedDate';
import ScheduleTools from '@modules/StaffingModule/Components/ScheduleTools';
import {spacing} from '@styles/layout';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

const VIEW_OPTIONS: Option<BoardView>[] = [
  {value: 'rooms', label: translate('facility.rooms')},
  {value: 'people', label: translate('board.people')},
];

export default function ScheduleScreen(): ReactElement {
  const isWide = useIsWide();
  const [date, setDate] = useSelectedDate();
  const [view, setView] = useState<BoardView>('rooms');
  const [bookingTarget, setBookingTarget] = useState<BookingTarget>();
  const [formDraft, setFormDraft] = useState<GridDraft>();
  const query = useDayScheduleQuery(date);
  const issues = useMemo(
    () => (query.data ? findDayIssues(query.data) : []),
    [query.data],
  );
  return (
    <Screen
      title={translate('navigation.schedule')}
      subtitle={isWide ? undefined : formatDate(date)}
      actions={
        <>
          {!isWide && <DateButton date={date} onChange={setDate} />}
          <ScheduleTools date={date} />
        </>
      }
      addAction={{
        label: translate('booking.schedule'),
        onPress: () => setBookingTarget({date}),
      }}
      toolbar={
        <Row gap="md" wrap>
          {isWide && <DayStepper date={date} onChange={setDate} />}
          <View style={styles.viewControl}>
            <SegmentedControl
              label={translate('common.view')}
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          </View>
          {query.data && <AttentionButton day={query.data} issues={issues} />}
        </Row>
      }>
      <View style={styles.content}>
        <QueryView query={query}>
          {day => (
            <ScheduleBoard
              key={`${date} ${view}`}
              day={day}
              issues={issues}
              view={view}
              formDraft={formDraft}
              onPressSlot={setBookingTarget}
            />
          )}
        </QueryView>
        {bookingTarget && (
          <BookingSheet
            target={bookingTarget}
            isDocked
            onDraftChange={setFormDraft}
            onClose={() => setBookingTarget(undefined)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: {flexGrow: 1},
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
