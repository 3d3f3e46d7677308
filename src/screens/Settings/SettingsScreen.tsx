import ListRow from '@components/ListRow';
import Screen from '@components/Screen';
import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import translate from '@locales/translate';
import AccountCard from '@modules/AccessModule/Components/AccountCard';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import NotificationPreferencesCard from '@modules/NoticesModule/Components/NotificationPreferencesCard';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const {isAdmin} = useProfile();
  return (
    <Screen title={translate('navigation.settings')}>
      <ScrollPage>
        <AccountCard />
        {isAdmin && (
          <SectionCard>
            <ListRow
              hasChevron
              icon="hospital-building"
              title={translate('facility.title')}
              subtitle={translate('facility.settingsHint')}
              onPress={() => navigation.navigate('Facility')}
            />
            <ListRow
              hasChevron
              icon="message-text-outline"
              title={translate('texts.settings')}
              subtitle={translate('texts.settingsHint')}
              onPress={() => navigation.navigate('TextSettings')}
            />
          </SectionCard>
        )}
        <NotificationPreferencesCard />
      </ScrollPage>
    </Screen>
  );
}
