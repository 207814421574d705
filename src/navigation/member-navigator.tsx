import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useMember } from '@/session/use-session';

import { hasAccess } from './access';
import { NotPermittedScreen } from './not-permitted-screen';
import type { RootParamList, TabParamList } from './routes';
import { SCREENS, type ScreenName } from './screens';
import { TabBar } from './tab-bar';
import { getStackedNames, getTabNames } from './tabs';

const Stack = createNativeStackNavigator<RootParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function getPermittedComponent(name: ScreenName, member: Schemas['Member']): ComponentType {
  const { access, component } = SCREENS[name];
  // SCREENS has already checked each component's props against its route.
  return hasAccess(member, access) ? (component as ComponentType) : NotPermittedScreen;
}

function TabNavigator(): ReactElement {
  const member = useMember();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {getTabNames(member.role).map((name) => (
        <Tab.Screen key={name} name={name} component={getPermittedComponent(name, member)} />
      ))}
    </Tab.Navigator>
  );
}

/** Identifies the record that a screen shows, from parameters such as `tripId`. */
function getRecordKey(params: object = {}): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => name.endsWith('Id')));
}

export function MemberNavigator(): ReactElement {
  const member = useMember();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A deep link reuses the open screen. Remounting keeps one record's sheet or form from saving to another.
      screenLayout={({ route, children }) => <Fragment key={getRecordKey(route.params)}>{children}</Fragment>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {getStackedNames(member.role).map((name) => (
        <Stack.Screen key={name} name={name} component={getPermittedComponent(name, member)} />
      ))}
    </Stack.Navigator>
  );
}
