import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScrollView } from '@/components/form/form-scroll-view';
import { InlineAlert } from '@/components/ui/inline-alert';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/domains/session/session.provider';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useDiscardConfirmation } from '@/infrastructure/navigation/use-discard-confirmation.hook';

import { ADMIN_QUERY_KEY } from '../admin.constants';
import { AdminPage } from '../components/admin-page';
import { ExchangeCard } from '../components/telephony/exchange-card';
import { NumberPatternsCard, type PatternValues } from '../components/telephony/number-patterns-card';

const REFETCH_INTERVAL_MS = 5000;

export function TelephonyScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useForm<PatternValues>({ defaultValues: { pattern: '' } });
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty);
  const settings = useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'telephony'],
    queryFn: ({ signal }) => api.get('/admin/telephony', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <AdminPage section="telephony" subtitle={t('telephony.admin.subtitle')} hasUnsavedInput={isDirty}>
      {settings.data === undefined ? (
        <QueryFallback
          query={settings}
          skeleton={<CardSkeleton className="max-w-[800px] px-4 pt-2 large:px-8" />}
        />
      ) : (
        <FormScrollView>
          <View className="w-full max-w-[800px] gap-3 px-4 pb-6 pt-2 large:px-8">
            {settings.isError && <InlineAlert message={getErrorMessage(t, settings.error)} />}
            <ExchangeCard settings={settings.data} />
            {settings.data.exchange !== null && (
              <NumberPatternsCard patterns={settings.data.numberPatterns} form={form} />
            )}
          </View>
        </FormScrollView>
      )}
    </AdminPage>
  );
}
