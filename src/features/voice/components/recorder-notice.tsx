import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';
import { usePermissionStatus } from '@/infrastructure/permissions/use-permission-status.hook';

import type { VoiceRecorder } from '../services/voice.recorder';

const HINT_DURATION_MS = 8000;
const NOTICE_TONES = {
  limit: 'accent',
  interruption: 'accent',
  recordingFailed: 'danger',
  sendingFailed: 'danger',
} as const;

interface RecorderNoticeProps {
  recorder: VoiceRecorder;
  onRecordHandsFree: () => void;
}

export function RecorderNotice({ recorder, onRecordHandsFree }: RecorderNoticeProps): ReactNode {
  const { t } = useTranslation();
  const notice = useStore(recorder.state, (state) => state.notice);
  const isMicrophoneDenied = usePermissionStatus('microphone') === 'denied';

  useEffect(() => {
    if (notice !== 'hint') return undefined;
    const timer = setTimeout(() => recorder.dismissNotice(), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, recorder]);

  if (notice === null) return null;
  if (notice === 'denied') {
    return (
      isMicrophoneDenied && (
        <PermissionNotice
          shape="banner"
          message={t('voice.notices.denied')}
          onDismiss={() => recorder.dismissNotice()}
        />
      )
    );
  }
  if (notice === 'hint') {
    return (
      <InlineAlert
        shape="banner"
        tone="accent"
        icon="mic"
        message={t('voice.notices.hint')}
        action={
          <Button
            size="compact"
            label={t('voice.recordHandsFree')}
            onPress={onRecordHandsFree}
            className="-me-1 max-w-[50%]"
          />
        }
      />
    );
  }
  return (
    <InlineAlert
      shape="banner"
      tone={NOTICE_TONES[notice]}
      message={t(`voice.notices.${notice}`)}
      action={
        <IconButton
          icon="close"
          iconSize={20}
          iconColor={NOTICE_TONES[notice]}
          label={t('ui.dismiss')}
          onPress={() => recorder.dismissNotice()}
        />
      }
    />
  );
}
