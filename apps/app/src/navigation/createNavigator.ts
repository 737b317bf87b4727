import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';

import { HOME, isEntrance, isSection, workplaceOf } from './screens';
import type { Navigator } from './useNavigator';

/** Lets screens name a destination without knowing whether it is a tab or a stacked screen. */
export function createNavigator() {
  const container = createNavigationContainerRef<ParamListBase>();

  function open(name: string, params?: object) {
    const current = container.getCurrentRoute();
    if (isSection(name)) {
      container.navigate(HOME, { screen: name, params }, { pop: true });
    } else if (current?.name !== name || !isSame(current.params, params)) {
      container.dispatch(StackActions.push(name, params));
    }
  }

  function restart(name: string, params?: object) {
    const home = (section: string, sectionParams?: object) => ({
      name: HOME,
      state: { routes: [{ name: section, params: sectionParams }] },
    });
    const beneath = name === 'Welcome' ? [] : [home('Map')];
    const routes = isSection(name) ? [home(name, params)] : [...beneath, { name, params }];
    container.resetRoot({ index: routes.length - 1, routes });
  }

  const navigator: Navigator = {
    open,
    restart,
    restartFor: (role) => restart(workplaceOf(role)),
    replace(name: string, params?: object) {
      if (isSection(name) || isSection(container.getCurrentRoute()?.name ?? '')) open(name, params);
      else container.dispatch(StackActions.replace(name, params));
    },
    back() {
      if (container.canGoBack()) container.goBack();
      else restart('Map');
    },
    enter() {
      const state = container.getRootState();
      const routes = state?.routes.filter(({ name }) => !isEntrance(name)) ?? [];
      if (!state || routes.length === 0) restart('Map');
      else container.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    },
    setParams: (params) => container.setParams(params),
  };
  return { container, navigator };
}

/** A second tap on a slow phone must not open a second copy. */
function isSame(params: object = {}, other: object = {}): boolean {
  return JSON.stringify(params) === JSON.stringify(other);
}
