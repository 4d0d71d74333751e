import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ActiveCall } from '@/domains/calling/active-call';
import { CallButton } from '@/domains/calling/components/call-button';
import type { CallParticipant } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

import { MuteButton } from './mute-button';
import { SpeakerButton } from './speaker-button';

/** A control is as wide as its caption needs, and all share the remaining width. */
const CONTROL_CLASS_NAME = 'max-w-20 shrink grow';

interface CallControlsProps {
  activeCall: ActiveCall;
  /** The phone that is the only other party. A keypad then replaces the video controls. */
  peerPhone: CallParticipant | undefined;
  onShowKeypad: (phone: CallParticipant) => void;
  onAddParticipant: () => void;
  onEnd: () => void;
}

export function CallControls({
  activeCall,
  peerPhone,
  onShowKeypad,
  onAddParticipant,
  onEnd,
}: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  const { canFlipCamera, openScreen } = useDependencies().callMedia;
  const { localMedia } = activeCall;
  const videoSource = useStore(localMedia.state, (state) => state.videoSource);
  const isCameraOn = videoSource === 'camera';
  const isSharing = videoSource === 'screen';
  const hasKeypad = peerPhone !== undefined && videoSource === 'none';

  return (
    <View className="flex-row justify-center px-1 pb-3 pt-4">
      <MuteButton localMedia={localMedia} caption={t('calls.captions.mute')} className={CONTROL_CLASS_NAME} />
      {hasKeypad ? (
        <CallButton
          icon="keypad"
          label={t('telephony.keypad')}
          caption={t('telephony.keypad')}
          isDisabled={peerPhone.state !== 'joined'}
          className={CONTROL_CLASS_NAME}
          onPress={() => onShowKeypad(peerPhone)}
        />
      ) : (
        <CallButton
          icon={isCameraOn ? 'videocam' : 'videocam-off'}
          label={isCameraOn ? t('calls.controls.cameraOff') : t('calls.controls.cameraOn')}
          caption={t('calls.captions.camera')}
          tone={isCameraOn ? 'neutral' : 'selected'}
          className={CONTROL_CLASS_NAME}
          onPress={() => void localMedia.setCameraOn(!isCameraOn)}
        />
      )}
      <SpeakerButton activeCall={activeCall} className={CONTROL_CLASS_NAME} />
      {canFlipCamera && !hasKeypad && (
        <CallButton
          icon="camera-reverse"
          label={t('calls.controls.flipCamera')}
          caption={t('calls.captions.flip')}
          isDisabled={!isCameraOn}
          className={CONTROL_CLASS_NAME}
          onPress={() => void localMedia.flipCamera()}
        />
      )}
      {openScreen !== undefined && !hasKeypad && (
        <CallButton
          icon="desktop-outline"
          label={isSharing ? t('calls.controls.stopSharing') : t('calls.controls.shareScreen')}
          caption={t('calls.captions.share')}
          tone={isSharing ? 'selected' : 'neutral'}
          className={CONTROL_CLASS_NAME}
          onPress={() => void (isSharing ? localMedia.stopScreenSharing() : localMedia.startScreenSharing())}
        />
      )}
      <CallButton
        icon="person-add"
        label={t('calls.controls.addParticipant')}
        caption={t('calls.captions.add')}
        className={CONTROL_CLASS_NAME}
        onPress={onAddParticipant}
      />
      <CallButton
        icon="hang-up"
        label={t('calls.controls.endCall')}
        caption={t('calls.captions.end')}
        tone="danger"
        className={CONTROL_CLASS_NAME}
        onPress={onEnd}
      />
    </View>
  );
}
