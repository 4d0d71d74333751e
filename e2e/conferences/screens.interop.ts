import {
  CALL_TEST_OPTIONS,
  captureCallScreen,
  createMeeting,
  getTiles,
  joinMeeting,
} from '../support/call.actions';
import { expect } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';
import { DESKTOP } from '../support/viewports';
import { createGuests } from './conference.actions';
import { test } from './conference.fixtures';
import { joinScriptedParticipant, ON_CAMERA } from './scripted-participant';
import { installSyntheticMedia } from './synthetic-media';

test.use(CALL_TEST_OPTIONS);

test('the screens of a conference with every tile in use', async ({ organisation, openApp }) => {
  const [host, ...guests] = await createGuests(organisation, 19);
  const { code, path } = await createMeeting(host!);
  const page = await openApp({ email: host!.user.email, path });
  await installSyntheticMedia(page);
  for (const [index, guest] of guests.entries()) {
    const media = { ...ON_CAMERA, isMicrophoneOn: index % 3 === 0 };
    await joinScriptedParticipant(guest, await organisation.connectSocket(guest), code, media);
  }
  await joinMeeting(page);
  await expect(getTiles(page)).toHaveCount(16);
  await captureCallScreen(page, 'conference-video-limit');

  await getButton(page, 'Dismiss').click();
  await captureCallScreen(page, 'conference-grid');
  await getButton(page, '19 participants').click();
  await captureCallScreen(page, 'conference-participants');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.setViewportSize(DESKTOP.viewport);
  await captureCallScreen(page, 'conference-grid');

  await getButton(page, 'End call').click();
  await getButton(page, 'End meeting for all').click();
  await expect(page.getByText(/^Meeting · /)).toBeVisible();
});
