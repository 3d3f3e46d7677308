import AppIcon, {type IconName} from '@components/AppIcon';
import SnackbarProvider from '@components/SnackbarProvider';
import type {AppServices} from '@hooks/useServices';
import RootNavigator from '@navigation/RootNavigator';
import RuntimeProvider from '@runtime/RuntimeProvider';
import {layout} from '@styles/layout';
import {darkTheme, lightTheme} from '@styles/theme';
import type {ComponentProps, ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

type Props = Readonly<{services: AppServices}>;

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, size, color}) => (
    <AppIcon name={name as IconName} size={size} color={color} />
  ),
};

export default function App({services}: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <PaperProvider
          settings={PAPER_SETTINGS}
          theme={isDark ? darkTheme : lightTheme}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <RuntimeProvider services={services}>
            <SnackbarProvider>
              <RootNavigator />
            </SnackbarProvider>
          </RuntimeProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
