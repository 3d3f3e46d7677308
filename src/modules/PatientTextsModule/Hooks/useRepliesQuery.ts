import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';

export default function useRepliesQuery(): BackendQuery<'listReplies'> {
  return useBackendQuery('listReplies', {}, {topics: ['replies', 'patients']});
}
