import ActionButton from '@components/ActionButton';
import ConfirmSheet from '@components/ConfirmSheet';
import type {CaseDetail} from '@core/api/schemas/cases';
import type {TemplateStep} from '@core/api/schemas/templates';
import {getActiveStepEvent} from '@core/rules/journey/progress';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import SetupWarning from '@modules/JourneyModule/Components/SetupWarning';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail; step: TemplateStep}>;

export default function StepButtons({detail, step}: Props): ReactElement {
  const enqueueCaseAction = useEnqueueCaseAction();
  const setupWarning = useDisclosure();
  const params = {caseId: detail.id, stepId: step.id};
  const startCurrentStep = (): void =>
    enqueueCaseAction('startStep', params, {});

  if (getActiveStepEvent(detail)) {
    return (
      <>
        {step.order < detail.steps.length && (
          <ActionButton
            variant="text"
            label={translate('workflow.finishOnly')}
            onPress={() =>
              enqueueCaseAction('finishStep', params, {startNext: false})
            }
          />
        )}
        <ActionButton
          size="huge"
          icon="check"
          label={translate('common.done')}
          onPress={() => enqueueCaseAction('finishStep', params, {})}
        />
      </>
    );
  }
  return (
    <>
      <ActionButton
        size="huge"
        icon="play"
        label={translate('workflow.startStep')}
        onPress={
          step.order === 1 && !detail.setupComplete
            ? setupWarning.open
            : startCurrentStep
        }
      />
      {setupWarning.isOpen && (
        <ConfirmSheet
          title={translate('workflow.setupIncomplete')}
          confirmLabel={translate('journey.startAnyway')}
          onConfirm={startCurrentStep}
          onClose={setupWarning.close}>
          <SetupWarning detail={detail} />
        </ConfirmSheet>
      )}
    </>
  );
}
