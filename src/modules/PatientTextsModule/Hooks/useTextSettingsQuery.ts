import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';

export default function useTextSettingsQuery(): BackendQuery<'getTextSettings'> {
  return useBackendQuery('getTextSettings', {}, {topics: ['facility']});
}
