import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import type { CallParticipant } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { useParticipantAction } from '../../hooks/use-participant-action.hook';

/** Asks the host whether a caller who withholds their number may join. */
export function WaitingPhoneNotice({ phone }: { phone: CallParticipant }): ReactElement {
  const { t } = useTranslation();
  const { error, mutate } = useParticipantAction();
  return (
    <InlineAlert
      tone="warning"
      icon="call"
      message={error ? getErrorMessage(t, error) : t('telephony.waitingNotice')}
      action={
        <>
          <Button
            size="compact"
            label={t('telephony.admit')}
            onPress={() => mutate({ participant: phone, action: 'admit' })}
          />
          <IconButton
            icon="close"
            iconSize={20}
            iconColor="warning"
            label={t('calls.incoming.decline')}
            onPress={() => mutate({ participant: phone, action: 'hang-up' })}
          />
        </>
      }
    />
  );
}
