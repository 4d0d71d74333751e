import { useStore } from 'zustand';

import type { ActiveCall } from '@/domains/calling/active-call';
import { getJoinedParticipants } from '@/domains/calling/call.rules';
import { useSession } from '@/domains/session/session.provider';

import type { Tile } from '../rules/call-layout.rules';

/** Returns a tile for each joined participant, with the user's own last. */
export function useTiles(activeCall: ActiveCall): Tile[] {
  const ownUserId = useSession().user.id;
  const { call, remoteMedia, activeSpeakerId } = useStore(activeCall.state);
  const local = useStore(activeCall.localMedia.state);

  const tiles = getJoinedParticipants(call).map(({ id, userId, phoneNumber, media }): Tile => {
    const isOwn = userId === ownUserId;
    const { isMicrophoneOn, videoSource } = isOwn ? local : media;
    const isConnected = isOwn || remoteMedia.get(id)?.isConnected === true;
    const videoStream = (isOwn ? local : remoteMedia.get(id))?.videoStream ?? null;
    return {
      participantId: id,
      userId,
      phoneNumber,
      isOwn,
      isConnected,
      isMicrophoneOn,
      isSpeaking: id === activeSpeakerId && isMicrophoneOn && isConnected,
      isMirrored: isOwn && videoSource === 'camera' && local.cameraFacing === 'user',
      videoSource,
      videoStream: isConnected && videoSource !== 'none' ? videoStream : null,
    };
  });
  return tiles.sort((first, second) => Number(first.isOwn) - Number(second.isOwn));
}
