import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalling } from '@/domains/calling/calling.provider';
import { useSession } from '@/domains/session/session.provider';
import type { User } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { isExtension, normaliseTypedNumber } from '../rules/dialled-number.rules';

interface DialPad {
  dialledNumber: string;
  changeNumber: (text: string) => void;
  /** The member whom `dialledNumber` reaches. */
  member: User | undefined;
  /** Why the last attempt to call `dialledNumber` failed. */
  errorMessage: string | null;
  canDial: boolean;
  dialNumber: () => void;
}

export function useDialPad(): DialPad {
  const { t } = useTranslation();
  const { api, organisation, user } = useSession();
  const { calls } = useCalling();
  const [dialledNumber, setDialledNumber] = useState('');
  const { data: member } = useQuery({
    queryKey: ['calls', 'extension', dialledNumber],
    queryFn: () => api.get('/calls/extensions/{extension}', { path: { extension: dialledNumber } }),
    enabled: isExtension(dialledNumber),
  });
  const dialling = useMutation({
    mutationFn: () => calls.startCall({ kind: 'extension', extension: dialledNumber }),
  });
  const isOwnExtension = dialledNumber === user.extension;
  const canDial = dialledNumber !== '' && !dialling.isPending;

  function getDialError(): string | null {
    if (!dialling.isError) return null;
    return isOwnExtension ? t('calls.dialPad.ownExtension') : getErrorMessage(t, dialling.error);
  }

  return {
    dialledNumber,
    changeNumber(text) {
      dialling.reset();
      setDialledNumber(normaliseTypedNumber(text, organisation.hasPhoneExchange));
    },
    member,
    errorMessage: getDialError(),
    canDial,
    dialNumber() {
      if (canDial) dialling.mutate();
    },
  };
}
