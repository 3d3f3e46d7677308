import {hasAccess} from '@core/rules/access';
import useIsWide from '@hooks/useIsWide';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import {layout} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BottomBar from './BottomBar';
import NavigationRail, {RAIL_WIDTH} from './NavigationRail';
import {APP_SCREENS} from './screens';
import ScreenStack from './ScreenStack';
import {
  getSectionRouteName,
  SECTIONS,
  type Section,
  type SectionBarProps,
} from './sections';

type NavigatorProps = {
  state: NavigationState;
  navigation: {dispatch(action: NavigationAction): void};
};

const Drawer = createDrawerNavigator();

/** One stack per section. A wide screen shows the drawer as a permanent rail; a phone shows a bottom bar instead. */
export default function SectionNavigator(): ReactElement {
  const {role} = useProfile().member;
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const sections = SECTIONS.filter(({access}) => hasAccess(role, access));

  function getBarProps({state, navigation}: NavigatorProps): SectionBarProps {
    function selectSection(section: Section): void {
      const activeStack = state.routes[state.index]?.state;
      const isReselected =
        section === sections[state.index] && Boolean(activeStack?.index);
      navigation.dispatch(
        isReselected
          ? {...StackActions.popToTop(), target: activeStack?.key}
          : CommonActions.navigate(getSectionRouteName(section)),
      );
    }
    return {sections, activeIndex: state.index, onSelect: selectSection};
  }

  function renderRail(props: NavigatorProps): ReactNode {
    return isWide && <NavigationRail {...getBarProps(props)} />;
  }

  function renderWithBottomBar({
    children,
    ...props
  }: NavigatorProps & {children: ReactNode}): ReactElement {
    const isAtFirstScreen =
      !props.state.routes[props.state.index]?.state?.index;
    return (
      <View style={layout.fill}>
        {children}
        {!isWide && isAtFirstScreen && <BottomBar {...getBarProps(props)} />}
      </View>
    );
  }

  return (
    <Drawer.Navigator
      drawerContent={renderRail}
      layout={renderWithBottomBar}
      screenOptions={{
        headerShown: false,
        drawerType: 'permanent',
        drawerStyle: [
          styles.drawer,
          {width: isWide ? RAIL_WIDTH + insets.left : 0},
        ],
      }}>
      {sections.map(section => (
        <Drawer.Screen key={section.screen} name={getSectionRouteName(section)}>
          {() => (
            <ScreenStack screens={APP_SCREENS} firstScreen={section.screen} />
          )}
        </Drawer.Screen>
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {borderRightWidth: 0, borderEndWidth: 0},
});
