import ipaddr from 'ipaddr.js';

/** Accepts a host name, an IP address, or an IPv6 address in URL brackets. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[(.*)\]$/, '$1');
  if (ipaddr.isValid(address)) {
    return ipaddr.process(address).range() === 'loopback';
  }
  return host.toLowerCase() === 'localhost';
}

/** Returns an IPv4 address itself, and for IPv6 the /64 prefix, all of which one client can use. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
