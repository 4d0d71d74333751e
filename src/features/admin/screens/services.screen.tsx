import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PageAction } from '@/components/ui/page-action';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/domains/session/session.provider';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { ADMIN_QUERY_KEY } from '../admin.constants';
import { AdminPage } from '../components/admin-page';
import { ServiceCard } from '../components/services/service-card';

const SERVICES_QUERY_KEY = [...ADMIN_QUERY_KEY, 'services'];

/** Never shows an earlier result during a check, since it could pass for the current state. */
export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const services = useQuery({
    queryKey: SERVICES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/admin/services', { signal }),
    gcTime: 0,
  });

  return (
    <AdminPage
      section="services"
      subtitle={t('services.subtitle')}
      actions={
        <PageAction
          icon="refresh"
          variant="tonal"
          label={t('services.checkAgain')}
          onPress={() => void queryClient.resetQueries({ queryKey: SERVICES_QUERY_KEY })}
        />
      }
    >
      {services.data === undefined ? (
        <QueryFallback query={services} skeleton={<CardSkeleton className="px-4 pt-2 large:px-8" />} />
      ) : (
        <ScrollView tabIndex={0}>
          <View className="gap-3 px-4 pb-6 pt-2 large:px-8">
            {services.data.items.map((status) => (
              <ServiceCard key={status.service} status={status} />
            ))}
            <AppText variant="secondary" color="foreground-muted" className="max-w-content">
              {t('services.footnote')}
            </AppText>
          </View>
        </ScrollView>
      )}
    </AdminPage>
  );
}
