import type {LinkingOptions, ParamListBase} from '@react-navigation/native';
import {APP_SCREENS, AUTH_SCREENS} from './screens';
import {getSectionRouteName, SECTIONS} from './sections';

function getPaths(
  screens: Record<string, {path: string}>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(screens).map(([name, {path}]) => [name, path]),
  );
}

const sectionConfigs = SECTIONS.map(section => {
  const config = {
    path: APP_SCREENS[section.screen].path,
    initialRouteName: section.screen,
    screens: {...getPaths(APP_SCREENS), [section.screen]: ''},
  };
  return [getSectionRouteName(section), config] as const;
});

/** A link names a section and then a screen in it, such as suiteday://today/case/{id}. */
const linking = {
  prefixes: ['suiteday://'],
  config: {
    screens: {...getPaths(AUTH_SCREENS), ...Object.fromEntries(sectionConfigs)},
  },
} as LinkingOptions<ParamListBase>;

export default linking;
