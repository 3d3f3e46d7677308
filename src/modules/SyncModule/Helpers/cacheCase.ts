import type {RouteResponse} from '@core/api/routeTable';
import {caseSummarySchema, type CaseDetail} from '@core/api/schemas/cases';
import {QueryClient} from '@tanstack/react-query';
import {getQueryKey, invalidateTopics} from '@utils/queryCache';

/** Puts a case from a write's response into its detail query and into each cached list that has it. */
export default function cacheCase(
  queryClient: QueryClient,
  detail: CaseDetail,
): void {
  queryClient.setQueryData(
    getQueryKey('getCase', {params: {caseId: detail.id}}),
    detail,
  );
  const summary = caseSummarySchema.parse(detail);
  queryClient.setQueriesData<RouteResponse<'listCases'>>(
    {queryKey: ['listCases']},
    list =>
      list?.cases.some(({id}) => id === summary.id)
        ? {
            cases: list.cases.map(other =>
              other.id === summary.id ? summary : other,
            ),
          }
        : undefined,
  );
  // Updates the other cases' forecasts, and restarts any fetch that began before the write.
  void invalidateTopics(queryClient, ['cases']);
}
