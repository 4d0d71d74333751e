import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { use, useCallback } from 'react';

type RouteParams = ReactNavigation.RootParamList;
type TabName = NonNullable<NonNullable<RouteParams['Home']>['screen']>;

type OpenDetail = <RouteName extends keyof RouteParams>(
  tabName: TabName,
  routeName: RouteName,
  ...params: RouteParams[RouteName] extends undefined ? [] : [RouteParams[RouteName]]
) => void;

/** Returns a function that shows a route directly above a tab's list, in place of any open detail. */
export function useOpenDetail(): OpenDetail {
  const container = use(NavigationContainerRefContext);
  return useCallback<OpenDetail>(
    (tabName, routeName, ...params) => {
      const state = container?.getRootState();
      if (state === undefined) throw new Error('useOpenDetail requires a mounted root navigator');
      const homeRoute = { ...state.routes[0], name: 'Home' };
      // New `params` make the tab navigator navigate, which renders both navigators a second time.
      const isTabFocused = getFocusedRouteNameFromRoute(homeRoute) === tabName;
      const routes = [
        isTabFocused ? homeRoute : { ...homeRoute, params: { screen: tabName } },
        { name: routeName, params: params[0] },
      ];
      // One action, so that a screen with unsaved input can prevent or resume the whole change.
      container?.dispatch({ ...CommonActions.reset({ ...state, routes, index: 1 }), target: state.key });
    },
    [container],
  );
}
