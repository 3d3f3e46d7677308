import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import ListRow from '@components/ListRow';
import MenuButton from '@components/MenuButton';
import type {MenuItems} from '@components/MenuSheet';
import QueryView from '@components/QueryView';
import SectionCard from '@components/SectionCard';
import type {Room} from '@core/api/schemas/facility';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import useRoomsQuery from '../Hooks/useRoomsQuery';
import RoomForm from './RoomForm';

export default function RoomsCard(): ReactElement {
  const query = useRoomsQuery();
  const update = useBackendMutation('updateRoom', ['facility']);
  const {showResult} = useSnackbar();
  const [editor, setEditor] = useState<{room?: Room}>();

  function setRoomActive({id, name}: Room, active: boolean): void {
    showResult(
      update.mutateAsync({params: {roomId: id}, body: {active}}),
      active
        ? translate('facility.roomReopened', {name})
        : translate('facility.roomRetired', {name}),
    );
  }

  function getMenuItems(room: Room): MenuItems {
    return [
      {
        label: translate('facility.rename'),
        icon: 'pencil-outline',
        onPress: () => setEditor({room}),
      },
      room.active
        ? {
            label: translate('facility.retire'),
            description: translate('facility.retireHint'),
            icon: 'archive-outline',
            onPress: () => setRoomActive(room, false),
          }
        : {
            label: translate('facility.reopen'),
            icon: 'restore',
            onPress: () => setRoomActive(room, true),
          },
    ];
  }

  return (
    <SectionCard
      title={translate('facility.rooms')}
      action={
        <ActionButton
          variant="text"
          icon="plus"
          label={translate('facility.addRoom')}
          onPress={() => setEditor({})}
        />
      }>
      <QueryView query={query}>
        {({rooms}) => (
          <View>
            {rooms.length === 0 && (
              <AppText tone="muted">{translate('facility.noRooms')}</AppText>
            )}
            {rooms.map(room => (
              <ListRow
                key={room.id}
                icon="door"
                title={room.name}
                subtitle={
                  room.active ? undefined : translate('facility.retired')
                }
                action={
                  <MenuButton
                    label={translate('common.optionsFor', {name: room.name})}
                    items={getMenuItems(room)}
                  />
                }
              />
            ))}
          </View>
        )}
      </QueryView>
      {editor && (
        <RoomForm room={editor.room} onClose={() => setEditor(undefined)} />
      )}
    </SectionCard>
  );
}
