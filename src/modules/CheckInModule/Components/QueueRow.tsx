import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import Column from '@components/Column';
import ConfirmSheet from '@components/ConfirmSheet';
import ListRow from '@components/ListRow';
import Row from '@components/Row';
import StatusChip from '@components/StatusChip';
import type {CaseSummary} from '@core/api/schemas/cases';
import {
  getEarliestNoShowTime,
  getPlannedArrival,
  NO_SHOW_GRACE_MS,
} from '@core/rules/checkIn';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import useFacilityTime, {
  type TimeFormatter,
} from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {MILESTONE_LABELS} from '@modules/JourneyModule/Helpers/milestoneLabels';
import {useNavigation} from '@react-navigation/native';
import {spacing} from '@styles/layout';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import CheckInSheet from './CheckInSheet';

type Props = Readonly<{entry: CaseSummary & {patientName: string}}>;

function describeTarget(
  {roomReadyAt, surgeonReadyAt}: CaseSummary,
  prepLeadMin: number,
  {formatTime}: TimeFormatter,
): string {
  const values = {
    time: formatTime(
      roomReadyAt > surgeonReadyAt ? roomReadyAt : surgeonReadyAt,
    ),
    prepLeadMin,
  };
  if (roomReadyAt === surgeonReadyAt) {
    return translate('checkIn.setByBoth', values);
  }
  return roomReadyAt > surgeonReadyAt
    ? translate('checkIn.setByRoom', values)
    : translate('checkIn.setBySurgeon', values);
}

export default function QueueRow({entry}: Props): ReactElement {
  const navigation = useNavigation();
  const {facility} = useProfile();
  const time = useFacilityTime();
  const now = useNow();
  const noShow = useBackendMutation('markNoShow', ['cases']);
  const [sheet, setSheet] = useState<'checkIn' | 'noShow'>();
  const closeSheet = (): void => setSheet(undefined);
  const {id: caseId, patientName: name, targetCheckInAt, calledAt} = entry;
  const plannedArrival = getPlannedArrival(entry, facility);
  const isDue = Date.parse(targetCheckInAt) <= now;
  return (
    <Column gap="xs" role="group" aria-label={name}>
      <ListRow
        title={name}
        subtitle={joinDetails(
          entry.procedureName,
          entry.roomName,
          time.formatTime(entry.plannedStart),
        )}
        trailing={
          <StatusChip
            tone={isDue ? 'warning' : 'neutral'}
            icon={isDue ? 'clock-alert-outline' : 'clock-outline'}
            label={translate('checkIn.target', {
              time: time.formatTime(targetCheckInAt),
            })}
          />
        }
        onPress={() => navigation.navigate('CaseDetail', {caseId})}
      />
      <AppText variant="bodySmall" tone="muted">
        {describeTarget(entry, facility.prepLeadMin, time)}
      </AppText>
      <Row wrap style={styles.actions}>
        <ActionButton
          variant="outlined"
          label={MILESTONE_LABELS.checked_in.action}
          onPress={() => setSheet('checkIn')}
        />
        <ActionButton
          variant="text"
          label={translate('checkIn.markNoShow')}
          disabled={now < getEarliestNoShowTime(entry)}
          onPress={() => setSheet('noShow')}
        />
        {calledAt ? (
          <StatusChip
            tone="brand"
            icon="bullhorn-outline"
            label={translate('checkIn.calledAt', {
              time: time.formatTime(calledAt),
            })}
          />
        ) : null}
      </Row>
      {sheet === 'checkIn' && (
        <CheckInSheet caseId={caseId} onClose={closeSheet} />
      )}
      {sheet === 'noShow' && (
        <ConfirmSheet
          destructive
          title={translate('checkIn.noShowTitle', {name})}
          message={translate('checkIn.noShowMessage')}
          confirmLabel={translate('checkIn.markNoShow')}
          onConfirm={() => noShow.mutateAsync({params: {caseId}})}
          onClose={closeSheet}>
          {now < plannedArrival + NO_SHOW_GRACE_MS && (
            <Callout
              tone="warning"
              message={translate('checkIn.notLateYet', {
                time: time.formatTime(plannedArrival),
              })}
            />
          )}
        </ConfirmSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({actions: {marginVertical: spacing.xs}});
