/** Returns the device's IANA time zone, such as `America/New_York`. */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getTimeZoneLabel(): string {
  return getTimeZone().replaceAll('_', ' ');
}
