import useServices from '@hooks/useServices';
import useSession from '@hooks/useSession';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

/** Registers this device once per session. The data is false if there is no push channel or permission is denied. */
export default function usePushRegistration(): UseQueryResult<boolean> {
  const {pushChannel} = useServices();
  const {callApi} = useSession();
  return useQuery({
    queryKey: ['pushRegistration'],
    staleTime: Infinity,
    queryFn: async () => {
      const pushToken = await pushChannel?.register();
      if (pushToken) {
        await callApi('savePushToken', {body: {pushToken}});
      }
      return Boolean(pushToken);
    },
  });
}
