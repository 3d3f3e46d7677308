import Select from '@components/inputs/Select';
import type {Room} from '@core/api/schemas/facility';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{
  rooms: readonly Room[];
  value: string;
  onChange(roomId: string): void;
  /** Offers "All rooms", whose value is an empty string. */
  includesAll?: boolean;
}>;

export default function RoomSelect({
  rooms,
  includesAll,
  ...selectProps
}: Props): ReactElement {
  const options = rooms.map(({id, name}) => ({value: id, label: name}));
  return (
    <Select
      {...selectProps}
      label={translate('cases.room')}
      options={
        includesAll
          ? [{value: '', label: translate('facility.allRooms')}, ...options]
          : options
      }
    />
  );
}
