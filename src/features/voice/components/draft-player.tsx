import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import { formatDuration } from '@/infrastructure/dates/format-duration';

import { useNotePlayback, usePauseOnRemoval } from '../hooks/use-note-playback.hook';
import type { VoiceDraft } from '../services/voice.recorder';
import { PlayButton } from './play-button';
import { SeekBar } from './seek-bar';

/** Plays a recording before it is sent. Like every player, it runs left to right in all languages. */
export function DraftPlayer({ draft }: { draft: VoiceDraft }): ReactElement {
  const playback = useNotePlayback({ id: draft.uri, getUri: async () => draft.uri });
  usePauseOnRemoval(draft.uri);

  return (
    <DirectionView
      direction="ltr"
      className="flex-1 flex-row items-center rounded-xl bg-input-background pe-4"
    >
      <PlayButton playback={playback} variant="plain" />
      <SeekBar playback={playback} waveform={draft.waveform} durationMs={draft.durationMs} />
      <AppText
        variant="secondary"
        color="foreground-muted"
        className="ps-2"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatDuration(playback.positionMs > 0 ? playback.positionMs : draft.durationMs)}
      </AppText>
    </DirectionView>
  );
}
