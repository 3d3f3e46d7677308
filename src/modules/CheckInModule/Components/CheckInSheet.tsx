import QueryView from '@components/QueryView';
import Sheet from '@components/Sheet';
import MilestoneSheet from '@modules/JourneyModule/Components/MilestoneSheet';
import {MILESTONE_LABELS} from '@modules/JourneyModule/Helpers/milestoneLabels';
import useCaseQuery from '@modules/SchedulingModule/Hooks/useCaseQuery';
import type {ReactElement} from 'react';

type Props = Readonly<{caseId: string; onClose(): void}>;

export default function CheckInSheet({caseId, onClose}: Props): ReactElement {
  const query = useCaseQuery(caseId);
  if (query.data) {
    return (
      <MilestoneSheet
        detail={query.data}
        milestone="checked_in"
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={MILESTONE_LABELS.checked_in.action} onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}
