import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

/** Returns the current screen's back action, or undefined on a tab and when it would lead to the list beside it. */
export function useBackAction(): (() => void) | undefined {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFirstDetail = useNavigationState((state) => state.routes[1]?.key === routeKey);
  const isTab = useNavigationState((state) => state.type === 'tab');
  const isListVisible = useBreakpoint('medium');
  return isTab || (isListVisible && isFirstDetail) ? undefined : () => navigation.goBack();
}
