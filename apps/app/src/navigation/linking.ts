import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import { HOME, isSection, type NamedScreen, screens } from './screens';

const toPaths = (group: NamedScreen[]) =>
  Object.fromEntries(group.map(({ name, path }) => [name, path]));

const sectionPaths = { screens: toPaths(screens.filter(({ name }) => isSection(name))) };

/** The same paths serve as the browser's URLs and as `reliefmap://` links on a phone. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['reliefmap://'],
  config: {
    screens: {
      [HOME]: { path: '', ...sectionPaths },
      ...toPaths(screens.filter(({ name }) => !isSection(name))),
    },
  },
  // With no path, the navigator's own first screen applies: Welcome, or the map once signed in.
  getStateFromPath: (path, config) =>
    /^\/?(\?|$)/.test(path) ? undefined : getStateFromPath(path, config),
};
