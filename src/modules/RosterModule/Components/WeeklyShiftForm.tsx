import FormSheet from '@components/FormSheet';
import FieldMessage from '@components/inputs/FieldMessage';
import TimeRangeFields from '@components/inputs/TimeRangeFields';
import Row from '@components/Row';
import ToggleChip from '@components/ToggleChip';
import {shiftInput} from '@core/api/schemas/availability';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {z} from 'zod';
import {
  formatWeekday,
  WEEKDAYS,
  type ShiftPattern,
} from '../Helpers/formatShifts';

type Props = Readonly<{
  pattern?: ShiftPattern;
  onSave(pattern: ShiftPattern): Promise<unknown>;
  onClose(): void;
}>;

const patternSchema = shiftInput.extend({
  weekdays: z.array(z.number()).min(1, translate('roster.chooseDay')),
});
const DEFAULT_PATTERN: ShiftPattern = {
  weekdays: [0, 1, 2, 3, 4],
  start: '07:00',
  end: '15:00',
};

export default function WeeklyShiftForm({
  pattern = DEFAULT_PATTERN,
  onSave,
  onClose,
}: Props): ReactElement {
  const form = useSchemaForm(patternSchema, pattern, values =>
    onSave(values).then(onClose),
  );
  const {field, fieldState} = useController({
    control: form.control,
    name: 'weekdays',
  });
  return (
    <FormSheet
      title={translate('roster.weeklyShift')}
      form={form}
      onClose={onClose}>
      <Row wrap>
        {WEEKDAYS.map(weekday => (
          <ToggleChip
            key={weekday}
            label={formatWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onChange={isSelected =>
              field.onChange(
                isSelected
                  ? [...field.value, weekday]
                  : field.value.filter(other => other !== weekday),
              )
            }
          />
        ))}
      </Row>
      <FieldMessage error={fieldState.error?.message} />
      <TimeRangeFields control={form.control} startName="start" endName="end" />
      <FieldMessage hint={translate('roster.overnightHint')} />
    </FormSheet>
  );
}
