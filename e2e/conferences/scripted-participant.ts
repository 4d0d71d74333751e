import type { Page } from '@playwright/test';

import { HEARTBEAT_INTERVAL_MS } from '@/domains/calling/call.connection';
import type { CallMediaState } from '@/infrastructure/api/api.generated';
import type { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';

import type { TestMember } from '../support/test-organisation';

export const SPEAKING: CallMediaState = { isMicrophoneOn: true, videoSource: 'none' };
export const MUTED: CallMediaState = { isMicrophoneOn: false, videoSource: 'none' };
export const ON_CAMERA: CallMediaState = { isMicrophoneOn: true, videoSource: 'camera' };

/** Joins a meeting through the public API, without the app. It ignores every event from the server. */
export async function joinScriptedParticipant(
  member: TestMember,
  socket: RealtimeConnection,
  code: string,
  media: CallMediaState,
) {
  const { id: callId } = await member.api.post('/meetings/join', { body: { code } });
  const { generation } = await socket.emit('call:connect', { callId, media });
  const heartbeatTimer = setInterval(() => {
    socket.emit('call:heartbeat', { callId }).catch(() => clearInterval(heartbeatTimer));
  }, HEARTBEAT_INTERVAL_MS);

  /** Connects to the mixer from `page`. It sends a tone unless it joined muted, and plays nothing. */
  async function connectAudio(page: Page) {
    const connection = await page.evaluateHandle(
      async ({ isMicrophoneOn, frequency }) => {
        const peerConnection = new RTCPeerConnection();
        const { sender } = peerConnection.addTransceiver('audio');
        if (isMicrophoneOn) {
          const context = new AudioContext();
          const destination = context.createMediaStreamDestination();
          const oscillator = new OscillatorNode(context, { frequency });
          oscillator.connect(new GainNode(context, { gain: 0.1 })).connect(destination);
          oscillator.start();
          await sender.replaceTrack(destination.stream.getTracks()[0]!);
        }
        await peerConnection.setLocalDescription();
        return peerConnection;
      },
      { isMicrophoneOn: media.isMicrophoneOn, frequency: 300 + generation * 10 },
    );
    const offerSdp = await connection.evaluate(({ localDescription }) => localDescription!.sdp);
    const answer = await socket.emit('conference:join', { callId, generation, sdp: offerSdp });
    await connection.evaluate(
      (peerConnection, sdp) => peerConnection.setRemoteDescription({ type: 'answer', sdp }),
      answer.sdp,
    );
    return connection;
  }

  return {
    connectAudio,
    setMedia: (nextMedia: CallMediaState) => socket.emit('call:media', { callId, media: nextMedia }),
  };
}
