import type { AdminPlugin, PluginAddress } from '@/infrastructure/api/api.generated';

export interface PluginValues {
  name: string;
  address: Required<PluginAddress>;
}

/** The server stores the braces of `{username}` percent-encoded, like the rest of a URL's path. */
export function formatUrl(url: string): string {
  return url.replaceAll('%7Busername%7D', '{username}');
}

export function toPluginValues({ name, address }: AdminPlugin, defaultName: string): PluginValues {
  const { url = '', smtpUrl = '', region = '' } = address ?? {};
  return { name: name ?? defaultName, address: { url: formatUrl(url), smtpUrl, region } };
}

export function toPluginAddress({ url, smtpUrl, region }: PluginValues['address']): PluginAddress {
  return { url, smtpUrl: smtpUrl.trim() || undefined, region: region.trim() || undefined };
}

/** An empty region selects the server's default. */
export function isRegion(text: string): boolean {
  return /^[\w-]{0,64}$/.test(text.trim());
}
