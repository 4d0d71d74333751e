import {
  getFocusedRouteNameFromRoute,
  type Route,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '@/domains/session/session.provider';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { SelectedRouteContext } from '@/infrastructure/navigation/use-selected-route.hook';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import type { TabName } from '../routes.types';
import { getStackedPages, getTabs } from '../tabs.config';
import type { TabDefinition } from '../tabs.types';
import { DocumentTitle } from './document-title';
import { LayoutErrorBoundary } from './layout-error-boundary';
import { NavigationRail } from './navigation-rail';

/** A detail that was opened by its URL has no focused tab below it and selects the tab that lists it. */
function findSelectedTab(
  tabs: TabDefinition[],
  [homeRoute, detailRoute]: Route<string>[],
): TabDefinition | undefined {
  const focusedTabName = homeRoute && getFocusedRouteNameFromRoute(homeRoute);
  const owningTab = tabs.find((tab) =>
    [tab.name, ...tab.detailRouteNames].some((routeName) => routeName === detailRoute?.name),
  );
  if (owningTab && 'PageScreen' in owningTab) return owningTab;
  return tabs.find((tab) => tab.name === focusedTabName) ?? owningTab ?? tabs[0];
}

interface PaneLayoutProps {
  routes: Route<string>[];
  children: ReactNode;
}

/** Shows the stack alone on a phone, and as the detail pane beside the rail and a list when wide. */
export function PaneLayout({ routes, children }: PaneLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useBreakpoint('medium');
  const navigation = useNavigation();
  const openDetail = useOpenDetail();
  const { roles } = useSession().user;
  const tabs = getTabs(roles);
  const selectedTab = findSelectedTab(tabs, routes);

  function selectTab(tabName: TabName): void {
    const page = getStackedPages(roles).find(({ name }) => name === tabName);
    if (page) openDetail('Settings', page.name, undefined);
    else navigation.dispatch(StackActions.popTo('Home', { screen: tabName }));
  }

  return (
    <View
      className="flex-1 flex-row bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {selectedTab !== undefined && <DocumentTitle tabName={selectedTab.name} />}
      {isWide && selectedTab !== undefined && (
        <NavigationRail tabs={tabs} selectedTab={selectedTab} onSelect={selectTab} />
      )}
      {isWide && selectedTab !== undefined && 'ListScreen' in selectedTab && (
        <View
          role="region"
          aria-label={t(`navigation.tabs.${selectedTab.name}`)}
          className="w-[43%] min-w-list-narrow max-w-list border-divider"
          style={{ borderEndWidth: 1 }}
        >
          <SelectedRouteContext value={routes[1]}>
            <LayoutErrorBoundary key={selectedTab.name}>
              <selectedTab.ListScreen />
            </LayoutErrorBoundary>
          </SelectedRouteContext>
        </View>
      )}
      <View role="main" className="flex-1">
        {children}
      </View>
    </View>
  );
}
