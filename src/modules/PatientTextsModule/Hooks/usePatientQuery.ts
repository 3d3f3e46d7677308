import useBackendQuery, {type BackendQuery} from '@hooks/useBackendQuery';

export default function usePatientQuery(
  patientId: string,
): BackendQuery<'getPatient'> {
  return useBackendQuery(
    'getPatient',
    {params: {patientId}},
    {topics: ['patients']},
  );
}
