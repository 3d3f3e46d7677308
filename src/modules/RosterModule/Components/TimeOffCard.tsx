import ActionButton from '@components/ActionButton';
import IconAction from '@components/IconAction';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import type {RouteInput} from '@core/api/routeTable';
import type {Absence} from '@core/api/schemas/availability';
import {toInstant} from '@core/rules/spans';
import {getDaySpan} from '@core/rules/zonedTime';
import formatDate from '@helpers/formatDate';
import useBackendMutation from '@hooks/useBackendMutation';
import useDisclosure from '@hooks/useDisclosure';
import useServices from '@hooks/useServices';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';
import useOfferCover from '../Hooks/useOfferCover';
import TimeOffForm from './TimeOffForm';

type Props = Readonly<{memberId: string; absences: readonly Absence[]}>;

export default function TimeOffCard({memberId, absences}: Props): ReactElement {
  const {timezone} = useProfile().facility;
  const {clock} = useServices();
  const {getDate, formatTime, formatDateTime} = useFacilityTime();
  const {showResult} = useSnackbar();
  const offerCover = useOfferCover(memberId);
  const creation = useBackendMutation('createAbsence', ['roster']);
  const deletion = useBackendMutation('deleteAbsence', ['roster']);
  const form = useDisclosure();

  async function saveAbsence(
    body: RouteInput<'createAbsence'>['body'],
  ): Promise<void> {
    await creation.mutateAsync({params: {memberId}, body});
    offerCover();
  }

  function markOutToday(): void {
    const now = clock.now();
    showResult(
      saveAbsence({
        startsAt: toInstant(now),
        endsAt: toInstant(getDaySpan(getDate(now), timezone).end),
      }),
    );
  }

  function formatPeriod({startsAt, endsAt}: Absence): string {
    const from =
      formatTime(startsAt) === '00:00'
        ? formatDate(getDate(startsAt))
        : formatDateTime(startsAt);
    const lastDate = getDate(Date.parse(endsAt) - 1);
    if (formatTime(endsAt) !== '00:00') {
      return `${from} – ${formatDateTime(endsAt)}`;
    }
    return lastDate === getDate(startsAt)
      ? translate('roster.restOfDay', {from})
      : `${from} – ${formatDate(lastDate)}`;
  }

  return (
    <SectionCard
      title={translate('roster.timeOff')}
      action={
        <ActionButton
          variant="text"
          icon="plus"
          label={translate('common.add')}
          accessibilityLabel={translate('roster.addTimeOff')}
          onPress={form.open}
        />
      }>
      {absences.map(absence => (
        <ListRow
          key={absence.id}
          icon="calendar-remove-outline"
          title={formatPeriod(absence)}
          subtitle={absence.note}
          action={
            <IconAction
              icon="delete-outline"
              label={translate('common.removeName', {
                name: formatPeriod(absence),
              })}
              onPress={() =>
                showResult(
                  deletion.mutateAsync({params: {absenceId: absence.id}}),
                  translate('roster.timeOffRemoved'),
                )
              }
            />
          }
        />
      ))}
      <ActionButton
        variant="outlined"
        icon="emoticon-sick-outline"
        label={translate('roster.outToday')}
        loading={creation.isPending}
        onPress={markOutToday}
      />
      {form.isOpen && <TimeOffForm onSave={saveAbsence} onClose={form.close} />}
    </SectionCard>
  );
}
