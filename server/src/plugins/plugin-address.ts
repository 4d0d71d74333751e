import { isLoopbackHost } from '../common/network.js';
import { ApiError } from '../errors/api-error.js';
import type { PluginAddress, ProviderId } from './plugins.schemas.js';

const DEFAULT_S3_REGION = 'us-east-1';

/** The first protocol of each list is the default. `imap:` and `smtp:` require STARTTLS when they connect. */
const HTTP_PROTOCOLS = ['https:', 'http:'] as const;
const IMAP_PROTOCOLS = ['imaps:', 'imap:'] as const;
const SMTP_PROTOCOLS = ['smtp:', 'smtps:'] as const;

export type AddressField = 'address.url' | 'address.smtpUrl';

function normaliseUrl(field: AddressField, text: string, protocols: readonly [string, string]): string {
  const href = text.includes('://') ? text : `${protocols[0]}//${text}`;
  const url = URL.canParse(href) ? new URL(href) : null;
  if (
    !url?.hostname ||
    !protocols.includes(url.protocol) ||
    url.username ||
    url.password ||
    url.search ||
    url.hash
  ) {
    throw new ApiError(
      'validation_failed',
      `${field} must be a ${protocols.join(' or ')} URL without credentials, query or fragment`,
      { field },
    );
  }
  if (url.protocol === 'http:' && !isLoopbackHost(url.hostname)) {
    throw new ApiError('plugin_tls_required', `${field} must use https: for host ${url.hostname}`, { field });
  }
  return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}`;
}

/** Validates `address` and returns its canonical form, so that an equivalent URL does not count as a change. */
export function normaliseAddress(provider: ProviderId, address: PluginAddress): PluginAddress {
  if (provider === 'mail') {
    return {
      url: normaliseUrl('address.url', address.url, IMAP_PROTOCOLS),
      smtpUrl: normaliseUrl('address.smtpUrl', address.smtpUrl ?? '', SMTP_PROTOCOLS),
    };
  }
  const url = normaliseUrl('address.url', address.url, HTTP_PROTOCOLS);
  if (provider !== 'drive_b') {
    return { url };
  }
  if (new URL(url).pathname === '/') {
    throw new ApiError('validation_failed', `address.url ${url} names no bucket`, { field: 'address.url' });
  }
  return { url, region: address.region ?? DEFAULT_S3_REGION };
}
