import translate from '@locales/translate';
import CaseScreen from '@modules/JourneyModule/Components/CaseScreen';
import SetupChecklist from '@modules/LiveWorkflowModule/Components/SetupChecklist';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function SetupScreen({
  route,
}: StaticScreenProps<{caseId: string}>): ReactElement {
  return (
    <CaseScreen
      caseId={route.params.caseId}
      title={translate('workflow.setup')}>
      {detail => <SetupChecklist detail={detail} />}
    </CaseScreen>
  );
}
