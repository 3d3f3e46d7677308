import EmptyState from '@components/EmptyState';
import QueryView from '@components/QueryView';
import SectionCard from '@components/SectionCard';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import RoomSelect from '@modules/FacilityModule/Components/RoomSelect';
import useRoomsQuery from '@modules/FacilityModule/Hooks/useRoomsQuery';
import {useState, type ReactElement} from 'react';
import StaffingEditor from './StaffingEditor';

type Props = Readonly<{date: string}>;

export default function FillRolesTool({date}: Props): ReactElement {
  const rooms = useRoomsQuery().data?.rooms.filter(({active}) => active) ?? [];
  const [roomId, setRoomId] = useState('');
  const query = useBackendQuery(
    'proposeStaffing',
    {body: {date, roomId: roomId || undefined}},
    {topics: [], isSnapshot: true},
  );
  return (
    <QueryView query={query} loadingMessage={translate('staffing.solving')}>
      {proposal => (
        <StaffingEditor
          key={query.dataUpdatedAt}
          proposal={proposal}
          header={
            <SectionCard>
              <RoomSelect
                rooms={rooms}
                value={roomId}
                onChange={setRoomId}
                includesAll
              />
            </SectionCard>
          }
          emptyState={
            <EmptyState
              icon="account-check-outline"
              title={translate('staffing.noOpenRoles')}
              message={translate('staffing.noOpenRolesHint')}
            />
          }
        />
      )}
    </QueryView>
  );
}
