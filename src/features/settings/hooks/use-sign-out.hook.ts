import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { useSession } from '@/domains/session/session.provider';
import { OUTBOX_KEY_PREFIX } from '@/domains/session/session.repository';

import { type Action, useAction } from '@/infrastructure/feedback/use-action.hook';

/** Signs out after a confirmation, which names the unsent messages. */
export function useSignOut(): Action<void> {
  const { t } = useTranslation();
  const { cache, signOut } = useSession();
  const requestConfirmation = useConfirmation();

  return useAction(async () => {
    const { length: unsentCount } = await cache.getKeys(OUTBOX_KEY_PREFIX);
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message:
        unsentCount > 0
          ? t('settings.signOut.unsentWarning', { count: unsentCount })
          : t('settings.signOut.message'),
      confirmLabel: t(unsentCount > 0 ? 'settings.signOut.confirmDiscard' : 'settings.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  });
}
