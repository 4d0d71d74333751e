import { useWindowDimensions } from 'react-native';

import { breakpointsPx } from './tokens';

/** Returns whether the window is at least as wide as `breakpoint`. Rail and panes start at "medium". */
export function useBreakpoint(breakpoint: keyof typeof breakpointsPx): boolean {
  return useWindowDimensions().width >= breakpointsPx[breakpoint];
}
