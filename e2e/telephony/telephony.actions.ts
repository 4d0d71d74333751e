import { expect, type Page } from '@playwright/test';

import type { SipRegistrationState } from '@/infrastructure/api/api.generated';

import { getButton } from '../support/messaging.actions';
import type { TestOrganisation } from '../support/test-organisation';
import { type DeskPhone, PHONE_TONE_HZ } from './desk-phone';

/** The tone of `installSyntheticMedia` at its default grey level. */
const APP_TONE_HZ = 450;
/** For `toBeCloseTo`: within 50 Hz. */
const FREQUENCY_PRECISION = -2;

export function expectRegistrationState({ admin }: TestOrganisation, state: SipRegistrationState) {
  return expect.poll(() => admin.api.get('/admin/telephony'), { timeout: 90_000 }).toMatchObject({ state });
}

/** `page` must show the dial pad. */
export async function dialNumber(page: Page, text: string) {
  await page.getByLabel('Extension or phone number').fill(text);
  await getButton(page, 'Call').click();
}

/** Leaves the sheet open. */
export async function addPhone(page: Page, text: string) {
  await getButton(page, 'Add participant').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(text);
  await page.getByText('Call this number').click();
}

/** Returns the loudest frequency that `page` receives, or 0 for silence. */
function measureFrequencyHz(page: Page) {
  return page.evaluate(async () => {
    const track = window.observedMedia.connections
      .filter(({ connectionState }) => connectionState === 'connected')
      .flatMap((connection) => connection.getReceivers())
      .findLast((receiver) => receiver.track.kind === 'audio')?.track;
    if (track === undefined) return 0;
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, {
      minDecibels: -60,
      maxDecibels: 0,
      smoothingTimeConstant: 0,
    });
    context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
    const measurement = new ConstantSourceNode(context, { offset: 0 });
    measurement.connect(context.destination);
    measurement.start();
    measurement.stop(0.3);
    await new Promise((resolve) => measurement.addEventListener('ended', resolve));
    const levels = new Uint8Array(analyser.frequencyBinCount);
    analyser.getByteFrequencyData(levels);
    await context.close();
    return (levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize;
  });
}

export async function expectToneInBothDirections(page: Page, phone: DeskPhone) {
  await expect.poll(() => measureFrequencyHz(page)).toBeCloseTo(PHONE_TONE_HZ, FREQUENCY_PRECISION);
  await expect.poll(() => phone.measureFrequencyHz()).toBeCloseTo(APP_TONE_HZ, FREQUENCY_PRECISION);
}
