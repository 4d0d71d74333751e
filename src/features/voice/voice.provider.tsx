import { NavigationContainerRefContext } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useMemo } from 'react';

import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';
import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import { VoiceClient } from './services/voice.client';

const VoiceContext = createContext<VoiceClient | null>(null);

/** Provides voice notes, and interrupts them when their controls leave the screen or a call needs the audio. */
export function VoiceProvider({ children }: PropsWithChildren): ReactNode {
  const { cache, realtime } = useSession();
  const { appActivity, audioPlayer, audioRecorder, permissions } = useDependencies();
  const navigationContainer = use(NavigationContainerRefContext);
  const hasCall = useHasCall();
  const client = useMemo(
    () => new VoiceClient({ audioPlayer, audioRecorder, permissions, cache }),
    [audioPlayer, audioRecorder, permissions, cache],
  );

  useEffect(
    () =>
      appActivity.state.subscribe((state) => {
        if (state === 'background') void client.interruptRecording();
      }),
    [appActivity, client],
  );
  useEffect(
    () => navigationContainer?.addListener('state', () => client.interruptAudio()),
    [navigationContainer, client],
  );
  useEffect(
    () => realtime.subscribe('message:deleted', ({ id }) => client.player.pauseMessage(id)),
    [realtime, client],
  );
  useEffect(() => client.setHasCall(hasCall), [hasCall, client]);
  useEffect(() => () => client.interruptAudio(), [client]);

  return <VoiceContext value={client}>{children}</VoiceContext>;
}

export function useVoice(): VoiceClient {
  return useRequiredContext(VoiceContext, 'VoiceProvider');
}
