import InitialsAvatar from '@components/InitialsAvatar';
import Touchable from '@components/Touchable';
import useIsWide from '@hooks/useIsWide';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import NoticesButton from '@modules/NoticesModule/Components/NoticesButton';
import {CommonActions, useNavigation} from '@react-navigation/native';
import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getSectionRouteName} from './sections';

export default function SectionHeaderActions(): ReactElement {
  const navigation = useNavigation();
  const {displayName} = useProfile().member;
  const isWide = useIsWide();
  return (
    <>
      <NoticesButton />
      {isWide && (
        <Touchable
          aria-label={translate('navigation.account', {name: displayName})}
          onPress={() =>
            navigation.dispatch(
              CommonActions.navigate(getSectionRouteName({screen: 'Settings'})),
            )
          }
          style={styles.account}>
          <InitialsAvatar name={displayName} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({account: {padding: spacing.xs}});
