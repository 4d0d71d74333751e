import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSession } from '@/domains/session/session.provider';
import { PageError } from '@/infrastructure/feedback/page-error';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { ADMIN_QUERY_KEY } from '../../admin.constants';
import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';

export function ArchivingDefault(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const settings = useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'organisation'],
    queryFn: () => api.get('/admin/organisation'),
    staleTime: 0,
  });
  const update = useAdminMutation((archiveNewConversations: boolean) =>
    api.patch('/admin/organisation', { body: { archiveNewConversations } }),
  );
  const defaultChange = useAction(update.mutateAsync);

  if (settings.isError) return <PageError list={settings} />;
  return (
    <View className="mx-4 my-1 rounded-md bg-surface large:mx-8 large:mt-2">
      <SwitchRow
        label={t('admin.fields.archiveNewConversations')}
        description={t('admin.archiving.defaultDescription')}
        value={settings.data?.archiveNewConversations ?? false}
        isDisabled={settings.isPending || defaultChange.isRunning}
        onChange={defaultChange.run}
      />
    </View>
  );
}
