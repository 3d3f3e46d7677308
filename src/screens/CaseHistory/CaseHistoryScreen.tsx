import translate from '@locales/translate';
import CaseHistoryList from '@modules/JourneyModule/Components/CaseHistoryList';
import CaseScreen from '@modules/JourneyModule/Components/CaseScreen';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function CaseHistoryScreen({
  route,
}: StaticScreenProps<{caseId: string}>): ReactElement {
  const {caseId} = route.params;
  return (
    <CaseScreen caseId={caseId} title={translate('journey.history')}>
      {() => <CaseHistoryList caseId={caseId} />}
    </CaseScreen>
  );
}
