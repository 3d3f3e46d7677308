import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import SplitLayout from '@components/SplitLayout';
import {isInactive, isRunning} from '@core/rules/caseStates';
import {getNextMilestone} from '@core/rules/journey/progress';
import CaseTimesCard from '@modules/InsightsModule/Components/CaseTimesCard';
import CaseScreen from '@modules/JourneyModule/Components/CaseScreen';
import MilestoneStrip from '@modules/JourneyModule/Components/MilestoneStrip';
import NextMilestoneButton from '@modules/JourneyModule/Components/NextMilestoneButton';
import TimeLeftRow from '@modules/JourneyModule/Components/TimeLeftRow';
import WorkflowButtons from '@modules/LiveWorkflowModule/Components/WorkflowButtons';
import FamilyTextsCard from '@modules/PatientTextsModule/Components/FamilyTextsCard';
import TextPromptCallout from '@modules/PatientTextsModule/Components/TextPromptCallout';
import CasePlanCard from '@modules/SchedulingModule/Components/Detail/CasePlanCard';
import CaseTeamCard from '@modules/SchedulingModule/Components/Detail/CaseTeamCard';
import CaseChips from '@modules/SchedulingModule/Components/Today/CaseChips';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function CaseDetailScreen({
  route,
}: StaticScreenProps<{caseId: string}>): ReactElement {
  return (
    <CaseScreen caseId={route.params.caseId}>
      {detail => {
        const nextMilestone = getNextMilestone(detail);
        return (
          <ScrollPage
            footer={
              nextMilestone && (
                <NextMilestoneButton
                  detail={detail}
                  milestone={nextMilestone}
                />
              )
            }>
            <TextPromptCallout detail={detail} />
            <SplitLayout
              primary={
                <>
                  <SectionCard>
                    <CaseChips summary={detail} />
                    <MilestoneStrip detail={detail} />
                    {!isInactive(detail) && <WorkflowButtons detail={detail} />}
                    {isRunning(detail) && <TimeLeftRow detail={detail} />}
                  </SectionCard>
                  <FamilyTextsCard detail={detail} />
                  {detail.outRoomAt ? <CaseTimesCard detail={detail} /> : null}
                </>
              }
              secondary={
                <>
                  <CasePlanCard detail={detail} />
                  <CaseTeamCard detail={detail} />
                </>
              }
            />
          </ScrollPage>
        );
      }}
    </CaseScreen>
  );
}
