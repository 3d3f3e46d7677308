import type {IconName} from '@components/AppIcon';
import EmptyState from '@components/EmptyState';
import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isRunning, isUpcoming} from '@core/rules/caseStates';
import translate from '@locales/translate';
import {CASE_STATUSES} from '@modules/SchedulingModule/Helpers/caseStatuses';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail}>;

function describeState(detail: CaseDetail): {
  icon: IconName;
  title: string;
  message: string;
} {
  const message = translate('workflow.useMilestones');
  if (!isRunning(detail)) {
    const {icon, label} = CASE_STATUSES[detail.state];
    return {
      icon,
      title: label,
      message: isUpcoming(detail)
        ? translate('workflow.notInRoom')
        : translate('workflow.nothingLeft'),
    };
  }
  return detail.steps.length > 0
    ? {icon: 'check-all', title: translate('workflow.allDone'), message}
    : {
        icon: 'format-list-numbered',
        title: translate('workflow.noSteps'),
        message,
      };
}

export default function NoStepCard({detail}: Props): ReactElement {
  return (
    <SectionCard>
      <EmptyState {...describeState(detail)} />
    </SectionCard>
  );
}
