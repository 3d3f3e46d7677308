import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import Column from '@components/Column';
import InitialsAvatar from '@components/InitialsAvatar';
import Row from '@components/Row';
import Sheet from '@components/Sheet';
import type {CaseDetail, Milestone} from '@core/api/schemas/cases';
import {isOnDay} from '@core/rules/scheduling/isOnDay';
import {getDaySpan} from '@core/rules/zonedTime';
import formatDate from '@helpers/formatDate';
import joinDetails from '@helpers/joinDetails';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import formatRecipientNames from '@modules/PatientTextsModule/Helpers/formatRecipientNames';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import type {ReactElement} from 'react';
import {MILESTONE_LABELS} from '../Helpers/milestoneLabels';
import SetupWarning from './SetupWarning';

type Props = Readonly<{
  detail: CaseDetail;
  milestone: Milestone;
  /** Also shows the set-up warning for a milestone that does not itself start the first step. */
  warnsAboutSetup?: boolean;
  onRecorded?(): void;
  onClose(): void;
}>;

function describeAudience(detail: CaseDetail, milestone: Milestone): string {
  const names = formatRecipientNames(detail);
  if (detail.textsPaused) {
    return translate('journey.audience.paused');
  }
  if (!names) {
    return translate('journey.audience.none');
  }
  return milestone === 'in_recovery'
    ? translate('journey.audience.recovery', {names})
    : translate('journey.audience.some', {names});
}

/** Names the patient and who will be texted, so that a tap on the wrong case is caught before a text goes. */
export default function MilestoneSheet({
  detail,
  milestone,
  warnsAboutSetup,
  onRecorded,
  onClose,
}: Props): ReactElement {
  const {timezone} = useProfile().facility;
  const {getDate} = useFacilityTime();
  const now = useNow();
  const enqueueCaseAction = useEnqueueCaseAction();
  const isAnotherDay = !isOnDay(
    detail,
    getDaySpan(getDate(now), timezone),
    now,
  );
  const showsSetupWarning =
    !detail.setupComplete &&
    (warnsAboutSetup ||
      (milestone === 'procedure_started' && detail.stepEvents.length === 0));

  function confirmMilestone(destination?: 'recovery' | 'elsewhere'): void {
    enqueueCaseAction(
      'recordMilestone',
      {caseId: detail.id},
      {milestone, destination},
    );
    onClose();
    onRecorded?.();
  }

  const footer =
    milestone === 'in_recovery' ? (
      <>
        <ActionButton
          grow
          size="large"
          variant="outlined"
          label={translate('journey.elsewhere')}
          onPress={() => confirmMilestone('elsewhere')}
        />
        <ActionButton
          grow
          size="large"
          label={translate('journey.toRecovery')}
          onPress={() => confirmMilestone('recovery')}
        />
      </>
    ) : (
      <ActionButton
        grow
        size="large"
        label={
          showsSetupWarning
            ? translate('journey.startAnyway')
            : translate('common.confirm')
        }
        onPress={confirmMilestone}
      />
    );
  return (
    <Sheet
      title={MILESTONE_LABELS[milestone].action}
      footer={footer}
      onClose={onClose}>
      <Row gap="md">
        <InitialsAvatar name={detail.patientName} />
        <Column grow>
          <AppText variant="titleMedium">{detail.patientName}</AppText>
          <AppText tone="muted">
            {joinDetails(
              translate('patients.mrnValue', {mrn: detail.patientMrn}),
              detail.procedureName,
              detail.roomName,
            )}
          </AppText>
        </Column>
      </Row>
      {isAnotherDay && (
        <Callout
          tone="warning"
          title={translate('journey.anotherDay', {
            date: formatDate(getDate(detail.plannedStart)),
          })}
        />
      )}
      {showsSetupWarning && <SetupWarning detail={detail} />}
      <Callout
        tone="neutral"
        icon="message-text-outline"
        message={describeAudience(detail, milestone)}
      />
    </Sheet>
  );
}
