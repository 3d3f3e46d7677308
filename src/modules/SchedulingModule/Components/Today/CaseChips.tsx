import Row from '@components/Row';
import StatusChip from '@components/StatusChip';
import type {CaseSummary} from '@core/api/schemas/cases';
import {isRunning, isUpcoming} from '@core/rules/caseStates';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {FAILED_TEXT_STATUS} from '@modules/PatientTextsModule/Helpers/textLabels';
import type {ReactElement} from 'react';
import {CASE_STATUSES} from '../../Helpers/caseStatuses';
import describeOpenRoles from '../../Helpers/describeOpenRoles';
import getEndDelayMin from '../../Helpers/getEndDelayMin';
import {MIN_SHOWN_DELAY_MIN} from '../../Helpers/getRoomStatus';
import getStartDelayMin from '../../Helpers/getStartDelayMin';

type Props = Readonly<{summary: CaseSummary}>;

export default function CaseChips({summary}: Props): ReactElement {
  const {formatTime} = useFacilityTime();
  const {state, expectedStart, expectedEnd, confirmedConflicts} = summary;
  const isOpen = isUpcoming(summary) || isRunning(summary);
  const isOverrunning =
    isRunning(summary) && getEndDelayMin(summary) >= MIN_SHOWN_DELAY_MIN;
  const openRolesLabel = isOpen && describeOpenRoles(summary);
  return (
    <Row gap="xs" wrap>
      <StatusChip {...CASE_STATUSES[state]} />
      {isUpcoming(summary) && getStartDelayMin(summary) > 0 && (
        <StatusChip
          tone="warning"
          icon="clock-alert-outline"
          label={translate('cases.expectedAt', {
            time: formatTime(expectedStart),
          })}
        />
      )}
      {isOverrunning && (
        <StatusChip
          tone="warning"
          icon="clock-alert-outline"
          label={translate('cases.outAt', {time: formatTime(expectedEnd)})}
        />
      )}
      {isOpen && confirmedConflicts.length > 0 && (
        <StatusChip
          tone="danger"
          icon="alert"
          label={translate('cases.confirmedConflict')}
        />
      )}
      {openRolesLabel ? (
        <StatusChip
          tone="warning"
          icon="account-question"
          label={openRolesLabel}
        />
      ) : null}
      {summary.hasFailedText && <StatusChip {...FAILED_TEXT_STATUS} />}
    </Row>
  );
}
