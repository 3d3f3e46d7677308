import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';
import useToday from '@modules/AccessModule/Hooks/useToday';

export default function useFailedTextsQuery(): BackendQuery<'listFailedTexts'> {
  return useBackendQuery(
    'listFailedTexts',
    {query: {date: useToday()}},
    {topics: ['cases', 'patients']},
  );
}
