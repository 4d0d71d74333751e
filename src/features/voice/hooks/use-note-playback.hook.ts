import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PlayerStatus, VoiceNote } from '../services/voice.player';
import { useVoice } from '../voice.provider';
import { useCallGuard } from './use-call-guard.hook';

export interface NotePlayback {
  status: PlayerStatus;
  /** The note is loading or playing. */
  isActive: boolean;
  positionMs: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
}

export function useNotePlayback(note: VoiceNote): NotePlayback {
  const client = useVoice();
  const { player } = client;
  const runOutsideCall = useCallGuard();
  const status = useStore(player.state, (state) => (state.noteId === note.id ? state.status : 'paused'));
  const positionMs = useStore(player.state, (state) => state.positionsMs[note.id] ?? 0);
  const isActive = status === 'loading' || status === 'playing';

  async function playNote(): Promise<void> {
    await client.interruptRecording();
    await player.playNote(note);
  }

  return {
    status,
    isActive,
    positionMs,
    togglePlayback: () => (isActive ? player.pausePlayback() : runOutsideCall(playNote)),
    seekTo: (targetMs) => player.seekNote(note.id, targetMs),
  };
}

/** Pauses a local file when its controls disappear: it has been sent or deleted, so they will not return. */
export function usePauseOnRemoval(localUri: string | undefined): void {
  const { player } = useVoice();
  useEffect(
    () => () => {
      if (player.state.getState().noteId === localUri) player.pausePlayback();
    },
    [player, localUri],
  );
}
