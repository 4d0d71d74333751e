import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { useSession } from '@/domains/session/session.provider';
import { OUTBOX_KEY_PREFIX } from '@/domains/session/session.repository';

import { useErrorToast } from './use-error-toast.hook';

/** Returns a function that signs out after a confirmation, which names the unsent messages. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { cache, signOut } = useSession();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();

  async function confirmSignOut(): Promise<void> {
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
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
