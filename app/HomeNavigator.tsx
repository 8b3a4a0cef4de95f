import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { TabBar } from '@/components/layout';
import { Row, Stack } from '@/components/ui';
import { FirstStandScreen } from '@/features/stands';
import { CurrentStandContext } from '@/hooks';
import { playHapticTap } from '@/services/haptics';
import { useLayout } from '@/theme';
import type { RouteName, TabParams } from '@/types/navigation';
import { signedInRoutes } from './routes';
import { TabContainer } from './TabContainer';
import { TabPreloader } from './TabPreloader';
import { useTabs, type Tab } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

function BottomTabBar({ state, navigation }: BottomTabBarProps) {
  const tabs = useTabs();
  if (useLayout().isWide) return null;
  function selectTab(tab: Tab) {
    playHapticTap();
    navigation.navigate(tab.key);
  }
  return <TabBar items={tabs} activeKey={state.routeNames[state.index]} onSelect={selectTab} />;
}

export function HomeNavigator() {
  const tabs = useTabs();
  if (!use(CurrentStandContext)) return <FirstStandScreen />;
  return (
    <TabPreloader tabCount={tabs.length}>
      <Tabs.Navigator
        // A browser would detach with `display: none`, in which FlashList cannot measure its rows.
        detachInactiveScreens={Platform.OS !== 'web'}
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={({ route, children }) => (
          <TabContainer index={tabs.findIndex(({ key }) => key === route.name)}>{children}</TabContainer>
        )}
        tabBar={(props) => <BottomTabBar {...props} />}
      >
        {tabs.map(({ key, component }) => (
          <Tabs.Screen key={key} name={key} component={component} />
        ))}
      </Tabs.Navigator>
    </TabPreloader>
  );
}

/** After a link or a reload, the screens of Admin are open above the first tab. */
function findActiveTabKey({ routes: [homeRoute, openedRoute] }: NavigationState): string | undefined {
  if (openedRoute && signedInRoutes[openedRoute.name as RouteName]?.path.startsWith('admin/')) return 'Admin';
  return homeRoute && getFocusedRouteNameFromRoute(homeRoute);
}

interface SideRailLayoutProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** On a wide screen the tabs stay visible beside every screen of the root stack. */
export function SideRailLayout({ state, navigation, children }: SideRailLayoutProps) {
  const tabs = useTabs();
  const hasRail = useLayout().isWide && use(CurrentStandContext) !== null;
  const activeKey = findActiveTabKey(state) ?? tabs[0]?.key;
  return (
    <Row fill gap="none" align="stretch">
      {hasRail && (
        <TabBar
          isRail
          items={tabs}
          activeKey={activeKey}
          onSelect={(tab) => navigation.dispatch(StackActions.popTo('Home', { screen: tab.key }))}
        />
      )}
      <Stack fill>{children}</Stack>
    </Row>
  );
}
