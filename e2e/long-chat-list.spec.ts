import { createDirectChat, createGroup } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble, getButton } from './support/messaging.actions';

const GROUP_COUNT = 80;

test('a long chat list stays virtualised while a conversation covers it', async ({
  organisation,
  openApp,
}) => {
  const { anna, ben, sendMessages } = await createDirectChat(organisation);
  for (let index = 0; index < GROUP_COUNT; index += 1) {
    await createGroup(organisation, 'Team', ben, [anna]);
  }
  await sendMessages(ben, ['Good morning']);
  const page = await openApp({ email: anna.user.email });
  await getButton(page, /Good morning/).click();

  await sendMessages(ben, ['Any news?']);
  await expect(getBubble(page, 'Any news?')).toBeVisible();

  expect(await page.getByText('Team', { exact: true }).count()).toBeLessThan(GROUP_COUNT / 2);
});
