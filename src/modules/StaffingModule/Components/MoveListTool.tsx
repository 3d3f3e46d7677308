import AppText from '@components/AppText';
import EmptyState from '@components/EmptyState';
import NumberField from '@components/inputs/NumberField';
import SegmentedField from '@components/inputs/SegmentedField';
import SelectField from '@components/inputs/SelectField';
import SectionCard from '@components/SectionCard';
import type {CaseSummary} from '@core/api/schemas/cases';
import {indexById} from '@core/collections';
import {LIMITS} from '@core/limits';
import {SLOT_STEP_MIN} from '@core/rules/scheduling/fixes';
import {MINUTE_MS, toInstant} from '@core/rules/spans';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import PlanEditsReview from './PlanEditsReview';
import type {RoomListProps} from './RoomListTool';

const DIRECTION_OPTIONS = [
  {value: 'later', label: translate('staffing.later')},
  {value: 'earlier', label: translate('staffing.earlier')},
  {value: 'forecast', label: translate('staffing.toForecast')},
] as const;

type MoveValues = {
  firstCaseId: string;
  direction: (typeof DIRECTION_OPTIONS)[number]['value'];
  minutes: number | null;
};

function getMovedStart(
  {plannedStart, expectedStart}: CaseSummary,
  {direction, minutes}: MoveValues,
): string {
  const stepMs = SLOT_STEP_MIN * MINUTE_MS;
  if (direction === 'forecast') {
    return expectedStart === plannedStart
      ? plannedStart
      : toInstant(Math.ceil(Date.parse(expectedStart) / stepMs) * stepMs);
  }
  const offsetMin = minutes && minutes <= LIMITS.maxCaseMin ? minutes : 0;
  return toInstant(
    Date.parse(plannedStart) +
      (direction === 'later' ? offsetMin : -offsetMin) * MINUTE_MS,
  );
}

export default function MoveListTool({
  cases,
  roomSelect,
}: RoomListProps): ReactElement {
  const {formatTime} = useFacilityTime();
  const {control} = useForm<MoveValues>({
    defaultValues: {firstCaseId: cases[0].id, direction: 'later', minutes: 15},
  });
  const values = useWatch({control}) as MoveValues;
  const casesById = indexById(cases);
  const firstIndex = Math.max(
    0,
    cases.findIndex(({id}) => id === values.firstCaseId),
  );
  const drafts = cases.slice(firstIndex).flatMap(summary => {
    const plannedStart = getMovedStart(summary, values);
    return plannedStart === summary.plannedStart
      ? []
      : {...summary, plannedStart};
  });
  return (
    <PlanEditsReview
      header={
        <SectionCard>
          {roomSelect}
          <SelectField
            control={control}
            name="firstCaseId"
            label={translate('staffing.firstCase')}
            options={cases.map(({id, plannedStart, procedureName}) => ({
              value: id,
              label: joinDetails(formatTime(plannedStart), procedureName),
            }))}
          />
          <SegmentedField
            control={control}
            name="direction"
            label={translate('staffing.move')}
            options={DIRECTION_OPTIONS}
          />
          {values.direction !== 'forecast' && (
            <NumberField
              control={control}
              name="minutes"
              label={translate('booking.minutes')}
            />
          )}
        </SectionCard>
      }
      drafts={drafts}
      renderDetails={({id, plannedStart}) => (
        <AppText tone="muted">
          {translate('journey.event.was', {
            value: formatTime(casesById.get(id)?.plannedStart ?? plannedStart),
          })}
        </AppText>
      )}
      emptyState={
        <EmptyState
          icon="clock-check-outline"
          title={translate('staffing.nothingToMove')}
          message={
            values.direction === 'forecast'
              ? translate('staffing.onForecast')
              : translate('staffing.enterMinutes')
          }
        />
      }
    />
  );
}
