import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ActiveCall } from '@/domains/calling/active-call';
import { CallButton } from '@/domains/calling/components/call-button';

import { AudioOutputSheet } from '../sheets/audio-output-sheet';

interface SpeakerButtonProps {
  activeCall: ActiveCall;
  className: string;
}

/** Switches a phone's speaker, or opens a browser's list of outputs. */
export function SpeakerButton({ activeCall, className }: SpeakerButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSpeakerOn = useStore(activeCall.state, (state) => state.isSpeakerOn);
  const [isChoosing, setIsChoosing] = useState(false);
  const { audioRouting } = activeCall;
  const sharedProps = { icon: 'volume-high', caption: t('calls.captions.speaker'), className } as const;

  if (audioRouting.type === 'speaker') {
    return (
      <CallButton
        {...sharedProps}
        label={isSpeakerOn ? t('calls.controls.speakerOff') : t('calls.controls.speakerOn')}
        tone={isSpeakerOn ? 'selected' : 'neutral'}
        onPress={() => activeCall.setSpeakerOn(!isSpeakerOn)}
      />
    );
  }
  return (
    <>
      <CallButton {...sharedProps} label={t('calls.outputs.title')} onPress={() => setIsChoosing(true)} />
      {isChoosing && <AudioOutputSheet routing={audioRouting} onClosed={() => setIsChoosing(false)} />}
    </>
  );
}
