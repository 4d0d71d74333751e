import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { difference } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';

import { useSession } from '@/domains/session/session.provider';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { EmptyDetailPane } from './components/empty-detail-pane';
import { renderScreenLayout } from './components/render-screen-layout';
import { TabBar } from './components/tab-bar';
import type { TabParamList } from './routes.types';
import { getStackedPages, getTabs } from './tabs.config';
import type { TabDefinition } from './tabs.types';

const Tab = createBottomTabNavigator<TabParamList>();

/** In a wide window `PaneLayout` shows the lists, and a list tab's own screen is the empty detail pane. */
const TabContent = memo(function TabContent({ tab }: { tab: TabDefinition }): ReactElement {
  const isWide = useBreakpoint('medium');
  if ('PageScreen' in tab) return <tab.PageScreen />;
  return isWide ? <EmptyDetailPane tab={tab} /> : <tab.ListScreen />;
});

export function HomeNavigator(): ReactElement {
  const isWide = useBreakpoint('medium');
  const { roles } = useSession().user;
  const tabs = difference(getTabs(roles), getStackedPages(roles));

  return (
    <Tab.Navigator
      initialRouteName={tabs.find((tab) => tab.name === 'Admin')?.name}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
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
          {() => <TabContent tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
