import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CallButton, type CallButtonProps } from '@/domains/calling/components/call-button';
import type { LocalMedia } from '@/domains/calling/local-media';

interface MuteButtonProps extends Pick<CallButtonProps, 'size' | 'caption' | 'className'> {
  localMedia: LocalMedia;
}

export function MuteButton({ localMedia, ...buttonProps }: MuteButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOn = useStore(localMedia.state, (state) => state.isMicrophoneOn);
  return (
    <CallButton
      icon={isOn ? 'mic' : 'mic-off'}
      label={isOn ? t('calls.controls.mute') : t('calls.controls.unmute')}
      tone={isOn ? 'neutral' : 'selected'}
      onPress={() => localMedia.setMicrophoneOn(!isOn)}
      {...buttonProps}
    />
  );
}
