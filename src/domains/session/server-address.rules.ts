const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//;
const HOSTNAME_PATTERN = /^(\[[\da-f:]+\]|[\w-]+(\.[\w-]+)*\.?)$/;
const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

type ServerAddressErrorCode = 'empty' | 'malformed' | 'insecure';

export class ServerAddressError extends Error {
  override readonly name = 'ServerAddressError';

  constructor(readonly code: ServerAddressErrorCode) {
    super(`The server address is ${code}`);
  }
}

/**
 * Returns the origin of a typed or pasted `address`. The scheme defaults to HTTPS, or HTTP for loopback.
 * Throws ServerAddressError; plain HTTP is accepted only for loopback and for `trustedOrigin`.
 */
export function parseServerAddress(address: string, trustedOrigin?: string): string {
  const compactAddress = address.replace(/\s/g, '').toLowerCase();
  if (compactAddress === '') throw new ServerAddressError('empty');

  const url = parseHttpUrl(SCHEME_PATTERN.test(compactAddress) ? compactAddress : addScheme(compactAddress));
  if (url.protocol === 'http:' && !isLoopback(url) && url.origin !== trustedOrigin) {
    throw new ServerAddressError('insecure');
  }
  return url.origin;
}

/** Returns the shortest address that `parseServerAddress` turns back into `serverUrl`. */
export function formatServerAddress(serverUrl: string): string {
  const { host, origin } = new URL(serverUrl);
  return addScheme(host) === origin ? host : origin;
}

function addScheme(address: string): string {
  return isLoopback(parseHttpUrl(`https://${address}`)) ? `http://${address}` : `https://${address}`;
}

function parseHttpUrl(address: string): URL {
  if (!URL.canParse(address)) throw new ServerAddressError('malformed');
  const url = new URL(address);
  const isHttp = url.protocol === 'https:' || url.protocol === 'http:';
  // A username means an e-mail address was typed, or that the real host is disguised.
  if (!isHttp || url.username !== '' || !HOSTNAME_PATTERN.test(url.hostname)) {
    throw new ServerAddressError('malformed');
  }
  return url;
}

function isLoopback(url: URL): boolean {
  return LOOPBACK_HOSTNAME_PATTERN.test(url.hostname);
}
