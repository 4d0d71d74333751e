import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { useSession } from '@/domains/session/session.provider';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

const PAGES = [
  { routeName: 'Admin', icon: 'shield-checkmark', roles: ['admin'] },
  { routeName: 'Archive', icon: 'file-tray-full', roles: ['admin', 'auditor'] },
  { routeName: 'AuditLog', icon: 'receipt', roles: ['auditor'] },
] as const;

/** Rows for the pages of the account's roles, where neither the rail nor the tab bar lists them. */
export function RolePages(): ReactElement | null {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const isWide = useBreakpoint('medium');
  const { user } = useSession();
  const pages = PAGES.filter((page) => page.roles.some((role) => user.roles.includes(role)));

  if (isWide || !hasMemberRole(user) || pages.length === 0) return null;
  return (
    <ListGroup>
      {pages.map(({ routeName, icon }) => (
        <ListRow
          key={routeName}
          icon={icon}
          label={t(`navigation.tabs.${routeName}`)}
          hasChevron
          onPress={() => openDetail('Settings', routeName, undefined)}
        />
      ))}
    </ListGroup>
  );
}
