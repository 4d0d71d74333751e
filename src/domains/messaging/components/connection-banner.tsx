import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { InlineAlert } from '@/components/ui/inline-alert';
import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

/** Most reconnections finish sooner, and a banner that flashes would shift the layout twice. */
const RECONNECT_GRACE_PERIOD_MS = 2000;

function ReconnectingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const [hasGracePeriodElapsed, setHasGracePeriodElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasGracePeriodElapsed(true), RECONNECT_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasGracePeriodElapsed) return null;
  return (
    <InlineAlert
      shape="banner"
      tone="warning"
      icon="sync-outline"
      message={t('chats.connection.reconnecting')}
    />
  );
}

export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useStore(useDependencies().connectivity.isOnline);
  const status = useStore(useSession().realtime.status);

  if (status === 'connected') return null;
  if (isOnline) return <ReconnectingBanner />;
  return (
    <InlineAlert
      shape="banner"
      tone="warning"
      icon="cloud-offline-outline"
      message={offlineMessage ?? t('chats.connection.offline')}
    />
  );
}
