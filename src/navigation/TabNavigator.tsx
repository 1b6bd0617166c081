import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ReservedEdge } from '../components/layout/ReservedEdge';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { usePhoneLandscape } from '../hooks/usePhoneLandscape';
import { useHasSetlists } from '../queries/useHasSetlists';
import { SetlistsScreen } from '../screens/setlists/SetlistsScreen';
import { SongsScreen } from '../screens/songs/SongsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParams } from './routes';
import { TAB_RAIL_WIDTH, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** An empty library shows only Setlists, without the tab bar. */
export function TabNavigator(): ReactNode {
  const hasSetlists = useHasSetlists();
  const hasTabBar = !useKeyboardVisible() && hasSetlists;
  const tabBarPosition = usePhoneLandscape() ? 'left' : 'bottom';

  function renderTabBar(props: BottomTabBarProps): ReactNode {
    return hasTabBar && <TabBar {...props} />;
  }

  function renderTabLayout({ children }: PropsWithChildren): ReactElement {
    return (
      <ReservedEdge edge={hasTabBar ? tabBarPosition : null} width={TAB_RAIL_WIDTH}>
        {children}
      </ReservedEdge>
    );
  }

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={renderTabLayout}
    >
      <Tab.Screen name="Setlists" component={SetlistsScreen} />
      {hasSetlists && <Tab.Screen name="Songs" getComponent={() => SongsScreen} />}
      {hasSetlists && <Tab.Screen name="Today" getComponent={() => TodayScreen} />}
    </Tab.Navigator>
  );
}
