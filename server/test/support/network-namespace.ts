import { networkInterfaces } from 'node:os';

export const MEDIA_INTERFACE_NAME = 'media0';

/** Returns the address for media. It throws outside the tests' own namespace, so no service starts there. */
export function getMediaAddress() {
  const address = networkInterfaces()[MEDIA_INTERFACE_NAME]?.[0]?.address;
  if (address === undefined) {
    throw new Error(`interface ${MEDIA_INTERFACE_NAME} is missing: use scripts/run-in-network-namespace.sh`);
  }
  return address;
}
