import FormSheet from '@components/FormSheet';
import DateField from '@components/inputs/DateField';
import SwitchField from '@components/inputs/SwitchField';
import TimeRangeFields from '@components/inputs/TimeRangeFields';
import {shiftInput, type Shift} from '@core/api/schemas/availability';
import {dateInput} from '@core/api/schemas/primitives';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import useToday from '@modules/AccessModule/Hooks/useToday';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

type Props = Readonly<{
  onSave(date: string, shifts: Shift[]): Promise<unknown>;
  onClose(): void;
}>;

const overrideSchema = shiftInput.extend({
  date: dateInput,
  isWorking: z.boolean(),
});

export default function ShiftOverrideForm({
  onSave,
  onClose,
}: Props): ReactElement {
  const today = useToday();
  const form = useSchemaForm(
    overrideSchema,
    {date: today, isWorking: true, start: '07:00', end: '15:00'},
    ({date, isWorking, ...shift}) =>
      onSave(date, isWorking ? [shift] : []).then(onClose),
  );
  const {control} = form;
  const hasShift = useWatch({control, name: 'isWorking'});
  return (
    <FormSheet
      title={translate('roster.override')}
      subtitle={translate('roster.overrideHint')}
      form={form}
      onClose={onClose}>
      <DateField
        control={control}
        name="date"
        label={translate('common.date')}
      />
      <SwitchField
        control={control}
        name="isWorking"
        label={translate('roster.working')}
      />
      {hasShift && (
        <TimeRangeFields control={control} startName="start" endName="end" />
      )}
    </FormSheet>
  );
}
