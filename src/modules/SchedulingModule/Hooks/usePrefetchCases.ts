import type {CaseDetail, CaseSummary} from '@core/api/schemas/cases';
import {sortBy} from '@core/collections';
import {getTeamMemberIds} from '@core/rules/access';
import {isRunning, isUpcoming} from '@core/rules/caseStates';
import {MINUTE_MS} from '@core/rules/spans';
import useSession from '@hooks/useSession';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useToday from '@modules/AccessModule/Hooks/useToday';
import {useQueryClient} from '@tanstack/react-query';
import {getQueryKey, PERSISTED_GC_TIME_MS} from '@utils/queryCache';
import {useEffect} from 'react';
import {CASE_QUERY_OPTIONS} from './useCaseQuery';
import useDayCasesQuery from './useDayCasesQuery';

const MAX_PREFETCHED_CASES = 40;
const PREFETCH_STALE_TIME_MS = 10 * MINUTE_MS;

/** Caches today's unfinished cases before they are opened, the member's own first, so that they open offline. */
export default function usePrefetchCases(): void {
  const {member} = useProfile();
  const {callApi} = useSession();
  const queryClient = useQueryClient();
  const {data: cases} = useDayCasesQuery(useToday());

  useEffect(() => {
    let isCancelled = false;
    async function prefetchCases(
      summaries: readonly CaseSummary[],
    ): Promise<void> {
      for (const {id, revision, state} of summaries) {
        const input = {params: {caseId: id}};
        const queryKey = getQueryKey('getCase', input);
        const cached = queryClient.getQueryState<CaseDetail>(queryKey);
        const isCurrent =
          cached?.data?.revision === revision &&
          cached.data.state === state &&
          Date.now() - cached.dataUpdatedAt < PREFETCH_STALE_TIME_MS;
        if (!isCurrent && !isCancelled) {
          await queryClient.prefetchQuery({
            queryKey,
            queryFn: () => callApi('getCase', input),
            meta: {...CASE_QUERY_OPTIONS, isPersisted: true},
            gcTime: PERSISTED_GC_TIME_MS,
            staleTime: 0,
          });
        }
      }
    }
    const unfinishedCases =
      cases?.filter(summary => isUpcoming(summary) || isRunning(summary)) ?? [];
    void prefetchCases(
      sortBy(
        unfinishedCases,
        summary => !getTeamMemberIds(summary).includes(member.id),
      ).slice(0, MAX_PREFETCHED_CASES),
    );
    return () => {
      isCancelled = true;
    };
  }, [cases, member.id, callApi, queryClient]);
}
