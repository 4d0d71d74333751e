import { waitUntilConnected } from './support/auth.actions';
import { CALL_TEST_OPTIONS, createMeeting, expectConnected } from './support/call.actions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/messaging.actions';

test.use(CALL_TEST_OPTIONS);

test('a scheduled meeting appears at once for its invitee', async ({ organisation, openApp }) => {
  const host = await organisation.createMember('Hanna Lind');
  const invitee = await organisation.createMember('Ivo Marek');
  const inviteePage = await openApp({ email: invitee.user.email, path: 'calls' });
  const page = await openApp({ email: host.user.email, path: 'calls' });
  await waitUntilConnected(invitee);

  await getButton(page, 'New meeting').click();
  await page.getByLabel('Title').fill('Atlas signing call');
  await getButton(page, /^Date/).click();
  await getButton(page, 'Next month').click();
  await getButton(page, /^15 /).click();
  await getButton(page, /^Start time/).click();
  await page.getByRole('radio', { name: '10:15' }).click();
  await getButton(page, 'Invite people').click();
  await page.getByRole('searchbox').fill('Ivo Marek');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Ivo Marek' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Schedule').click();

  await expect(page.getByText(/^\d{3}\s\d{3}\s\d{3}$/)).toBeVisible();
  await expect(getButton(inviteePage, /^Atlas signing call.* 15 .*10:15 – 10:45/)).toBeVisible();
});

test('a member checks camera and microphone, then joins by code', async ({ organisation, openApp }) => {
  const host = await organisation.createMember('Hanna Lind');
  const guest = await organisation.createMember('Gita Rao');
  const { code, path } = await createMeeting(host);
  const hostPage = await openApp({ email: host.user.email, path });
  await getButton(hostPage, 'Turn camera off').click();
  await getButton(hostPage, 'Join now').click();
  const page = await openApp({ email: guest.user.email, path: 'calls' });

  await getButton(page, 'Join by code').click();
  await page.getByLabel('Meeting code').fill(code.replace(/(\d{3})(\d{3})/, '$1-$2 '));
  await getButton(page, 'Continue').click();
  await page.waitForFunction(() => Boolean(document.querySelector('video')?.videoWidth));
  // The fake microphone beeps briefly, so its level is checked on every frame.
  await page.waitForFunction(() => Number(document.querySelector('[role=meter]')?.ariaValueNow) > 0);
  await getButton(page, 'Join now').click();

  await expectConnected(page);
  await expect(hostPage.getByText('Gita Rao').first()).toBeVisible();
});
