import EmptyState from '@components/EmptyState';
import QueryView from '@components/QueryView';
import type {CaseSummary} from '@core/api/schemas/cases';
import {groupBy} from '@core/collections';
import {isUpcoming} from '@core/rules/caseStates';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import translate from '@locales/translate';
import RoomSelect from '@modules/FacilityModule/Components/RoomSelect';
import useDayScheduleQuery from '@modules/SchedulingModule/Hooks/useDayScheduleQuery';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

export type RoomListProps = Readonly<{
  day: DaySchedule;
  cases: readonly [CaseSummary, ...CaseSummary[]];
  roomSelect: ReactNode;
}>;

type Props = Readonly<{date: string; Tool: ComponentType<RoomListProps>}>;

/** Lets the admin choose a room, and gives `Tool` that room's cases that have not started. */
export default function RoomListTool({date, Tool}: Props): ReactElement {
  const query = useDayScheduleQuery(date);
  const [selectedId, setSelectedId] = useState('');
  return (
    <QueryView query={query}>
      {day => {
        const casesByRoom = groupBy(
          day.cases.filter(isUpcoming),
          summary => summary.roomId,
        );
        const rooms = day.rooms.filter(({id}) => casesByRoom.has(id));
        const cases =
          casesByRoom.get(selectedId) ?? casesByRoom.get(rooms[0]?.id ?? '');
        if (!cases) {
          return (
            <EmptyState
              icon="calendar-blank-outline"
              title={translate('staffing.noUpcoming')}
              message={translate('staffing.noUpcomingHint')}
            />
          );
        }
        const [{roomId}] = cases;
        return (
          <Tool
            key={roomId}
            day={day}
            cases={cases}
            roomSelect={
              <RoomSelect
                rooms={rooms}
                value={roomId}
                onChange={setSelectedId}
              />
            }
          />
        );
      }}
    </QueryView>
  );
}
