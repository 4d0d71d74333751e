import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/domains/session/session.provider';

import type { ListTab } from '../tabs.types';

export function EmptyDetailPane({ tab }: { tab: ListTab }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useSession();
  return (
    <Screen background="surface">
      <EmptyState
        icon={tab.icon}
        title={organisation.name}
        description={t(`navigation.emptyDetail.${tab.name}`)}
      />
    </Screen>
  );
}
