import IconAction from '@components/IconAction';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import useNoticesQuery from '../Hooks/useNoticesQuery';

export default function NoticesButton(): ReactElement {
  const navigation = useNavigation();
  const count = useNoticesQuery().data?.unreadCount ?? 0;
  const label =
    count > 0
      ? translate('notices.unreadLabel', {count})
      : translate('notices.title');
  return (
    <IconAction
      icon="bell-outline"
      label={label}
      badgeCount={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
