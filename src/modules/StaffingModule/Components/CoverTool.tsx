import EmptyState from '@components/EmptyState';
import QueryView from '@components/QueryView';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import StaffingEditor from './StaffingEditor';

type Props = Readonly<{memberId: string}>;

export default function CoverTool({memberId}: Props): ReactElement {
  const query = useBackendQuery(
    'proposeCover',
    {params: {memberId}},
    {topics: [], isSnapshot: true},
  );
  return (
    <QueryView query={query} loadingMessage={translate('staffing.solving')}>
      {proposal => (
        <StaffingEditor
          proposal={proposal}
          absentMemberId={memberId}
          emptyState={
            <EmptyState
              icon="account-check-outline"
              title={translate('staffing.nothingToCover')}
              message={translate('staffing.nothingToCoverHint')}
            />
          }
        />
      )}
    </QueryView>
  );
}
