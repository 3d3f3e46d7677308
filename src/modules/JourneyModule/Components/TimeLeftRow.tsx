import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Row from '@components/Row';
import Sheet from '@components/Sheet';
import type {CaseDetail} from '@core/api/schemas/cases';
import {getEstimatedEnd} from '@core/rules/scheduling/reservations';
import formatMinutes from '@helpers/formatMinutes';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail}>;

const REMAINING_MINUTE_CHOICES = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240];

/** Lets the team tell everyone who is waiting how long a running case has left. */
export default function TimeLeftRow({detail}: Props): ReactElement {
  const {formatTime} = useFacilityTime();
  const enqueueCaseAction = useEnqueueCaseAction();
  const sheet = useDisclosure();
  const {inRoomAt, plannedStart} = detail;

  function saveEstimate(remainingMin: number): void {
    enqueueCaseAction('estimateEnd', {caseId: detail.id}, {remainingMin});
    sheet.close();
  }

  return (
    <Row spread>
      <AppText tone="muted">
        {translate('journey.dueOut', {
          time: formatTime(getEstimatedEnd(detail, inRoomAt ?? plannedStart)),
        })}
      </AppText>
      <ActionButton
        variant="text"
        icon="timer-sand"
        label={translate('journey.timeLeft')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={translate('journey.timeLeftTitle')}
          subtitle={translate('journey.timeLeftHint')}
          onClose={sheet.close}>
          <Row wrap>
            {REMAINING_MINUTE_CHOICES.map(minutes => (
              <ActionButton
                key={minutes}
                grow
                variant="outlined"
                label={formatMinutes(minutes)}
                onPress={() => saveEstimate(minutes)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}
