import type {CaseDetail} from '@core/api/schemas/cases';
import {MINUTE_MS} from '@core/rules/spans';
import type {QueryState} from '@helpers/combineQueries';
import useBackendQuery from '@hooks/useBackendQuery';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {selectQueuedActions} from '@modules/SyncModule/State/queueSlice';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import previewQueuedActions from '../Helpers/previewQueuedActions';

/** An overrun moves the forecast without changing anything stored, so cases are also refetched each minute. */
export const CASE_QUERY_OPTIONS = {
  topics: ['cases', 'patients', 'facility', 'roster', 'templates'],
  refetchIntervalMs: MINUTE_MS,
} as const;

export default function useCaseQuery(caseId: string): QueryState<CaseDetail> {
  const {member} = useProfile();
  const queuedActions = useSelector(selectQueuedActions);
  const {data, error, isFetching, refetch} = useBackendQuery(
    'getCase',
    {params: {caseId}},
    {...CASE_QUERY_OPTIONS, isPersisted: true},
  );
  const preview = useMemo(
    () => data && previewQueuedActions(data, queuedActions, member),
    [data, queuedActions, member],
  );
  return {data: preview, error, isFetching, refetch};
}
