import IconAction from '@components/IconAction';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ROLE_LABELS} from '../Helpers/roleLabels';
import useProfile from '../Hooks/useProfile';
import AccountDeletionForm from './AccountDeletionForm';
import PasswordChangeForm from './PasswordChangeForm';
import ProfileForm from './ProfileForm';
import SignOutRow from './SignOutRow';

export default function AccountCard(): ReactElement {
  const {member, facility} = useProfile();
  const [sheet, setSheet] = useState<'profile' | 'password' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <SectionCard>
      <ListRow
        leading={<InitialsAvatar name={member.displayName} />}
        title={member.displayName}
        subtitle={joinDetails(ROLE_LABELS[member.role], facility.name)}
        action={
          <IconAction
            icon="pencil-outline"
            label={translate('access.editProfile')}
            onPress={() => setSheet('profile')}
          />
        }
      />
      <Divider />
      <View>
        <ListRow
          icon="lock-outline"
          title={translate('access.changePassword')}
          onPress={() => setSheet('password')}
        />
        <SignOutRow />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={translate('access.deleteAccount')}
          onPress={() => setSheet('delete')}
        />
      </View>
      {sheet === 'profile' && <ProfileForm onClose={closeSheet} />}
      {sheet === 'password' && <PasswordChangeForm onClose={closeSheet} />}
      {sheet === 'delete' && <AccountDeletionForm onClose={closeSheet} />}
    </SectionCard>
  );
}
