import {
  answerCall,
  CALL_TEST_OPTIONS,
  expectReceivedStreams,
  getTiles,
  observeMedia,
} from './support/call.actions';
import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium';
import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getButton } from './support/messaging.actions';
import { DESKTOP } from './support/viewports';

// The flag answers the screen picker. It also grants every permission, so the other call tests go without it.
test.use({
  ...CALL_TEST_OPTIONS,
  launchOptions: {
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, '--use-fake-ui-for-media-stream'],
  },
});

test('a screen shared from a desktop reaches a phone', async ({ organisation, openApp }) => {
  const { anna, ben, path } = await createDirectChat(organisation);
  const annaPage = await openApp({ email: anna.user.email, path, ...DESKTOP });
  const benPage = await openApp({ email: ben.user.email });
  await observeMedia(benPage);
  await getButton(annaPage, 'Voice call').click();
  await answerCall(benPage);

  await getButton(annaPage, 'Share screen').click();

  await expectReceivedStreams(benPage, { video: 1, audio: 1 });
  await expect(getTiles(benPage, 'Anna Berg').locator('video')).toBeVisible();
});
