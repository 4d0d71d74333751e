/** Returns the endpoint of a device that raises notifications from its own socket only. */
export function getLocalEndpoint(deviceId: string): string {
  return `local:${deviceId}`;
}
