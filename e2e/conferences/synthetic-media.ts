import type { Page } from '@playwright/test';

import { getTiles, observeMedia } from '../support/call.actions';

export interface SyntheticMediaOptions {
  /** The camera shows a plain grey of this level, from 0 to 5, which identifies its owner. */
  greyLevel?: number;
  cameraSize?: { width: number; height: number };
  iceTransportPolicy?: RTCIceTransportPolicy;
}

const GREY_STEP = 50;

/** Gives `page` a microphone that plays a constant tone, and a camera and screen of five frames a second. */
export async function installSyntheticMedia(page: Page, options: SyntheticMediaOptions = {}) {
  const { greyLevel = 3, cameraSize = { width: 160, height: 120 }, iceTransportPolicy = 'all' } = options;
  await observeMedia(page);
  await page.evaluate(
    ({ grey, size, policy }) => {
      function captureCanvas() {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const context = canvas.getContext('2d')!;
        context.fillStyle = `rgb(${grey} ${grey} ${grey})`;
        setInterval(() => context.fillRect(0, 0, size.width, size.height), 200);
        return canvas.captureStream();
      }
      function captureTone() {
        const context = new AudioContext({ latencyHint: 'playback' });
        const destination = context.createMediaStreamDestination();
        const oscillator = new OscillatorNode(context, { frequency: 300 + grey });
        oscillator.connect(new GainNode(context, { gain: 0.1 })).connect(destination);
        oscillator.start();
        return destination.stream;
      }
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = constraints?.video ? captureCanvas() : captureTone();
        window.observedMedia.capturedTracks.push(...stream.getTracks());
        return stream;
      };
      navigator.mediaDevices.getDisplayMedia = async () => captureCanvas();
      window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration?: RTCConfiguration) {
          super({ ...configuration, iceTransportPolicy: policy });
        }
      };
    },
    { grey: greyLevel * GREY_STEP, size: cameraSize, policy: iceTransportPolicy },
  );
}

/** Returns the decoded picture in the tile of `name`, or null while the tile has none. */
export function readTilePicture(page: Page, name: string) {
  return getTiles(page, name).evaluate((tile, greyStep) => {
    const video = tile.querySelector('video');
    if (!video?.videoHeight) return null;
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(video, 0, 0, 1, 1);
    const greyLevel = Math.round(context.getImageData(0, 0, 1, 1).data[0]! / greyStep);
    return { greyLevel, height: video.videoHeight };
  }, GREY_STEP);
}

/** Returns the statistics of `type` from every connected peer connection of `page`. */
export function readStats<Stats>(page: Page, type: RTCStatsType) {
  return page.evaluate(async (statsType) => {
    const matches: Stats[] = [];
    for (const connection of window.observedMedia.connections) {
      if (connection.connectionState !== 'connected') continue;
      (await connection.getStats()).forEach((stats) => stats.type === statsType && matches.push(stats));
    }
    return matches;
  }, type);
}

export async function isReceivingSound(page: Page) {
  const streams = await readStats<RTCInboundRtpStreamStats>(page, 'inbound-rtp');
  return streams.some(({ audioLevel = 0 }) => audioLevel > 0.01);
}
