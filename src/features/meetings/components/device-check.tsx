import { clsx } from 'clsx';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { MediaChoice } from '@/domains/calling/calling.types';
import { CallButton } from '@/domains/calling/components/call-button';
import { useCameraPreview } from '@/domains/calling/hooks/use-camera-preview.hook';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

import { MAX_MICROPHONE_LEVEL, useMicrophoneLevel } from '../hooks/use-microphone-level.hook';

function MicrophoneLevel(): ReactElement {
  const { t } = useTranslation();
  const level = useMicrophoneLevel();
  return (
    <View className="absolute start-3 top-3 min-h-8 flex-row items-center gap-1.5 rounded-full bg-call-background/70 px-3">
      <Icon
        name={level === null ? 'mic-off' : 'mic'}
        size={16}
        color={level === null ? 'on-primary-danger' : 'on-primary'}
      />
      {level === null ? (
        <AppText variant="caption" color="on-primary">
          {t('meetings.lobby.noMicrophone')}
        </AppText>
      ) : (
        <View
          accessible
          role="meter"
          aria-label={t('meetings.lobby.microphoneLevel')}
          aria-valuemin={0}
          aria-valuemax={MAX_MICROPHONE_LEVEL}
          aria-valuenow={level}
          className="flex-row gap-[3px]"
        >
          {range(MAX_MICROPHONE_LEVEL).map((index) => (
            <View
              key={index}
              className={clsx('h-3.5 w-1 rounded-full', index < level ? 'bg-highlight' : 'bg-on-primary/30')}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface DeviceCheckProps {
  choice: MediaChoice;
  /** False releases the camera and the microphone. */
  isCapturing: boolean;
  onChange: (changes: Partial<MediaChoice>) => void;
}

/** Shows what the camera and the microphone capture, and switches each on or off. */
export function DeviceCheck({ choice, isCapturing, onChange }: DeviceCheckProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const { VideoView } = useDependencies().callMedia;
  const { isMicrophoneOn, isCameraOn } = choice;
  const { stream, isUnavailable } = useCameraPreview(isCapturing && isCameraOn);

  return (
    <View className="min-h-[280px] grow overflow-hidden rounded-xl bg-call-background web:[--color-accent:var(--color-highlight)] medium:max-h-[460px]">
      <View className="flex-1 items-center justify-center gap-3 bg-call-tile">
        {stream ? (
          <View className="absolute inset-0">
            <VideoView stream={stream} fit="cover" isMirrored />
          </View>
        ) : (
          <UserAvatar user={user} size={80} />
        )}
        {(isUnavailable || !isCameraOn) && (
          <AppText variant="secondary" color="on-primary-muted">
            {t(isUnavailable ? 'meetings.lobby.noCamera' : 'meetings.lobby.cameraIsOff')}
          </AppText>
        )}
        {isCapturing && isMicrophoneOn && <MicrophoneLevel />}
      </View>
      <View className="flex-row justify-center gap-4 py-3">
        <CallButton
          icon={isMicrophoneOn ? 'mic' : 'mic-off'}
          tone={isMicrophoneOn ? 'neutral' : 'selected'}
          label={t(isMicrophoneOn ? 'meetings.lobby.turnMicrophoneOff' : 'meetings.lobby.turnMicrophoneOn')}
          onPress={() => onChange({ isMicrophoneOn: !isMicrophoneOn })}
        />
        <CallButton
          icon={isCameraOn ? 'videocam' : 'videocam-off'}
          tone={isCameraOn ? 'neutral' : 'selected'}
          label={t(isCameraOn ? 'meetings.lobby.turnCameraOff' : 'meetings.lobby.turnCameraOn')}
          onPress={() => onChange({ isCameraOn: !isCameraOn })}
        />
      </View>
    </View>
  );
}
