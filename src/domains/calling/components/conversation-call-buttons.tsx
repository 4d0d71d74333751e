import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

import { useStartCall } from '../hooks/use-start-call.hook';

export function ConversationCallButtons({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return (
    <>
      <IconButton
        icon="call-outline"
        iconSize={22}
        label={t('calls.voiceCall')}
        isDisabled={startCall.isRunning}
        onPress={() => startCall.run({ kind: 'voice', conversationId })}
      />
      <IconButton
        icon="videocam-outline"
        label={t('calls.videoCall')}
        isDisabled={startCall.isRunning}
        onPress={() => startCall.run({ kind: 'video', conversationId })}
      />
    </>
  );
}
