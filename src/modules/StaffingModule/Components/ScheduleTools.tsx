import ActionButton from '@components/ActionButton';
import MenuButton from '@components/MenuButton';
import type {MenuItems} from '@components/MenuSheet';
import useIsWide from '@hooks/useIsWide';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

type Props = Readonly<{date: string}>;

export default function ScheduleTools({date}: Props): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const fillRoles = {
    label: translate('staffing.fillRoles'),
    icon: 'account-multiple-plus-outline' as const,
    onPress: (): void => navigation.navigate('FillRoles', {date}),
  };
  const items: MenuItems = [
    !isWide && {...fillRoles, description: translate('staffing.fillRolesHint')},
    {
      label: translate('staffing.roomTeam'),
      description: translate('staffing.roomTeamHint'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('RoomTeam', {date}),
    },
    {
      label: translate('staffing.moveList'),
      description: translate('staffing.moveListHint'),
      icon: 'clock-edit-outline',
      onPress: () => navigation.navigate('MoveList', {date}),
    },
    {
      label: translate('staffing.import.title'),
      description: translate('staffing.import.hint'),
      icon: 'file-table-outline',
      onPress: () => navigation.navigate('Import', {date}),
    },
  ];
  return (
    <>
      <MenuButton label={translate('staffing.menu')} items={items} />
      {isWide && <ActionButton variant="outlined" {...fillRoles} />}
    </>
  );
}
