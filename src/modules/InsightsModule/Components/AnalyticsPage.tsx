import DateSelect from '@components/inputs/DateSelect';
import FieldRow from '@components/inputs/FieldRow';
import Select from '@components/inputs/Select';
import QueryView from '@components/QueryView';
import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import type {Option} from '@components/SegmentedControl';
import {addDays} from '@core/rules/zonedTime';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import useToday from '@modules/AccessModule/Hooks/useToday';
import RoomSelect from '@modules/FacilityModule/Components/RoomSelect';
import useRoomsQuery from '@modules/FacilityModule/Hooks/useRoomsQuery';
import {useState, type ReactElement} from 'react';
import AnalyticsReport from './AnalyticsReport';

const CUSTOM_RANGE = 0;
const DEFAULT_DAY_COUNT = 30;
const RANGE_OPTIONS: Option<number>[] = [
  ...[7, DEFAULT_DAY_COUNT, 90, 365].map(count => ({
    value: count,
    label: translate('insights.lastDays', {count}),
  })),
  {value: CUSTOM_RANGE, label: translate('insights.customRange')},
];

export default function AnalyticsPage(): ReactElement {
  const today = useToday();
  const rooms = useRoomsQuery().data?.rooms ?? [];
  const getRecentRange = (count: number): {from: string; to: string} => ({
    from: addDays(today, 1 - count),
    to: today,
  });
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [customRange, setCustomRange] = useState(
    getRecentRange(DEFAULT_DAY_COUNT),
  );
  const [roomId, setRoomId] = useState('');
  const {from, to} =
    dayCount === CUSTOM_RANGE ? customRange : getRecentRange(dayCount);
  // Not tied to case events: a busy facility has one every few seconds.
  const query = useBackendQuery(
    'getAnalytics',
    {query: {from, to, roomId}},
    {topics: ['facility'], refetchesOnShow: true},
  );
  return (
    <ScrollPage>
      <SectionCard>
        <FieldRow>
          <Select
            label={translate('insights.period')}
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
          <RoomSelect
            rooms={rooms}
            value={roomId}
            onChange={setRoomId}
            includesAll
          />
        </FieldRow>
        {dayCount === CUSTOM_RANGE && (
          <FieldRow>
            <DateSelect
              label={translate('roster.firstDay')}
              value={from}
              onChange={date =>
                setCustomRange({from: date, to: date > to ? date : to})
              }
            />
            <DateSelect
              label={translate('roster.lastDay')}
              value={to}
              onChange={date =>
                setCustomRange({from: date < from ? date : from, to: date})
              }
            />
          </FieldRow>
        )}
      </SectionCard>
      <QueryView query={query}>
        {analytics => <AnalyticsReport analytics={analytics} />}
      </QueryView>
    </ScrollPage>
  );
}
