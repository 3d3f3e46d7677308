import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import DateField from '@components/inputs/DateField';
import FieldRow from '@components/inputs/FieldRow';
import NumberField from '@components/inputs/NumberField';
import SegmentedField from '@components/inputs/SegmentedField';
import SelectField from '@components/inputs/SelectField';
import TimeField from '@components/inputs/TimeField';
import Row from '@components/Row';
import type {Option} from '@components/SegmentedControl';
import {LIMITS} from '@core/limits';
import {findNextFreeSlot} from '@core/rules/scheduling/fixes';
import {resolveWallTime} from '@core/rules/zonedTime';
import useBackendQuery from '@hooks/useBackendQuery';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useRoomsQuery from '@modules/FacilityModule/Hooks/useRoomsQuery';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {
  findStartInstants,
  setBookingValues,
  toBookingValues,
  type BookingForm,
} from '../../Helpers/bookingForm';
import type {BookingDraft} from '../../Hooks/useBookingDraft';

type Props = Readonly<{form: BookingForm; booking: BookingDraft | undefined}>;

/** Where the search for a free slot begins on a day that has not started. */
const FIRST_SLOT_TIME = '07:00';

const OCCURRENCE_OPTIONS: Option<number | null>[] = [
  {value: 0, label: translate('booking.firstOccurrence')},
  {value: 1, label: translate('booking.secondOccurrence')},
];

export default function SlotFields({form, booking}: Props): ReactElement {
  const {control} = form;
  const {timezone} = useProfile().facility;
  const {showMessage} = useSnackbar();
  const [templateId, surgeonId, roomId, date, time, plannedMin] = useWatch({
    control,
    name: ['templateId', 'surgeonId', 'roomId', 'date', 'time', 'plannedMin'],
  });
  const rooms =
    useRoomsQuery().data?.rooms.filter(
      ({id, active}) => active || id === roomId,
    ) ?? [];
  const typical = useBackendQuery(
    'getTypicalDuration',
    {params: {templateId}, query: {surgeonId}},
    {topics: [], enabled: Boolean(templateId && surgeonId)},
  ).data;
  const medianMin =
    typical?.medianMin && Math.max(typical.medianMin, LIMITS.minCaseMin);

  function moveToNextFreeSlot({draft, day}: BookingDraft): void {
    const earliestStart = Math.max(
      day.now,
      resolveWallTime({date, time: FIRST_SLOT_TIME}, timezone),
    );
    const slot = findNextFreeSlot(
      draft,
      roomId ? rooms.filter(({id}) => id === roomId) : rooms,
      day,
      earliestStart,
    );
    if (slot) {
      setBookingValues(form, toBookingValues(slot, timezone));
    } else {
      showMessage(translate('booking.noFreeSlot'));
    }
  }

  return (
    <>
      <FieldRow>
        <SelectField
          control={control}
          name="roomId"
          label={translate('cases.room')}
          options={rooms.map(({id, name}) => ({value: id, label: name}))}
          emptyMessage={translate('booking.noRooms')}
        />
        <DateField
          control={control}
          name="date"
          label={translate('common.date')}
        />
      </FieldRow>
      <FieldRow>
        <TimeField
          control={control}
          name="time"
          label={translate('booking.start')}
        />
        <NumberField
          control={control}
          name="plannedMin"
          label={translate('booking.minutes')}
        />
      </FieldRow>
      {findStartInstants({date, time}, timezone).length > 1 && (
        <SegmentedField
          control={control}
          name="occurrenceIndex"
          label={translate('booking.repeatedTime')}
          options={OCCURRENCE_OPTIONS}
        />
      )}
      <View>
        {medianMin ? (
          <Row spread>
            <AppText variant="bodySmall" tone="muted">
              {translate('booking.typicalDuration', {
                minutes: medianMin,
                count: typical.count,
              })}
            </AppText>
            {medianMin !== plannedMin && (
              <ActionButton
                variant="text"
                label={translate('booking.useMedian', {minutes: medianMin})}
                onPress={() => setBookingValues(form, {plannedMin: medianMin})}
              />
            )}
          </Row>
        ) : null}
        {booking && !booking.draft.inRoomAt && (
          <Row>
            <ActionButton
              variant="text"
              icon="calendar-search"
              label={translate('booking.nextFreeSlot')}
              onPress={() => moveToNextFreeSlot(booking)}
            />
          </Row>
        )}
      </View>
    </>
  );
}
