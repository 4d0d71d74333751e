import { expect } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';
import { test } from './conference.fixtures';

test('Admin shows whether each service is set up and reachable', async ({
  organisation,
  openApp,
  services: { coturn },
}) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/services' });
  const getBadges = (name: string, state: string) =>
    page.getByRole('group', { name }).getByText(state, { exact: true });
  await expect(getBadges('System email', 'Reachable')).toBeVisible();
  await expect(getBadges('Push to phones', 'Not set up')).toBeVisible();
  await expect(getBadges('Conferencing', 'Reachable')).toBeVisible();
  await expect(getBadges('Call relay', 'Reachable')).toHaveCount(2);

  await coturn.stop();
  await getButton(page, 'Check again').click();

  await expect(getBadges('Call relay', 'Not reachable')).toHaveCount(2);
  await coturn.start();
});
