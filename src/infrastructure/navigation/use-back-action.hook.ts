import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

/** Returns the current screen's back action, or undefined when it would lead to the list beside it. */
export function useBackAction(): (() => void) | undefined {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFirstDetail = useNavigationState((state) => state.routes[1]?.key === routeKey);
  const isListVisible = useBreakpoint('medium');
  return isListVisible && isFirstDetail ? undefined : () => navigation.goBack();
}
