/** A browser resizes the page for its keyboard. */
export function KeyboardSpacer(): null {
  return null;
}
