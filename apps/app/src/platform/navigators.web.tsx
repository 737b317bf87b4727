// React Navigation's routers without its views. Those bring headers and animations that the app
// does not use in a browser, and a fifth of the first download. `Page` hides unfocused screens.
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';

interface NavigatorProps {
  id: undefined;
  children: ReactNode;
}

function StackNavigator(props: NavigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

interface TabNavigatorProps extends NavigatorProps {
  tabBar: (props: { state: NavigationState }) => ReactNode;
}

/** A tab is mounted when it is first opened, and then keeps its state. */
function TabNavigator({ tabBar, ...props }: TabNavigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const isOnTop = useIsFocused();
  const current = state.routes[state.index]!.key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  return (
    <NavigationContent>
      {opened.map((key) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
      {isOnTop && tabBar({ state })}
    </NavigationContent>
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);
export const createTabNavigator = createNavigatorFactory(TabNavigator);
