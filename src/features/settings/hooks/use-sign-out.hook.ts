import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import type { ConfirmOptions } from '@/components/ui/sheet/confirm-sheet';
import { useSession } from '@/domains/session/session.provider';
import { OUTBOX_KEY_PREFIX } from '@/domains/session/session.repository';
import { type Action, useAction } from '@/infrastructure/feedback/use-action.hook';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

/** Returns the question before a sign-out, which counts the unsent messages in `cache`. */
export async function createSignOutConfirmation(t: TFunction, cache: DeviceCache): Promise<ConfirmOptions> {
  const { length: unsentCount } = await cache.getKeys(OUTBOX_KEY_PREFIX);
  return {
    title: t('settings.signOut.title'),
    message:
      unsentCount > 0
        ? t('settings.signOut.unsentWarning', { count: unsentCount })
        : t('settings.signOut.message'),
    confirmLabel: t(unsentCount > 0 ? 'settings.signOut.confirmDiscard' : 'settings.signOut.confirm'),
    isDestructive: true,
  };
}

export function useSignOut(): Action<void> {
  const { t } = useTranslation();
  const { cache, signOut } = useSession();
  const requestConfirmation = useConfirmation();

  return useAction(async () => {
    if (await requestConfirmation(await createSignOutConfirmation(t, cache))) await signOut();
  });
}
