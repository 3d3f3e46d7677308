import ActionButton from '@components/ActionButton';
import Row from '@components/Row';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isUpcoming} from '@core/rules/caseStates';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import MilestoneSheet from '@modules/JourneyModule/Components/MilestoneSheet';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import getSetupCounts from '../Helpers/getSetupCounts';

type Props = Readonly<{detail: CaseDetail}>;

export default function WorkflowButtons({detail}: Props): ReactElement {
  const navigation = useNavigation();
  const wheelsInSheet = useDisclosure();
  const params = {caseId: detail.id};
  const counts = getSetupCounts(detail);
  const openWorkflow = (): void => navigation.navigate('LiveWorkflow', params);
  return (
    <Row wrap>
      <ActionButton
        grow
        variant="outlined"
        label={
          counts.requiredCount > 0
            ? translate('workflow.setupWithCount', counts)
            : translate('workflow.setup')
        }
        onPress={() => navigation.navigate('Setup', params)}
      />
      <ActionButton
        grow
        variant="outlined"
        label={
          isUpcoming(detail) || detail.state === 'in_room'
            ? translate('workflow.start')
            : translate('workflow.title')
        }
        onPress={isUpcoming(detail) ? wheelsInSheet.open : openWorkflow}
      />
      {wheelsInSheet.isOpen && (
        <MilestoneSheet
          detail={detail}
          milestone="in_room"
          warnsAboutSetup
          onRecorded={openWorkflow}
          onClose={wheelsInSheet.close}
        />
      )}
    </Row>
  );
}
