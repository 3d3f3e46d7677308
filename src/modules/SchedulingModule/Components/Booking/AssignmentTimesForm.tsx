import FormSheet from '@components/FormSheet';
import TimeRangeFields from '@components/inputs/TimeRangeFields';
import {createFieldError} from '@core/api/ApiError';
import {shiftInput} from '@core/api/schemas/availability';
import type {CaseRecord} from '@core/api/schemas/cases';
import type {TeamSlot} from '@core/rules/scheduling/candidates';
import {
  getAssignedSpan,
  getPlannedSpan,
} from '@core/rules/scheduling/reservations';
import {MINUTE_MS} from '@core/rules/spans';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import type {ReactElement} from 'react';

type Props = Readonly<{
  record: CaseRecord;
  slot: TeamSlot;
  onSave(times: Pick<TeamSlot, 'fromMin' | 'toMin'>): void;
  onClose(): void;
}>;

export default function AssignmentTimesForm({
  record,
  slot,
  onSave,
  onClose,
}: Props): ReactElement {
  const {formatTime, formatSpan} = useFacilityTime();
  const caseSpan = getPlannedSpan(record);
  const assignedSpan = getAssignedSpan(caseSpan, slot);

  const form = useSchemaForm(
    shiftInput,
    {start: formatTime(assignedSpan.start), end: formatTime(assignedSpan.end)},
    ({start, end}) => {
      // Looking the times up minute by minute also works across midnight and a clock change.
      const timesByMinute = Array.from(
        {length: record.plannedMin + 1},
        (_, minute) => formatTime(caseSpan.start + minute * MINUTE_MS),
      );
      const fromMin = timesByMinute.indexOf(start);
      const toMin = timesByMinute.lastIndexOf(end);
      if (fromMin < 0) {
        throw createFieldError('start', translate('booking.timeOutsideCase'));
      }
      if (toMin <= fromMin) {
        throw createFieldError('end', translate('booking.endOutsideCase'));
      }
      onSave({fromMin, toMin: toMin < record.plannedMin ? toMin : null});
      onClose();
    },
  );
  return (
    <FormSheet
      title={translate('booking.partOfCase')}
      subtitle={translate('booking.caseRuns', {times: formatSpan(caseSpan)})}
      form={form}
      submitLabel={translate('common.done')}
      onClose={onClose}>
      <TimeRangeFields control={form.control} startName="start" endName="end" />
    </FormSheet>
  );
}
