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
  dial: () => void;
}

export function useDialPad(): DialPad {
  const { t } = useTranslation();
  const { api, organisation, user } = useSession();
  const { calls } = useCalling();
  const [extension, setExtension] = useState('');
  const { data: member } = useQuery({
    queryKey: ['calls', 'extension', extension],
    queryFn: () => api.get('/calls/extensions/{extension}', { path: { extension } }),
    enabled: isExtension(extension),
  });
  const dialling = useMutation({ mutationFn: () => calls.startCall({ kind: 'extension', extension }) });
  const isOwnExtension = extension === user.extension;
  const canDial = extension !== '' && !dialling.isPending;

  function getDialError(): string | null {
    if (!dialling.isError) return null;
    return isOwnExtension ? t('calls.dialPad.ownExtension') : getErrorMessage(t, dialling.error);
  }

  return {
    dialledNumber: extension,
    changeNumber(text) {
      dialling.reset();
      setExtension(normaliseTypedNumber(text, organisation.hasPhoneExchange));
    },
    member,
    errorMessage: getDialError(),
    canDial,
    dial() {
      if (canDial) dialling.mutate();
    },
  };
}
