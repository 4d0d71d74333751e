import { lazy, type ReactElement, Suspense, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';
import { usePermissionStatus } from '@/infrastructure/permissions/use-permission-status.hook';

import { FullScreenModal } from '../full-screen-modal';
import type { CameraCaptureProps } from './camera.types';

const Viewfinder = lazy(() => import('./viewfinder'));

export const IS_CAMERA_OFFERED: boolean = true;

export function CameraCapture({ onFinish }: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDependencies();
  // The viewfinder would take the camera and the audio session from the call.
  const hasCall = useHasCall();
  const status = usePermissionStatus('camera');

  useEffect(() => {
    permissions.requestPermission('camera').catch(logBackgroundError);
  }, [permissions]);

  return (
    <FullScreenModal title={t('attachments.camera.title')} onClose={() => onFinish([])}>
      {status === 'denied' && (
        <View className="flex-1 justify-center p-4">
          <PermissionNotice message={t('attachments.camera.denied')} />
        </View>
      )}
      {status === 'granted' && hasCall && (
        <View className="flex-1 justify-center p-4">
          <InlineAlert tone="warning" message={t('attachments.camera.unavailableInCall')} />
        </View>
      )}
      {status === 'granted' && !hasCall && (
        <Suspense>
          <Viewfinder onFinish={onFinish} />
        </Suspense>
      )}
    </FullScreenModal>
  );
}
