import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { InlineAlert } from '@/components/ui/inline-alert';
import { StatusBadge } from '@/components/ui/status-badge';
import { isActiveParticipant } from '@/domains/calling/call.rules';
import { useSession } from '@/domains/session/session.provider';
import type { Call } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { PhoneRow } from './phone-row';

/** Rings the number that was typed into the search for a participant. */
export function AddPhoneRow({ call, phoneNumber }: { call: Call; phoneNumber: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const invitation = useMutation({
    mutationFn: () =>
      api.post('/calls/{id}/phones', { path: { id: call.id }, body: { number: phoneNumber } }),
  });
  const phone = call.participants.find((participant) => participant.phoneNumber === phoneNumber);
  const isActive = isActiveParticipant(phone);

  return (
    <>
      {invitation.isError && <InlineAlert shape="banner" message={getErrorMessage(t, invitation.error)} />}
      <PhoneRow
        phoneNumber={phoneNumber}
        description={isActive ? t('telephony.phone') : t('telephony.callNumber')}
        disabled={isActive || invitation.isPending}
        onPress={() => invitation.mutate()}
        accessory={
          phone === undefined ? (
            <Icon name="call-outline" size={20} color="accent" />
          ) : (
            <StatusBadge
              label={t(`calls.participants.states.${phone.state}`)}
              tone={isActive ? 'success' : 'foreground-muted'}
            />
          )
        }
      />
    </>
  );
}
