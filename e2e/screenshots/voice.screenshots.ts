import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getButton, startTouch } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';
import { waitForRecordingTime } from '../support/voice.actions';

test('a received note and a held button', async ({ openApp, hasTouch }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, permissions: ['microphone', 'notifications'] });
  await getButton(page, /Jonas Weber/).click();
  // With an unread marker, the thread keeps its top in a shorter viewport, which hides the note.
  await expect(async () => {
    await page.reload({ waitUntil: 'networkidle' });
    await expect(getButton(page, 'Play voice message')).toBeInViewport();
    expect(
      await page
        .getByRole('log')
        .getByText(/unread message/)
        .count(),
    ).toBe(0);
  }).toPass();
  await captureScreen(page, 'voice-message');
  const recordButton = getButton(page, 'Record voice message');
  await (hasTouch ? startTouch(recordButton) : recordButton.hover().then(() => page.mouse.down()));
  await waitForRecordingTime(page, '0:01');
  await captureScreen(page, 'voice-held');
});

test('hands-free recording and review', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, permissions: ['microphone', 'notifications'] });
  await getButton(page, /Jonas Weber/).click();
  await getButton(page, 'Record voice message').press('Enter');
  await waitForRecordingTime(page, '0:03');
  await captureScreen(page, 'voice-hands-free');
  await getButton(page, 'Stop and review').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await captureScreen(page, 'voice-review');
});

test('microphone denied', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await getButton(page, /Jonas Weber/).click();
  await getButton(page, 'Record voice message').press('Enter');
  await expect(page.getByText(/^Microphone access is off/)).toBeVisible();
  await captureScreen(page, 'voice-denied');
});
