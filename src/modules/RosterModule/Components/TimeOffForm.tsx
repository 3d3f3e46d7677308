import FormSheet from '@components/FormSheet';
import DateField from '@components/inputs/DateField';
import DateSelect from '@components/inputs/DateSelect';
import FieldRow from '@components/inputs/FieldRow';
import SwitchField from '@components/inputs/SwitchField';
import TextField from '@components/inputs/TextField';
import TimeField from '@components/inputs/TimeField';
import type {RouteInput} from '@core/api/routeTable';
import {absenceInput, shiftInput} from '@core/api/schemas/availability';
import {dateInput} from '@core/api/schemas/primitives';
import {toInstant} from '@core/rules/spans';
import {getDaySpan, resolveWallTime} from '@core/rules/zonedTime';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useToday from '@modules/AccessModule/Hooks/useToday';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

type Props = Readonly<{
  onSave(absence: RouteInput<'createAbsence'>['body']): Promise<unknown>;
  onClose(): void;
}>;

const timeOffSchema = shiftInput.extend({
  firstDate: dateInput,
  lastDate: dateInput,
  isAllDay: z.boolean(),
  note: absenceInput.shape.note,
});

export default function TimeOffForm({onSave, onClose}: Props): ReactElement {
  const {timezone} = useProfile().facility;
  const today = useToday();
  const defaultValues = {
    firstDate: today,
    lastDate: today,
    isAllDay: true,
    start: '07:00',
    end: '12:00',
    note: '',
  };
  const form = useSchemaForm(
    timeOffSchema,
    defaultValues,
    async ({firstDate, lastDate, isAllDay, start, end, note}) => {
      const startsAt = resolveWallTime(
        {date: firstDate, time: isAllDay ? '00:00' : start},
        timezone,
      );
      const endsAt = isAllDay
        ? getDaySpan(lastDate, timezone).end
        : resolveWallTime({date: lastDate, time: end}, timezone);
      await onSave({
        startsAt: toInstant(startsAt),
        endsAt: toInstant(endsAt),
        note,
      });
      onClose();
    },
  );
  const {control} = form;
  const [selectedFirstDate, hasWholeDays] = useWatch({
    control,
    name: ['firstDate', 'isAllDay'],
  });

  function changeFirstDate(date: string): void {
    form.setValue('firstDate', date, {shouldDirty: true});
    if (form.getValues('lastDate') < date) {
      form.setValue('lastDate', date);
    }
  }

  return (
    <FormSheet
      title={translate('roster.addTimeOff')}
      form={form}
      onClose={onClose}>
      <SwitchField
        control={control}
        name="isAllDay"
        label={translate('roster.wholeDays')}
      />
      <FieldRow>
        <DateSelect
          label={translate('roster.firstDay')}
          value={selectedFirstDate}
          onChange={changeFirstDate}
        />
        {!hasWholeDays && (
          <TimeField
            control={control}
            name="start"
            label={translate('common.from')}
          />
        )}
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="lastDate"
          label={translate('roster.lastDay')}
        />
        {!hasWholeDays && (
          <TimeField
            control={control}
            name="end"
            label={translate('common.until')}
          />
        )}
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label={translate('roster.note')}
        hint={translate('roster.noteHint')}
      />
    </FormSheet>
  );
}
