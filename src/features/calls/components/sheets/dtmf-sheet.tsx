import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useSession } from '@/domains/session/session.provider';
import type { CallParticipant } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

import { Keypad } from '../dial-pad/keypad';
import { NumberField } from '../dial-pad/number-field';

/** Sends each key to `phone` alone, in the order pressed. */
export function DtmfSheet({
  phone,
  onClosed,
}: {
  phone: CallParticipant;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [enteredDigits, setEnteredDigits] = useState('');
  // Kept after later keys succeed, since the phone has missed part of the sequence.
  const [error, setError] = useState<Error | null>(null);
  const sending = useMutation({
    scope: { id: phone.id },
    mutationFn: (digit: string) =>
      api.post('/calls/{id}/participants/{participantId}/dtmf', {
        path: { id: phone.callId, participantId: phone.id },
        body: { digit },
      }),
    onError: (sendError) => setError(sendError),
  });

  function sendDigits(text: string): void {
    const digits = normaliseDigits(text).match(/[\d*#]/g) ?? [];
    setEnteredDigits((previousDigits) => previousDigits + digits.join(''));
    digits.forEach((digit) => sending.mutate(digit));
  }

  return (
    <Sheet title={t('telephony.keypad')} onClosed={onClosed}>
      {error !== null && <InlineAlert shape="banner" message={getErrorMessage(t, error)} />}
      <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="gap-2 pb-4">
        <NumberField
          label={t('telephony.enteredDigits')}
          value={enteredDigits}
          onChangeText={(text) => {
            if (text.startsWith(enteredDigits)) sendDigits(text.slice(enteredDigits.length));
          }}
        />
        <Keypad onPressKey={sendDigits} />
      </ScrollView>
    </Sheet>
  );
}
