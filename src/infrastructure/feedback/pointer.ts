/** Phones and tablets are operated by touch. */
export function hasHoverPointer(): boolean {
  return false;
}
