import CaseScreen from '@modules/JourneyModule/Components/CaseScreen';
import LiveWorkflow from '@modules/LiveWorkflowModule/Components/LiveWorkflow';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function LiveWorkflowScreen({
  route,
}: StaticScreenProps<{caseId: string}>): ReactElement {
  return (
    <CaseScreen caseId={route.params.caseId}>
      {detail => <LiveWorkflow detail={detail} />}
    </CaseScreen>
  );
}
