/** Returns the host from which the browser loaded the page. The dev server runs on the same host. */
export function getDevHostname(): string {
  return location.hostname;
}
