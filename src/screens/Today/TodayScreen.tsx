import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import formatDate from '@helpers/formatDate';
import joinDetails from '@helpers/joinDetails';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import OnboardingCard from '@modules/FacilityModule/Components/OnboardingCard';
import SendingStatusCallout from '@modules/PatientTextsModule/Components/SendingStatusCallout';
import BookingSheet from '@modules/SchedulingModule/Components/Booking/BookingSheet';
import DateButton from '@modules/SchedulingModule/Components/DateButton';
import DayCaseList from '@modules/SchedulingModule/Components/Today/DayCaseList';
import WeekStrip from '@modules/SchedulingModule/Components/Today/WeekStrip';
import useDayCasesQuery from '@modules/SchedulingModule/Hooks/useDayCasesQuery';
import useSelectedDate from '@modules/SchedulingModule/Hooks/useSelectedDate';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

type Props = StaticScreenProps<{date: string} | undefined>;

export default function TodayScreen({route}: Props): ReactElement {
  const {isAdmin} = useProfile();
  const [date, setDate] = useSelectedDate(route.params?.date);
  const query = useDayCasesQuery(date);
  const bookingSheet = useDisclosure();
  const count = query.data?.length ?? 0;
  return (
    <Screen
      title={translate('navigation.today')}
      subtitle={joinDetails(
        formatDate(date),
        count > 0 && translate('cases.count', {count}),
      )}
      toolbar={<WeekStrip date={date} onChange={setDate} />}
      actions={<DateButton date={date} onChange={setDate} />}
      addAction={
        isAdmin && count > 0
          ? {label: translate('booking.schedule'), onPress: bookingSheet.open}
          : undefined
      }>
      <QueryView query={query}>
        {cases => (
          <DayCaseList
            cases={cases}
            header={
              isAdmin && (
                <>
                  <SendingStatusCallout />
                  <OnboardingCard />
                </>
              )
            }
            onSchedule={isAdmin ? bookingSheet.open : undefined}
          />
        )}
      </QueryView>
      {bookingSheet.isOpen && (
        <BookingSheet target={{date}} onClose={bookingSheet.close} />
      )}
    </Screen>
  );
}
