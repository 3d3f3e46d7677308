import type {RouteInput, RouteName, RouteResponse} from '@core/api/routeTable';
import type {Topic} from '@core/api/schemas/sync';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {invalidateTopics} from '@utils/queryCache';
import useSession from './useSession';

type BackendMutation<Name extends RouteName> = UseMutationResult<
  RouteResponse<Name>,
  Error,
  RouteInput<Name>
>;

/** Refetches `changedTopics` afterwards, also on failure, since a refusal often means that the screen is out of date. */
export default function useBackendMutation<Name extends RouteName>(
  name: Name,
  changedTopics: readonly Topic[],
): BackendMutation<Name> {
  const {callApi} = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: RouteInput<Name>) => callApi(name, input),
    onSettled: () => {
      void invalidateTopics(queryClient, changedTopics);
    },
  });
}
