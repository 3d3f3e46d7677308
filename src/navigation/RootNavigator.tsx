import ProfileProvider from '@modules/AccessModule/Components/ProfileProvider';
import {selectSignedInMemberId} from '@modules/AccessModule/State/sessionSlice';
import useScreenCounter from '@modules/InsightsModule/Hooks/useScreenCounter';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {Portal} from 'react-native-paper';
import {useSelector} from 'react-redux';
import linking from './linking';
import {AUTH_SCREENS} from './screens';
import ScreenStack from './ScreenStack';
import SectionNavigator from './SectionNavigator';
import SessionTasks from './SessionTasks';

export default function RootNavigator(): ReactElement {
  const memberId = useSelector(selectSignedInMemberId);
  const {dark, colors} = useAppTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const countScreen = useScreenCounter();
  const countCurrentScreen = (): void =>
    countScreen(navigationRef.getCurrentRoute()?.name);
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{
        ...baseTheme,
        colors: {
          ...baseTheme.colors,
          background: colors.background,
          card: colors.surface,
        },
      }}
      documentTitle={{enabled: false}}
      onReady={countCurrentScreen}
      onStateChange={countCurrentScreen}>
      {memberId ? (
        <ProfileProvider key={memberId}>
          <SessionTasks />
          <Portal.Host>
            <SectionNavigator />
          </Portal.Host>
        </ProfileProvider>
      ) : (
        <Portal.Host>
          <ScreenStack screens={AUTH_SCREENS} firstScreen="SignIn" />
        </Portal.Host>
      )}
    </NavigationContainer>
  );
}
