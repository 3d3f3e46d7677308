import type {CaseDetail, CaseSummary} from '@core/api/schemas/cases';
import {addDays} from '@core/rules/zonedTime';
import type {QueryState} from '@helpers/combineQueries';
import useBackendQuery from '@hooks/useBackendQuery';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useToday from '@modules/AccessModule/Hooks/useToday';
import {selectQueuedActions} from '@modules/SyncModule/State/queueSlice';
import {useQueryClient} from '@tanstack/react-query';
import {getQueryKey} from '@utils/queryCache';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import previewQueuedActions from '../Helpers/previewQueuedActions';
import {CASE_QUERY_OPTIONS} from './useCaseQuery';

export default function useDayCasesQuery(
  date: string,
  enabled: boolean = true,
): QueryState<CaseSummary[]> {
  const {member} = useProfile();
  const today = useToday();
  const queryClient = useQueryClient();
  const queuedActions = useSelector(selectQueuedActions);
  // The cache is written whole, so it keeps only the days that are worked from.
  const isPersisted = date >= addDays(today, -1) && date <= addDays(today, 3);
  const {data, error, isFetching, refetch} = useBackendQuery(
    'listCases',
    {query: {date}},
    {...CASE_QUERY_OPTIONS, isPersisted, enabled},
  );

  const cases = useMemo(() => {
    const pendingIds = new Set(queuedActions.map(({params}) => params.caseId));
    return data?.cases.map(summary => {
      if (!pendingIds.has(summary.id)) {
        return summary;
      }
      const detail = queryClient.getQueryData<CaseDetail>(
        getQueryKey('getCase', {params: {caseId: summary.id}}),
      );
      return previewQueuedActions(
        {...detail, ...summary},
        queuedActions,
        member,
      );
    });
  }, [data, queuedActions, member, queryClient]);
  return {data: cases, error, isFetching, refetch};
}
