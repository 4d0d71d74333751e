import ipaddr from 'ipaddr.js';
import type { IncomingMessage } from 'node:http';
import type { Config } from '../config/config.js';

function isInRange(ipAddress: string, addressOrCidr: string): boolean {
  const address = ipaddr.process(ipAddress);
  if (!addressOrCidr.includes('/')) {
    return address.toString() === ipaddr.process(addressOrCidr).toString();
  }
  const [network, prefixLength] = ipaddr.parseCIDR(addressOrCidr);
  return address.kind() === network.kind() && address.match(network, prefixLength);
}

/** Returns whether `request` arrived without TLS from a peer other than the declared proxy. */
export function isBypassingProxy({ socket }: IncomingMessage, { tls, tlsProxyAddresses }: Config): boolean {
  if (tls !== null || tlsProxyAddresses.length === 0) {
    return false;
  }
  const { remoteAddress } = socket;
  return remoteAddress === undefined || !tlsProxyAddresses.some((range) => isInRange(remoteAddress, range));
}

/** A phone sends the origin of the URL that it connects to, and other clients than browsers send none. */
function hasAllowedOrigin({ headers }: IncomingMessage, { publicUrl, allowedOrigins }: Config): boolean {
  if (headers.origin === undefined) {
    return true;
  }
  if (!URL.canParse(headers.origin)) {
    return false;
  }
  const { host, origin } = new URL(headers.origin);
  return (
    host === headers.host ||
    [publicUrl, ...allowedOrigins].some((allowed) =>
      typeof allowed === 'string' ? allowed === origin : allowed.test(origin),
    )
  );
}

/** A WebSocket upgrade passes no Express middleware, and browsers do not apply CORS to it. */
export function isUpgradeAllowed(request: IncomingMessage, config: Config): boolean {
  return !isBypassingProxy(request, config) && hasAllowedOrigin(request, config);
}
