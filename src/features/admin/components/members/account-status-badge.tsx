import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { StatusBadge } from '@/components/ui/status-badge';
import type { Tone } from '@/components/ui/tone.styles';
import type { AccountStatus } from '@/infrastructure/api/api.generated';

const STATUS_STYLES: Record<AccountStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  invited: { tone: 'warning', icon: 'mail' },
  inactive: { tone: 'danger', icon: 'close-circle' },
};

export function AccountStatusBadge({ status }: { status: AccountStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`admin.status.${status}`)} {...STATUS_STYLES[status]} />;
}
