import { Dimensions, useWindowDimensions } from 'react-native';

/** A tablet held upright, at the default text size. */
const MIN_WIDTH_PX = 800;
/** Excludes a phone on its side. The window's height would not do, since a browser's keyboard reduces it. */
const MIN_SCREEN_HEIGHT_PX = 500;

/** Returns whether a page has room for a table's columns and for labels on its actions. */
export function useIsPageWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_PX && Dimensions.get('screen').height >= MIN_SCREEN_HEIGHT_PX;
}
