import { Dimensions, useWindowDimensions } from 'react-native';

/** A tablet in portrait orientation, at the default text size. */
const MIN_WIDTH_PX = 800;
/** Excludes a phone in landscape. It applies to the screen, since a browser's keyboard shrinks the window. */
const MIN_SCREEN_HEIGHT_PX = 500;

/** Returns whether a page has room for a table's columns and for labels on its actions. */
export function useIsPageWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_PX && Dimensions.get('screen').height >= MIN_SCREEN_HEIGHT_PX;
}
