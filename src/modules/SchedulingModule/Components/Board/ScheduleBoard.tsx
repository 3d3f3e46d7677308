import ActionButton from '@components/ActionButton';
import Column from '@components/Column';
import EmptyState from '@components/EmptyState';
import SearchBox from '@components/SearchBox';
import {pick} from '@core/collections';
import type {CaseIssues} from '@core/rules/scheduling/dayIssues';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import type {PlanChange} from '@core/rules/scheduling/planChanges';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import {matchesSearch} from '@core/rules/searchText';
import {toWallTime} from '@core/rules/zonedTime';
import joinDetails from '@helpers/joinDetails';
import useLayoutSize from '@hooks/useLayoutSize';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useNavigation} from '@react-navigation/native';
import {radius} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import findNewConflicts from '../../Helpers/findNewConflicts';
import {buildPeopleColumns, buildRoomColumns} from '../../Helpers/gridColumns';
import useSavePlan from '../../Hooks/useSavePlan';
import type {BookingTarget} from '../Booking/BookingSheet';
import ConflictSheet from '../Conflicts/ConflictSheet';
import type {GridDraft} from './DraftBlock';
import type {GridEditing} from './GridCanvas';
import TimeGrid from './TimeGrid';

export type BoardView = 'rooms' | 'people';

type Props = Readonly<{
  day: DaySchedule;
  issues: readonly CaseIssues[];
  view: BoardView;
  /** The plan in the booking form beside the board. */
  formDraft: GridDraft | undefined;
  onPressSlot(target: BookingTarget): void;
}>;

export default function ScheduleBoard({
  day,
  issues,
  view,
  formDraft,
  onPressSlot,
}: Props): ReactElement {
  const navigation = useNavigation();
  const time = useFacilityTime();
  const {colors} = useAppTheme();
  const {showMessage, showError} = useSnackbar();
  const [size, onLayout] = useLayoutSize();
  const [search, setSearch] = useState('');
  const [droppedChange, setDroppedChange] = useState<PlanChange>();
  const allColumns = useMemo(
    () =>
      (view === 'rooms' ? buildRoomColumns : buildPeopleColumns)(
        day,
        issues,
        time,
      ),
    [view, day, issues, time],
  );
  const columns = search
    ? allColumns.filter(({title, status}) =>
        matchesSearch(`${title} ${status.label}`, search),
      )
    : allColumns;

  const saver = useSavePlan((moved, {saved = moved}) => {
    const undoChange = {
      saved: moved,
      draft: {
        ...moved,
        ...pick(saved, [
          'roomId',
          'roomName',
          'plannedStart',
          'plannedMin',
          'assignments',
        ]),
      },
    };
    showMessage(
      joinDetails(
        moved.procedureName,
        moved.roomName,
        time.formatSpan(getPlannedSpan(moved)),
      ),
      {label: translate('common.undo'), onPress: () => dropCase(undoChange)},
    );
  });

  function dropCase(change: PlanChange): void {
    setDroppedChange(change);
    void saver
      .savePlan(change)
      .catch(showError)
      .finally(() => setDroppedChange(undefined));
  }

  if (allColumns.length === 0) {
    return view === 'rooms' ? (
      <EmptyState
        icon="door"
        title={translate('board.noRooms')}
        message={translate('facility.noRooms')}>
        <ActionButton
          label={translate('facility.onboarding.rooms')}
          onPress={() => navigation.navigate('Facility')}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="account-group-outline"
        title={translate('board.noPeople')}
        message={translate('board.noPeopleHint')}
      />
    );
  }

  const editing: GridEditing = {
    onDrop: dropCase,
    onPressSlot: (roomId, start) =>
      onPressSlot({roomId, ...toWallTime(start, day.timezone)}),
    pendingDraft:
      saver.refusal ??
      (droppedChange && {
        draft: droppedChange.draft,
        conflicts: findNewConflicts(droppedChange, day),
      }) ??
      formDraft,
  };
  return (
    <Column gap="sm" grow>
      {view === 'people' && (
        <SearchBox label={translate('roster.search')} onChange={setSearch} />
      )}
      <View
        onLayout={onLayout}
        style={[styles.card, {backgroundColor: colors.surface}]}>
        {columns.length === 0 && (
          <EmptyState
            icon="account-search-outline"
            title={translate('roster.noMatches')}
            message={translate('board.noPeopleHint')}
          />
        )}
        {size && columns.length > 0 && (
          <TimeGrid
            key={search}
            day={day}
            columns={columns}
            size={size}
            editing={view === 'rooms' ? editing : undefined}
          />
        )}
      </View>
      {saver.refusal && <ConflictSheet refusal={saver.refusal} saver={saver} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, borderRadius: radius.lg, overflow: 'hidden'},
});
