import type {LinkingOptions, ParamListBase} from '@react-navigation/native';
import {APP_PATHS, AUTH_PATHS} from './screenPaths';
import {getSectionRouteName, SECTIONS} from './sections';

const sectionConfigs = SECTIONS.map(section => {
  const config = {
    path: APP_PATHS[section.screen],
    initialRouteName: section.screen,
    screens: {...APP_PATHS, [section.screen]: ''},
  };
  return [getSectionRouteName(section), config] as const;
});

/** A link names a section and then a screen in it, such as suiteday://today/case/{id}. */
const linking = {
  prefixes: ['suiteday://'],
  config: {
    screens: {...AUTH_PATHS, ...Object.fromEntries(sectionConfigs)},
  },
} as LinkingOptions<ParamListBase>;

export default linking;
