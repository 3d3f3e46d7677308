import Callout from '@components/Callout';
import FormSheet from '@components/FormSheet';
import TextField from '@components/inputs/TextField';
import {cancellationInput, type CaseDetail} from '@core/api/schemas/cases';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail; onClose(): void}>;

export default function CancelCaseForm({detail, onClose}: Props): ReactElement {
  const {showMessage} = useSnackbar();
  const cancellation = useBackendMutation('cancelCase', ['cases']);
  const form = useSchemaForm(cancellationInput, {reason: ''}, async body => {
    await cancellation.mutateAsync({params: {caseId: detail.id}, body});
    showMessage(translate('cases.cancelled'));
    onClose();
  });
  return (
    <FormSheet
      title={translate('cases.cancelTitle')}
      subtitle={joinDetails(detail.patientName, detail.procedureName)}
      form={form}
      isDestructive
      submitLabel={translate('cases.cancel')}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={translate('cases.reason')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Callout tone="neutral" message={translate('cases.cancelHint')} />
    </FormSheet>
  );
}
