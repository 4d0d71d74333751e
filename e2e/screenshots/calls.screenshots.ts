import { CALL_TEST_OPTIONS, expectConnected } from '../support/call.actions';
import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';

test.use(CALL_TEST_OPTIONS);

test('calls and dial pad', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls' });
  await expect(getButton(page, 'Call Jonas Weber')).toBeVisible();
  await captureScreen(page, 'calls');

  await getButton(page, 'Dial pad').click();
  await page.getByLabel('Extension').fill('2140');
  await expect(page.getByText('Jonas Weber · M&A')).toBeVisible();
  await captureScreen(page, 'dial-pad');
});

test('incoming call and call grid', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  const amaraPage = await openApp({ email: 'amara.okafor@halden.example' });
  const jonasPage = await openApp({ email: 'jonas.weber@halden.example' });
  const priyaPage = await openApp({ email: 'priya.nair@halden.example' });
  await getButton(priyaPage, /Project Atlas/).click();
  await getButton(priyaPage, 'Video call').click();
  await getButton(priyaPage, 'Turn camera off').click();
  await expect(page.getByText('Priya Nair is calling')).toBeVisible();
  await captureScreen(page, 'call-incoming');

  for (const calleePage of [amaraPage, jonasPage, page]) {
    await getButton(calleePage, 'Voice only').click();
    await expectConnected(calleePage);
  }
  await getButton(jonasPage, 'Mute').click();
  await expect(page.getByRole('img', { name: 'Muted' })).toBeVisible();
  await expect(page.getByText('Connecting…')).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Speaking' })).toBeVisible();
  await captureScreen(page, 'call-grid');

  for (const participantPage of [amaraPage, jonasPage, priyaPage, page]) {
    await getButton(participantPage, 'End call').click();
  }
});
