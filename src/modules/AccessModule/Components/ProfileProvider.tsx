import QueryView from '@components/QueryView';
import useBackendQuery from '@hooks/useBackendQuery';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {findSupportedZoneName} from '../Helpers/regions';
import {ProfileContext} from '../Hooks/useProfile';

export default function ProfileProvider({
  children,
}: Readonly<PropsWithChildren>): ReactElement {
  const query = useBackendQuery(
    'getProfile',
    {},
    {topics: ['facility', 'roster'], isPersisted: true},
  );
  const {data} = query;
  const profile = useMemo(
    () =>
      data
        ? {
            member: data.member,
            facility: {
              ...data.facility,
              timezone: findSupportedZoneName(data.facility.timezone),
            },
            isAdmin: data.member.role === 'admin',
          }
        : null,
    [data],
  );
  return (
    <QueryView query={query}>
      {() => <ProfileContext value={profile}>{children}</ProfileContext>}
    </QueryView>
  );
}
