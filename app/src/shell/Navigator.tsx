import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode, use } from 'react';
import { Platform, View } from 'react-native';
import { type Feature, FeaturesContext } from '../navigation';
import { ScreenBoundary } from './ScreenBoundary';
import { ScreenFocus } from './ScreenFocus';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

interface StackScreen {
  path: string;
  component: ComponentType<object>;
}

/** Each feature's types have already tied its screens to their parameters. */
export function stackScreens(features: readonly Feature[]): [string, StackScreen][] {
  return features.flatMap(({ screens = {} }) =>
    Object.entries(screens as Record<string, StackScreen>),
  );
}

/** A browser keeps the tabs that were visited in the page, where the Tab key would reach them. */
function TabPage({ children }: { children: ReactNode }): ReactElement {
  const inert = !useIsFocused();
  return (
    <View style={{ flex: 1 }} {...Platform.select<object>({ web: { inert } })}>
      <ScreenBoundary tab>{children}</ScreenBoundary>
    </View>
  );
}

function Tabs(): ReactElement {
  const tabs = use(FeaturesContext).flatMap(({ tab }) => tab ?? []);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, component: Component }) => (
        <Tab.Screen key={name} name={name}>
          {() => (
            <TabPage>
              <Component />
            </TabPage>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocus>{children}</ScreenFocus>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {stackScreens(use(FeaturesContext)).map(([name, { component: Component }]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) => (
            <ScreenBoundary key={JSON.stringify(route.params)}>
              <Component {...route.params} />
            </ScreenBoundary>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
