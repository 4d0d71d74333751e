import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import type { MessageFile } from '@/domains/messaging/attachments/attachment.rules';
import { fetchAttachmentUrl } from '@/domains/messaging/attachments/attachment-link.service';
import { useSession } from '@/domains/session/session.provider';
import { type Transfer, TransferButton } from '@/features/attachments/components/transfer-button';
import { formatDuration } from '@/infrastructure/dates/format-duration';
import { useLayoutDirection } from '@/theme/direction.context';

import { type NotePlayback, useNotePlayback, usePauseOnRemoval } from '../hooks/use-note-playback.hook';
import { useVoice } from '../voice.provider';
import { PlayButton } from './play-button';
import { SeekBar } from './seek-bar';

interface VoiceContentProps {
  file: MessageFile;
  /** Undefined until the note has been sent. */
  messageId?: string;
  upload?: Transfer;
  isOwn: boolean;
  /** The time and the delivery state. */
  footer: ReactNode;
}

function describeProgress(
  t: TFunction,
  { status, isActive, positionMs }: NotePlayback,
  durationMs: number,
): string {
  if (status === 'failed') return t('voice.playbackFailed');
  const duration = formatDuration(durationMs);
  if (!isActive && positionMs === 0) return duration;
  return t('voice.progress', { position: formatDuration(Math.min(positionMs, durationMs)), duration });
}

/** The content of a voice note's bubble. The player runs left to right in all languages. */
export function VoiceContent({ file, messageId, upload, isOwn, footer }: VoiceContentProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const layoutDirection = useLayoutDirection();
  const id = file.localUri ?? file.id ?? '';
  const playback = useNotePlayback({
    id,
    messageId,
    getUri: async () => file.localUri ?? fetchAttachmentUrl(api, id),
  });
  const durationMs = file.durationMs ?? 0;
  const hasFailed = playback.status === 'failed';
  usePauseOnRemoval(file.localUri);

  return (
    <DirectionView direction="ltr" className="w-[240px] max-w-full">
      <View className="flex-row items-center gap-2">
        <PlayButton playback={playback} variant={isOwn ? 'inverted' : 'primary'} />
        <SeekBar
          playback={playback}
          waveform={file.waveform ?? []}
          durationMs={durationMs}
          isOnPrimary={isOwn}
        />
        {upload ? <TransferButton {...upload} /> : <RateButton isOwn={isOwn} />}
      </View>
      <View className="flex-row gap-2 ps-[53px]">
        <AppText
          role={hasFailed ? 'alert' : undefined}
          direction={hasFailed ? undefined : 'ltr'}
          variant="caption"
          color={isOwn ? 'on-primary-muted' : 'foreground-muted'}
          className="flex-1 select-none"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {describeProgress(t, playback, durationMs)}
        </AppText>
        <DirectionView direction={layoutDirection} className="flex-row">
          {footer}
        </DirectionView>
      </View>
    </DirectionView>
  );
}

function RateButton({ isOwn }: { isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { player } = useVoice();
  const rate = useStore(player.state, (state) => state.rate);
  return (
    <Pressable
      role="button"
      aria-label={t('voice.changeRate', { rate })}
      onPress={() => player.cycleRate()}
      className="-ms-1 min-h-11 min-w-11 items-end justify-center hover:opacity-80 active:opacity-60"
    >
      <View
        className={clsx(
          'min-w-10 items-center rounded-full px-1.5 py-1',
          isOwn ? 'bg-on-primary/15' : 'bg-accent-tint',
        )}
      >
        <AppText
          variant="caption"
          weight="semibold"
          color={isOwn ? 'on-primary' : 'accent'}
          className="select-none"
        >
          {t('voice.rate', { rate })}
        </AppText>
      </View>
    </Pressable>
  );
}
