import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSession } from '@/domains/session/session.provider';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

/** The session's organisation, and with it this switch, follows `organisation:changed`. */
export function ArchivingDefault(): ReactElement {
  const { t } = useTranslation();
  const { api, organisation } = useSession();
  const defaultChange = useAction((archiveNewConversations: boolean) =>
    api.patch('/admin/organisation', { body: { archiveNewConversations } }),
  );

  return (
    <View className="mx-4 my-1 rounded-md bg-surface large:mx-8 large:mt-2">
      <SwitchRow
        label={t('admin.fields.archiveNewConversations')}
        description={t('admin.archiving.defaultDescription')}
        value={organisation.archiveNewConversations}
        isDisabled={defaultChange.isRunning}
        onChange={defaultChange.run}
      />
    </View>
  );
}
