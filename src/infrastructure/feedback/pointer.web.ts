const touchQuery = window.matchMedia('(pointer: coarse)');

/** Returns false on a touch screen, where nothing hovers and the keyboard is on the screen. */
export function hasHoverPointer(): boolean {
  return !touchQuery.matches;
}
