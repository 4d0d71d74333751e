import ipaddr from 'ipaddr.js';

/** Some proxies write `[IPv6]:port` or `IPv4:port` in X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/;

/** Returns a URL's `hostname` as a socket takes it. */
export function removeIpv6Brackets(hostname: string): string {
  return hostname.replace(/^\[(.*)\]$/, '$1');
}

/** Accepts a host name, an IP address, or an IPv6 address in URL brackets. */
export function isLoopbackHost(host: string): boolean {
  const address = removeIpv6Brackets(host);
  if (ipaddr.isValid(address)) {
    return ipaddr.process(address).range() === 'loopback';
  }
  return host.toLowerCase() === 'localhost';
}

/** Returns an IPv4 address itself, and for IPv6 the /64 prefix, all of which one client can use. */
export function getClientNetwork(ipAddress: string): string {
  const host = ipAddress.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(host)) {
    return host;
  }
  const address = ipaddr.process(host);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
