import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';
import useDebouncedValue from '@hooks/useDebouncedValue';

export default function usePatientSearchQuery(
  search: string,
): BackendQuery<'listPatients'> {
  return useBackendQuery(
    'listPatients',
    {query: {search: useDebouncedValue(search)}},
    {topics: ['patients'], keepsPreviousData: true},
  );
}
