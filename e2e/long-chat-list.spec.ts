import { expect, test } from './support/fixtures';
import { createDirectChat, getBubble, getButton } from './support/messaging.actions';

const GROUP_COUNT = 80;

test('a long chat list stays virtualised while a conversation covers it', async ({
  organisation,
  openApp,
}) => {
  const { anna, ben, sendMessages } = await createDirectChat(organisation);
  for (let index = 0; index < GROUP_COUNT; index += 1) {
    await ben.api.post('/conversations', {
      body: { type: 'group', title: 'Team', memberIds: [anna.user.id] },
    });
  }
  await sendMessages(ben, ['Good morning']);
  const page = await openApp({ email: anna.user.email });
  await getButton(page, /Good morning/).click();

  await sendMessages(ben, ['Any news?']);
  await expect(getBubble(page, 'Any news?')).toBeVisible();

  expect(await page.getByText('Team', { exact: true }).count()).toBeLessThan(GROUP_COUNT / 2);
});
