import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';

export default function useRoomsQuery(): BackendQuery<'listRooms'> {
  return useBackendQuery('listRooms', {}, {topics: ['facility']});
}
