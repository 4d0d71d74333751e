import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { useSession } from '@/domains/session/session.provider';
import type { AdminConversation } from '@/infrastructure/api/api.generated';
import { type Action, useAction } from '@/infrastructure/feedback/use-action.hook';

import { useAdminMutation } from './use-admin-mutation.hook';

/** Turns a conversation's archiving on or off, after a confirmation. */
export function useArchivingChange({ id, name }: AdminConversation): Action<boolean> {
  const { t } = useTranslation();
  const { api } = useSession();
  const requestConfirmation = useConfirmation();
  // The id is part of the input because a recycled row can show another conversation before the answer.
  const change = useAdminMutation((request: { path: { id: string }; body: { enabled: boolean } }) =>
    api.put('/admin/conversations/{id}/archiving', request),
  );

  return useAction(async (enabled: boolean) => {
    const direction = enabled ? 'enable' : 'disable';
    const isConfirmed = await requestConfirmation({
      title: t(`admin.archiving.${direction}.title`, { name }),
      message: t(`admin.archiving.${direction}.message`),
      confirmLabel: t(`admin.archiving.${direction}.confirm`),
      isDestructive: !enabled,
    });
    if (isConfirmed) await change.mutateAsync({ path: { id }, body: { enabled } });
  });
}
