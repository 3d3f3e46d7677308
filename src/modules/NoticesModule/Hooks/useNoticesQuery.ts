import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';

export default function useNoticesQuery(): BackendQuery<'listNotices'> {
  return useBackendQuery('listNotices', {}, {topics: ['notices']});
}
