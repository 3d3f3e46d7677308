import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import type {CaseDetail} from '@core/api/schemas/cases';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail}>;

export default function LatestVersionCallout({detail}: Props): ReactElement {
  const {showResult} = useSnackbar();
  const update = useBackendMutation('updateCase', ['cases']);
  const request = {
    params: {caseId: detail.id},
    body: {revision: detail.revision, useLatestTemplate: true},
  };
  return (
    <Callout tone="neutral" message={translate('cases.newerVersion')}>
      <ActionButton
        variant="outlined"
        label={translate('cases.useLatest')}
        loading={update.isPending}
        onPress={() =>
          showResult(update.mutateAsync(request), translate('cases.usesLatest'))
        }
      />
    </Callout>
  );
}
