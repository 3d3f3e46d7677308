import ActionButton from '@components/ActionButton';
import Row from '@components/Row';
import type {CaseDetail, Milestone} from '@core/api/schemas/cases';
import {useState, type ReactElement} from 'react';
import {MILESTONE_LABELS} from '../Helpers/milestoneLabels';
import MilestoneSheet from './MilestoneSheet';

type Props = Readonly<{detail: CaseDetail; milestone: Milestone}>;

export default function NextMilestoneButton({
  detail,
  milestone,
}: Props): ReactElement {
  const [confirming, setConfirming] = useState<Milestone>();
  return (
    <Row wrap>
      {milestone === 'checked_in' && (
        <ActionButton
          size="large"
          variant="outlined"
          label={MILESTONE_LABELS.in_room.action}
          onPress={() => setConfirming('in_room')}
        />
      )}
      <ActionButton
        grow
        size="large"
        label={MILESTONE_LABELS[milestone].action}
        onPress={() => setConfirming(milestone)}
      />
      {confirming && (
        <MilestoneSheet
          detail={detail}
          milestone={confirming}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </Row>
  );
}
