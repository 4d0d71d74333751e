import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/domains/session/session.provider';
import { ADMIN_QUERY_KEY } from '@/features/admin/admin.constants';
import { AdminPage } from '@/features/admin/components/admin-page';
import type { AdminPlugin } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { PluginCard } from '../components/admin/plugin-card';
import { PluginEditor } from '../components/admin/plugin-editor';

export function AdminPluginsScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [editedPlugin, setEditedPlugin] = useState<AdminPlugin | null>(null);
  const plugins = useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'plugins'],
    queryFn: ({ signal }) => api.get('/admin/plugins', { signal }),
    staleTime: 0,
  });

  return (
    <AdminPage section="plugins" subtitle={t('plugins.admin.subtitle')}>
      {plugins.data === undefined ? (
        <QueryFallback query={plugins} skeleton={<CardSkeleton className="px-4 pt-2 large:px-8" />} />
      ) : (
        <ScrollView>
          <View className="gap-4 px-4 pb-6 pt-2 large:px-8">
            <View className="gap-4 large:flex-row">
              {plugins.data.items.map((plugin) => (
                <PluginCard key={plugin.provider} plugin={plugin} onEdit={() => setEditedPlugin(plugin)} />
              ))}
            </View>
            <AppText variant="secondary" color="foreground-muted" className="max-w-content">
              {t('plugins.admin.footnote')}
            </AppText>
          </View>
        </ScrollView>
      )}
      {editedPlugin !== null && <PluginEditor plugin={editedPlugin} onClosed={() => setEditedPlugin(null)} />}
    </AdminPage>
  );
}
