import FormSheet from '@components/FormSheet';
import TextField from '@components/inputs/TextField';
import {roomInput, type Room} from '@core/api/schemas/facility';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{room?: Room; onClose(): void}>;

export default function RoomForm({room, onClose}: Props): ReactElement {
  const creation = useBackendMutation('createRoom', ['facility']);
  const update = useBackendMutation('updateRoom', ['facility']);
  const form = useSchemaForm(
    roomInput,
    {name: room?.name ?? ''},
    async body => {
      await (room
        ? update.mutateAsync({params: {roomId: room.id}, body})
        : creation.mutateAsync({body}));
      onClose();
    },
  );
  return (
    <FormSheet
      title={
        room ? translate('facility.renameRoom') : translate('facility.addRoom')
      }
      form={form}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={translate('facility.roomName')}
        hint={translate('facility.roomNameHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
