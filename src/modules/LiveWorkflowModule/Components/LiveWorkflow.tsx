import AppText from '@components/AppText';
import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isRunning} from '@core/rules/caseStates';
import {getCurrentStep, getNextMilestone} from '@core/rules/journey/progress';
import joinDetails from '@helpers/joinDetails';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import NextMilestoneButton from '@modules/JourneyModule/Components/NextMilestoneButton';
import TimeLeftRow from '@modules/JourneyModule/Components/TimeLeftRow';
import TextPromptCallout from '@modules/PatientTextsModule/Components/TextPromptCallout';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import getStepOwnerNames from '../Helpers/getStepOwnerNames';
import CurrentStepCard from './CurrentStepCard';
import NoStepCard from './NoStepCard';
import StepButtons from './StepButtons';
import StepTimeline from './StepTimeline';
import UndoStepButton from './UndoStepButton';

type Props = Readonly<{detail: CaseDetail}>;

export default function LiveWorkflow({detail}: Props): ReactElement {
  const now = useNow();
  const step = isRunning(detail) ? getCurrentStep(detail) : undefined;
  const nextStep = step && detail.steps[step.order];
  const nextMilestone = getNextMilestone(detail);
  return (
    <ScrollPage
      footer={
        <>
          <UndoStepButton detail={detail} />
          {step ? (
            <StepButtons detail={detail} step={step} />
          ) : (
            nextMilestone && (
              <NextMilestoneButton detail={detail} milestone={nextMilestone} />
            )
          )}
        </>
      }>
      <TextPromptCallout detail={detail} />
      {step ? (
        <CurrentStepCard detail={detail} step={step} />
      ) : (
        <NoStepCard detail={detail} />
      )}
      {nextStep && (
        <SectionCard>
          <View>
            <AppText tone="muted">
              {joinDetails(
                translate('cases.section.next'),
                getStepOwnerNames(detail, nextStep, now),
                ROLE_LABELS[nextStep.ownerRole],
              )}
            </AppText>
            <AppText variant="titleLarge">{nextStep.title}</AppText>
          </View>
        </SectionCard>
      )}
      {isRunning(detail) && (
        <SectionCard>
          <TimeLeftRow detail={detail} />
        </SectionCard>
      )}
      {detail.steps.length > 0 && <StepTimeline detail={detail} />}
    </ScrollPage>
  );
}
