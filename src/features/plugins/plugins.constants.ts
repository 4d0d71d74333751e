import type { IconName } from '@/components/ui/icon';
import type { ProviderId } from '@/infrastructure/api/api.generated';

export const PROVIDER_IDS: ProviderId[] = ['drive_a', 'drive_b', 'mail'];

export const PROVIDER_ICONS = { drive_a: 'cloud', drive_b: 'server', mail: 'mail' } as const satisfies Record<
  ProviderId,
  IconName
>;

export const pluginQueryKeys = {
  list: ['plugins', 'list'],
  getContentKey: (provider: ProviderId, ...parameters: unknown[]): unknown[] => [
    'plugins',
    provider,
    ...parameters,
  ],
};

/** A provider's content can change at any time, and stays in memory only for going back to it. */
export const CONTENT_CACHE_TIMES = { staleTimeMs: 0, gcTimeMs: 60_000 };
