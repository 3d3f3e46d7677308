import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';
import useProfile from '@modules/AccessModule/Hooks/useProfile';

export default function useMembersQuery(): BackendQuery<'listMembers'> {
  const {isAdmin} = useProfile();
  return useBackendQuery(
    'listMembers',
    {},
    {topics: ['roster'], enabled: isAdmin},
  );
}
