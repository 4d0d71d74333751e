import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton } from './messaging.actions';
import type { TestMember } from './test-organisation';

declare global {
  interface Window {
    observedMedia: { connections: RTCPeerConnection[]; capturedTracks: MediaStreamTrack[] };
  }
}

/** A mesh of four browsers can take half of this to connect while other tests share its two cores. */
const MEDIA_TIMEOUT_MS = 40_000;

export const CALL_TEST_OPTIONS = {
  permissions: ['microphone', 'camera'],
  contextOptions: { reducedMotion: 'reduce' as const },
};

/** Records the peer connections and captures that `page` creates from now on, and makes the captures cheap. */
export async function observeMedia(page: Page) {
  await page.evaluate(() => {
    window.observedMedia = { connections: [], capturedTracks: [] };
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.observedMedia.connections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(
        constraints?.video
          ? { video: { width: 160, height: 120, frameRate: 2 } }
          : { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } },
      );
      window.observedMedia.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** Counts the open connections on which `getStats` shows decoded video, and audio that is not silence. */
function countReceivedStreams(page: Page) {
  return page.evaluate(async () => {
    const counts = { video: 0, audio: 0 };
    for (const connection of window.observedMedia.connections) {
      if (connection.connectionState !== 'connected') continue;
      (await connection.getStats()).forEach((stats) => {
        if (stats.type === 'inbound-rtp' && stats.framesDecoded > 1) counts.video += 1;
        if (stats.type === 'inbound-rtp' && stats.totalAudioEnergy > 0) counts.audio += 1;
      });
    }
    return counts;
  });
}

export async function expectReceivedStreams(page: Page, expectedCounts: { video: number; audio: number }) {
  await expect.poll(() => countReceivedStreams(page), { timeout: MEDIA_TIMEOUT_MS }).toEqual(expectedCounts);
}

export async function expectMediaReleased(page: Page) {
  const getStates = () =>
    page.evaluate(() => {
      const { capturedTracks, connections } = window.observedMedia;
      return [
        ...new Set([
          ...capturedTracks.map((track) => track.readyState),
          ...connections.map((connection) => connection.connectionState),
        ]),
      ];
    });
  await expect.poll(getStates).toEqual(['ended', 'closed']);
}

export function getTiles(page: Page, name?: string) {
  return page.getByRole('group', { name });
}

export async function expectConnected(page: Page) {
  await expect(page.getByText(/^Connected/)).toBeVisible({ timeout: MEDIA_TIMEOUT_MS });
}

export async function answerCall(page: Page) {
  await getButton(page, 'Answer').click();
  await expectConnected(page);
}

export async function createMeeting(host: TestMember) {
  const { code } = await host.api.post('/meetings', {
    body: { title: 'Quarterly review', startAt: new Date().toISOString(), durationMin: 30 },
  });
  return { code, path: `meetings/join/${code}` };
}

/** `page` must show the meeting's lobby. */
export async function joinMeeting(page: Page) {
  await getButton(page, 'Join now').click();
  await expectConnected(page);
}

/** A call screen and its sheets are the same in both colour schemes. */
export function captureCallScreen(page: Page, name: string) {
  return captureScreen(page, name, { colorSchemes: ['light'] });
}
