import { expect, test } from './support/fixtures';
import { getButton, scrollUntilInViewport } from './support/messaging.actions';

test('Contacts loads further pages while scrolling', async ({ organisation, openApp }) => {
  for (let index = 10; index <= 70; index += 1) await organisation.inviteMember(`Zoe Trainee ${index}`);
  const page = await openApp({ email: organisation.admin.user.email, path: 'contacts' });
  await getButton(page, /Amara Okafor/).hover();

  await scrollUntilInViewport(getButton(page, /Zoe Trainee 70/).first(), 5000);
});

test('a profile link with a malformed id says that the profile is unavailable', async ({
  organisation,
  openApp,
}) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'contacts/nobody' });

  await expect(page.getByText('This profile isn’t available')).toBeVisible();
});
