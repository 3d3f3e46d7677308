import Screen from '@components/Screen';
import formatDate from '@helpers/formatDate';
import translate from '@locales/translate';
import CheckInQueue from '@modules/CheckInModule/Components/CheckInQueue';
import DateButton from '@modules/SchedulingModule/Components/DateButton';
import useSelectedDate from '@modules/SchedulingModule/Hooks/useSelectedDate';
import type {ReactElement} from 'react';

export default function CheckInScreen(): ReactElement {
  const [date, setDate] = useSelectedDate();
  return (
    <Screen
      title={translate('journey.checkIn')}
      subtitle={formatDate(date)}
      actions={<DateButton date={date} onChange={setDate} />}>
      <CheckInQueue date={date} />
    </Screen>
  );
}
