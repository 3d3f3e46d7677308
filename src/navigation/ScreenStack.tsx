import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentProps, ComponentType, ReactElement} from 'react';
import ScreenFrameProvider from './ScreenFrameProvider';

type Props = Readonly<{
  screens: Record<string, ComponentType<never>>;
  firstScreen: string;
}>;

const Stack = createNativeStackNavigator();

const renderScreenFrame: ComponentProps<
  typeof Stack.Navigator
>['screenLayout'] = ({route, navigation, children}) => (
  <ScreenFrameProvider
    name={route.name}
    isFirstInSection={navigation.getState().routes[0]?.key === route.key}>
    {children}
  </ScreenFrameProvider>
);

export default function ScreenStack({
  screens,
  firstScreen,
}: Props): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenFrame}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
