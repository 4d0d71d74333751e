import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSession } from '@/domains/session/session.provider';
import type { ApiResponse } from '@/infrastructure/api/api.types';
import { PageError } from '@/infrastructure/feedback/page-error';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';

interface ArchivingDefaultProps {
  /** The screen owns the query, because a table remounts its header whenever a filter changes. */
  settings: UseQueryResult<ApiResponse<'get', '/admin/organisation'>>;
}

export function ArchivingDefault({ settings }: ArchivingDefaultProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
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
