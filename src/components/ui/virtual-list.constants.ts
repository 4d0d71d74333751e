/** A row accepts a tap while the keyboard is open, and dragging the list closes the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
