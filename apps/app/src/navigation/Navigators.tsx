import { createStackNavigator, createTabNavigator } from '../platform/navigators';
import { frameScreen } from './ScreenFrame';
import { HOME, isSection, screens } from './screens';
import { TabBar } from './TabBar';

const Stack = createStackNavigator();
const Tabs = createTabNavigator();

const framed = screens.map((screen) => ({ name: screen.name, component: frameScreen(screen) }));
const sections = framed.filter(({ name }) => isSection(name));
const stacked = framed.filter(({ name }) => !isSection(name));

/** Screens draw their own header. */
const SCREEN_OPTIONS = { headerShown: false };

function Home() {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={SCREEN_OPTIONS}
      tabBar={({ state }) => <TabBar section={state.routes[state.index]?.name} />}
    >
      {sections.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function RootStack({ startsAtWelcome }: { startsAtWelcome: boolean }) {
  return (
    <Stack.Navigator
      initialRouteName={startsAtWelcome ? 'Welcome' : HOME}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name={HOME} component={Home} />
      {stacked.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
