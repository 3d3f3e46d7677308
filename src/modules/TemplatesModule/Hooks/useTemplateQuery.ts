import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';

export default function useTemplateQuery(
  templateId: string,
): BackendQuery<'getTemplate'> {
  return useBackendQuery(
    'getTemplate',
    {params: {templateId}},
    {topics: ['templates'], isPersisted: true},
  );
}
