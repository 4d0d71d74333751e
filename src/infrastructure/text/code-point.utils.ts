/** Returns the length of `text` as the server's limits measure it. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
