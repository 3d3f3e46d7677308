import Screen from '@components/Screen';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import AnalyticsPage from '@modules/InsightsModule/Components/AnalyticsPage';
import type {ReactElement} from 'react';

export default function AnalyticsScreen(): ReactElement {
  const {facility, isAdmin} = useProfile();
  return (
    <Screen
      title={translate('navigation.analytics')}
      subtitle={isAdmin ? facility.name : translate('insights.ownCases')}>
      <AnalyticsPage />
    </Screen>
  );
}
