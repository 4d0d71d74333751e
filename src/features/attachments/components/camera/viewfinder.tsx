import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup } from '@/components/ui/chip-group';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { formatDuration } from '@/infrastructure/dates/format-duration';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';
import { usePermissionStatus } from '@/infrastructure/permissions/use-permission-status.hook';

import { type CaptureMode, useCameraCapture } from '../../hooks/use-camera-capture.hook';
import type { CameraCaptureProps } from './camera.types';
import { ShutterButton } from './shutter-button';

const CAPTURE_MODES: CaptureMode[] = ['image', 'video'];

export default function Viewfinder({ onFinish }: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { appActivity, permissions } = useDependencies();
  const isInForeground = useStore(appActivity.state) !== 'background';
  const microphoneStatus = usePermissionStatus('microphone');
  const [mode, setMode] = useState<CaptureMode>('image');
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  // Null until the user chooses, because Android rejects a torch mode that is set before the camera has started.
  const [isFlashRequested, setIsFlashRequested] = useState<boolean | null>(null);
  const [hasSessionFailed, setHasSessionFailed] = useState(false);
  const device = useCameraDevice(isFrontFacing ? 'front' : 'back');
  const supportsFlash = (mode === 'image' ? device?.hasFlash : device?.hasTorch) === true;
  const usesFlash = supportsFlash && isFlashRequested === true;
  const torchMode = usesFlash && mode === 'video' ? 'on' : 'off';
  const capture = useCameraCapture({
    mode,
    usesFlash,
    hasAudio: microphoneStatus === 'granted',
    onCaptured: (file) => onFinish([file]),
  });

  function selectMode(nextMode: CaptureMode): void {
    setMode(nextMode);
    if (nextMode === 'video') permissions.requestPermission('microphone').catch(logBackgroundError);
  }

  return (
    <>
      <View className="flex-1">
        {device && (
          <Camera
            device={device}
            outputs={[capture.output]}
            isActive={isInForeground}
            torchMode={device.hasTorch && isFlashRequested !== null ? torchMode : undefined}
            enableNativeZoomGesture
            enableNativeTapToFocusGesture
            onStarted={() => setHasSessionFailed(false)}
            onError={() => setHasSessionFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {(hasSessionFailed || capture.hasFailed) && (
          <InlineAlert shape="banner" message={t('attachments.camera.failed')} />
        )}
        {mode === 'video' && microphoneStatus === 'denied' && (
          <PermissionNotice shape="banner" message={t('attachments.camera.noSound')} />
        )}
      </View>
      <View className="min-h-14 items-center justify-center">
        {capture.recordedMs === null ? (
          <ChipGroup
            options={CAPTURE_MODES.map((value) => ({ value, label: t(`attachments.kinds.${value}`) }))}
            selectedValue={mode}
            onSelect={selectMode}
          />
        ) : (
          <AppText role="timer" weight="semibold" color="on-primary">
            {formatDuration(capture.recordedMs)}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center justify-evenly pb-4">
        <IconButton
          icon={usesFlash ? 'flash' : 'flash-off-outline'}
          iconColor="on-primary"
          label={usesFlash ? t('attachments.camera.disableFlash') : t('attachments.camera.enableFlash')}
          isDisabled={!supportsFlash}
          onPress={() => setIsFlashRequested(!usesFlash)}
        />
        {capture.recordedMs === null ? (
          <ShutterButton
            action={mode === 'image' ? 'takePhoto' : 'startRecording'}
            isDisabled={capture.isCapturing || device === undefined}
            onPress={capture.startCapture}
          />
        ) : (
          <ShutterButton action="stopRecording" onPress={capture.stopRecording} />
        )}
        <IconButton
          icon="camera-reverse-outline"
          iconColor="on-primary"
          label={t('attachments.camera.flip')}
          isDisabled={capture.isCapturing}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </View>
    </>
  );
}
