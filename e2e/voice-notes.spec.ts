import type { Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

import { createDirectChat, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { expectDeliveryState, getBubble, getButton, getComposer } from './support/messaging.actions';
import { DESKTOP } from './support/viewports';
import { holdMicrophoneUntil, waitForRecordingTime } from './support/voice.actions';

test.use({ permissions: ['microphone'] });

let chat: DirectChat;

test.beforeEach(async ({ organisation }) => {
  chat = await createDirectChat(organisation);
});

function decodeAudio(page: Page, url: string) {
  return page.evaluate(async (audioUrl) => {
    const audio = await new AudioContext().decodeAudioData(await (await fetch(audioUrl)).arrayBuffer());
    const peak = audio.getChannelData(0).reduce((maximum, sample) => Math.max(maximum, sample));
    return { durationSeconds: audio.duration, peak };
  }, url);
}

/** Returns the list that collects every microphone track which the page opens from now on. */
function observeMicrophoneTracks(page: Page) {
  return page.evaluateHandle(() => {
    const tracks: MediaStreamTrack[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
    return tracks;
  });
}

test('holding the microphone for 5 s sends mono AAC in M4A that the recipient plays', async ({ openApp }) => {
  const annaPage = await openApp({ email: chat.anna.user.email, path: chat.path });
  const touch = await holdMicrophoneUntil(annaPage, '0:05');

  await touch.endTouch();

  const benPage = await openApp({ email: chat.ben.user.email, path: chat.path });
  await expect(getBubble(benPage, '0:05')).toBeVisible();
  await getButton(benPage, 'Play voice message').tap();
  await expect(benPage.getByText(/0:0[2-5] \/ 0:05/)).toBeVisible();

  const url = await chat.fetchLastFileUrl();
  const file = new Input({
    source: new BufferSource(await (await fetch(url)).arrayBuffer()),
    formats: [MP4],
  });
  const track = await file.getPrimaryAudioTrack();
  expect(await track?.getDecoderConfig()).toMatchObject({ codec: 'mp4a.40.2', numberOfChannels: 1 });
  const { durationSeconds, peak } = await decodeAudio(benPage, url);
  expect(Math.abs(durationSeconds - 5)).toBeLessThan(1);
  expect(peak).toBeGreaterThan(0.01);
});

test('sliding away sends nothing and releases the microphone', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  const tracks = await observeMicrophoneTracks(page);
  await getButton(page, 'Record voice message').hover();
  await page.mouse.down();
  await waitForRecordingTime(page, '0:01');

  await page.getByRole('timer').hover();
  await page.mouse.up();

  await expect(getComposer(page)).toBeVisible();
  await expect
    .poll(() => tracks.evaluate((list) => list.map(({ readyState }) => readyState)))
    .toEqual(['ended']);
  expect(await chat.fetchBodies()).toEqual([]);
});

test('a click starts a recording, which can be heard before it is sent', async ({ openApp }) => {
  const page = await openApp({ ...DESKTOP, email: chat.anna.user.email, path: chat.path });
  await getButton(page, 'Record voice message').click();
  await waitForRecordingTime(page, '0:03');
  await getButton(page, 'Stop and review').click();

  await getButton(page, 'Play voice message').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, 'Send voice message').click();

  await expectDeliveryState(page.getByRole('article'), 'Sent');
});

test('a recording survives the loss of the microphone', async ({ openApp }) => {
  const page = await openApp({ ...DESKTOP, email: chat.anna.user.email, path: chat.path });
  const tracks = await observeMicrophoneTracks(page);
  await getButton(page, 'Record voice message').click();
  await waitForRecordingTime(page, '0:03');

  await tracks.evaluate((list) => list.forEach((track) => track.stop()));
  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await getButton(page, 'Send voice message').click();

  await expectDeliveryState(page.getByRole('article'), 'Sent');
  expect((await decodeAudio(page, await chat.fetchLastFileUrl())).durationSeconds).toBeGreaterThan(1);
});

test('a denied microphone says where to allow it', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path, permissions: [] });

  await getButton(page, 'Record voice message').tap();

  await expect(page.getByText(/Microphone access is off.*site settings/)).toBeVisible();
});
