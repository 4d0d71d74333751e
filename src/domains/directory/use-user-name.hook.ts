import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/infrastructure/api/api.generated';

const LOADING_NAME = '…';

/** Returns a function that gives a user's name, marked when the account is deactivated. */
export function useUserName(): (user: User | undefined) => string {
  const { t } = useTranslation();
  return useCallback(
    (user) => {
      if (user === undefined) return LOADING_NAME;
      return user.active ? user.displayName : t('contacts.inactiveName', { name: user.displayName });
    },
    [t],
  );
}
