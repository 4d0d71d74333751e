import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteName } from '@/infrastructure/navigation/use-selected-route.hook';

import { usePlugins } from '../../hooks/use-plugins.hook';

/** The row in Settings. */
export function LinkedAccountsRow(): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const isSelected = useSelectedRouteName() === 'LinkedAccounts';
  const count = usePlugins().data?.filter(({ link }) => link !== null).length;
  return (
    <ListRow
      icon="cloud"
      label={t('plugins.title')}
      value={count ? t('plugins.linkCount', { count }) : undefined}
      hasChevron
      isSelected={isSelected}
      onPress={() => openDetail('Settings', 'LinkedAccounts')}
    />
  );
}
