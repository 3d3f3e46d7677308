import {timeOfDayInput} from '@core/api/schemas/availability';
import {bookingInput, type CaseRecord} from '@core/api/schemas/cases';
import {dateInput} from '@core/api/schemas/primitives';
import {caseMinutesInput} from '@core/api/schemas/templates';
import {pick} from '@core/collections';
import {isInactive} from '@core/rules/caseStates';
import {parseTimeOfDay} from '@core/rules/parseTimeOfDay';
import {toInstant} from '@core/rules/spans';
import {findInstants, toWallTime} from '@core/rules/zonedTime';
import type {SchemaForm} from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import {z} from 'zod';

const bookingFieldsSchema = bookingInput
  .omit({plannedStart: true, confirm: true})
  .extend({
    patientLabel: z.string(),
    date: dateInput,
    time: timeOfDayInput,
    /** Which of the two instants is meant when the clocks go back. */
    occurrenceIndex: z.number().nullable(),
    plannedMin: z.number().nullable().pipe(caseMinutesInput),
    assignments: z.custom<CaseRecord['assignments']>(),
  });

export type BookingValues = z.input<typeof bookingFieldsSchema>;
export type BookingForm = SchemaForm<
  BookingValues,
  z.output<typeof bookingFieldsSchema>
>;
type StartValues = Pick<BookingValues, 'date' | 'time' | 'occurrenceIndex'>;

export function findStartInstants(
  {date, time}: Omit<StartValues, 'occurrenceIndex'>,
  timeZone: string,
): number[] {
  const parsedTime = parseTimeOfDay(time);
  return parsedTime ? findInstants({date, time: parsedTime}, timeZone) : [];
}

export function createBookingSchema(
  timeZone: string,
): typeof bookingFieldsSchema {
  return bookingFieldsSchema
    .refine(values => findStartInstants(values, timeZone).length > 0, {
      path: ['time'],
      error: translate('booking.skippedTime'),
    })
    .refine(
      values =>
        findStartInstants(values, timeZone).length < 2 ||
        values.occurrenceIndex !== null,
      {path: ['occurrenceIndex'], error: translate('booking.chooseOccurrence')},
    );
}

export function toBookingValues(
  record: CaseRecord,
  timeZone: string,
): Omit<BookingValues, 'patientLabel'> {
  const wallTime = toWallTime(record.plannedStart, timeZone);
  const instants = findInstants(wallTime, timeZone);
  return {
    ...pick(record, [
      'patientId',
      'templateId',
      'surgeonId',
      'roomId',
      'plannedMin',
      'assignments',
    ]),
    ...wallTime,
    occurrenceIndex:
      instants.length > 1
        ? Number(Date.parse(record.plannedStart) >= Math.max(...instants))
        : null,
  };
}

/** Returns `base` with the form's values, or undefined while they give no valid start and length. Names are not updated. */
export function applyBookingValues(
  base: CaseRecord,
  values: BookingValues,
  timeZone: string,
): CaseRecord | undefined {
  const instants = findStartInstants(values, timeZone);
  const start = instants[values.occurrenceIndex ?? 0] ?? instants[0];
  const plannedMin = caseMinutesInput.safeParse(values.plannedMin).data;
  if (start === undefined || plannedMin === undefined) {
    return undefined;
  }
  // A case that is being reinstated reserves its room and team again.
  return {
    ...base,
    state: isInactive(base) ? 'scheduled' : base.state,
    ...pick(values, [
      'patientId',
      'templateId',
      'surgeonId',
      'roomId',
      'assignments',
    ]),
    plannedStart: toInstant(start),
    plannedMin,
  };
}

export function setBookingValues(
  form: BookingForm,
  values: Partial<BookingValues>,
): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof BookingValues, value, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }
}
