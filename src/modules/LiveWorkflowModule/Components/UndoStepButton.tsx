import ActionButton from '@components/ActionButton';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isRunning} from '@core/rules/caseStates';
import {getUndoSecondsLeft} from '@core/rules/journey/progress';
import {SECOND_MS} from '@core/rules/spans';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail}>;

export default function UndoStepButton({detail}: Props): ReactElement | null {
  const now = useNow(SECOND_MS);
  const enqueueCaseAction = useEnqueueCaseAction();
  const lastEvent = detail.stepEvents.filter(({doneAt}) => doneAt).at(-1);
  const step = detail.steps.find(({id}) => id === lastEvent?.stepId);
  const seconds = lastEvent?.doneAt
    ? getUndoSecondsLeft(lastEvent.doneAt, now)
    : 0;
  if (!step || seconds <= 0 || !isRunning(detail)) {
    return null;
  }
  return (
    <ActionButton
      variant="outlined"
      icon="undo"
      label={translate('workflow.undo', {title: step.title, seconds})}
      onPress={() =>
        enqueueCaseAction('undoStep', {caseId: detail.id, stepId: step.id}, {})
      }
    />
  );
}
