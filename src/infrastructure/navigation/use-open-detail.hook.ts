import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

type RouteParams = ReactNavigation.RootParamList;
type TabName = NonNullable<NonNullable<RouteParams['Home']>['screen']>;

type OpenDetail = <RouteName extends keyof RouteParams>(
  tabName: TabName,
  routeName: RouteName,
  ...params: RouteParams[RouteName] extends undefined ? [] : [RouteParams[RouteName]]
) => void;

/** Returns a function that shows a route directly above a tab's list, in place of any open detail. */
export function useOpenDetail(): OpenDetail {
  const navigation = useNavigation();
  return useCallback<OpenDetail>(
    (tabName, routeName, ...params) => {
      navigation.dispatch(StackActions.popTo('Home', { screen: tabName }));
      navigation.dispatch(StackActions.push(routeName, params[0]));
    },
    [navigation],
  );
}
