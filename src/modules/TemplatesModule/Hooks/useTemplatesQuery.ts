import {canActAsSurgeon} from '@core/rules/access';
import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';
import useProfile from '@modules/AccessModule/Hooks/useProfile';

export default function useTemplatesQuery(): BackendQuery<'listTemplates'> {
  const {member} = useProfile();
  return useBackendQuery(
    'listTemplates',
    {},
    {
      topics: ['templates', 'roster'],
      isPersisted: true,
      enabled: canActAsSurgeon(member),
    },
  );
}
