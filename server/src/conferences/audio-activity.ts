import type { AudioState } from './conferences.schemas.js';
import type { AudioBridgeEvent } from './plugin-events.schemas.js';

export const INITIAL_AUDIO_STATE: AudioState = { connectedGenerations: [], speakingGenerations: [] };

/** Returns who is connected to the mixer and who speaks after `event`. */
export function applyAudioEvent(state: AudioState, event: AudioBridgeEvent): AudioState {
  const { audiobridge: type, id, leaving, participants } = event;
  const newlyConnected = participants.filter(({ setup }) => setup).map((participant) => participant.id);
  const newlySpeaking = type === 'talking' && id !== undefined ? [id] : [];
  const silentGeneration = type === 'stopped-talking' ? id : leaving;
  return {
    connectedGenerations: [...new Set([...state.connectedGenerations, ...newlyConnected])].filter(
      (generation) => generation !== leaving,
    ),
    speakingGenerations: [...new Set([...newlySpeaking, ...state.speakingGenerations])].filter(
      (generation) => generation !== silentGeneration,
    ),
  };
}
