import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useSession } from '@/domains/session/session.provider';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { EmptyDetailPane } from './components/empty-detail-pane';
import { TabBar } from './components/tab-bar';
import type { TabParamList } from './routes.types';
import { getTabs } from './tabs.config';

const Tab = createBottomTabNavigator<TabParamList>();

/** In a wide window `PaneLayout` shows the lists, and a tab's own screen is the empty detail pane. */
export function HomeNavigator(): ReactElement {
  const isWide = useBreakpoint('medium');
  const tabs = getTabs(useSession().user.roles);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <TabBar
            tabs={tabs}
            selectedTab={tabs[state.index]}
            onSelect={(tabName) => navigation.navigate(tabName)}
          />
        )
      }
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name}>
          {() => (isWide ? <EmptyDetailPane tab={tab} /> : <tab.ListScreen />)}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
