import { keepPreviousData, type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/domains/session/session.provider';
import type { Plugin, ProviderId } from '@/infrastructure/api/api.generated';

import { pluginQueryKeys, PROVIDER_IDS } from '../plugins.constants';

/** Drops what was read through the provider's previous link, and resolves once the list shows the new one. */
export function refreshPlugin(queryClient: QueryClient, provider: ProviderId): Promise<void> {
  void queryClient.resetQueries({ queryKey: pluginQueryKeys.getContentKey(provider) });
  return queryClient.invalidateQueries({ queryKey: pluginQueryKeys.list });
}

/** Comes from the stored session, so it is known offline too. */
export function useEnabledProviders(): ProviderId[] {
  const { pluginsEnabled } = useSession().organisation;
  return PROVIDER_IDS.filter((provider) => pluginsEnabled.includes(provider));
}

/** Returns the plug-ins that are enabled or that the member is still linked to. */
export function usePlugins(): UseQueryResult<Plugin[]> {
  const { api, queryClient, realtime } = useSession();
  const providers = useEnabledProviders();

  useEffect(
    () => realtime.subscribe('plugin:changed', ({ provider }) => void refreshPlugin(queryClient, provider)),
    [realtime, queryClient],
  );

  return useQuery({
    queryKey: [...pluginQueryKeys.list, providers],
    queryFn: async ({ signal }) =>
      providers.length === 0 ? [] : (await api.get('/plugins', { signal })).items,
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that gives the admin's name for a plug-in, or a generic one until that has loaded. */
export function usePluginName(): (provider: ProviderId) => string {
  const { t } = useTranslation();
  const { data: plugins } = usePlugins();
  return (provider) =>
    plugins?.find((plugin) => plugin.provider === provider)?.name ?? t(`plugins.providers.${provider}.name`);
}
