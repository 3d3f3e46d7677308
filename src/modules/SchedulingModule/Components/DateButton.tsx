import IconAction from '@components/IconAction';
import WallTimePicker from '@components/inputs/WallTimePicker';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{date: string; onChange(date: string): void}>;

export default function DateButton({date, onChange}: Props): ReactElement {
  const picker = useDisclosure();
  return (
    <>
      <IconAction
        icon="calendar-month-outline"
        label={translate('cases.chooseDate')}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <WallTimePicker
          mode="date"
          title={translate('cases.chooseDate')}
          value={date}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
