import { createDirectChat, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import {
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
  openMessageActions,
  sendText,
  startTouch,
} from './support/messaging.actions';
import { DESKTOP } from './support/viewports';

let chat: DirectChat;

test.beforeEach(async ({ organisation }) => {
  chat = await createDirectChat(organisation);
});

test('a long-press opens the actions, from which a message is edited', async ({ openApp }) => {
  await chat.sendMessages(chat.anna, ['Pay 100']);
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });

  await openMessageActions(getBubble(page, 'Pay 100'));
  await getButton(page, 'Edit').tap();
  await expect(getComposer(page)).toHaveValue('Pay 100');
  await getComposer(page).fill('Pay 25');
  await getButton(page, 'Save').tap();

  await expect(getBubble(page, 'Pay 25')).toContainText('Edited');
});

test('a swipe replies to a message', async ({ openApp }) => {
  await chat.sendMessages(chat.ben, ['Is the draft ready?']);
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });

  const touch = await startTouch(getBubble(page, 'Is the draft ready?'));
  await touch.moveRight(140);
  await touch.endTouch();
  await expect(page.getByText('Replying to Ben Carter')).toBeVisible();
  await sendText(page, 'Since noon');

  await expect(getBubble(page, 'Since noon')).toContainText('Is the draft ready?');
});

test('Enter sends and Shift+Enter starts a new line', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path, ...DESKTOP });

  await getComposer(page).fill('First');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Second');
  await page.keyboard.press('Enter');

  await expect.poll(chat.fetchBodies).toEqual(['First\nSecond']);
});

test('Enter with isComposing or keyCode 229 does not send', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path, ...DESKTOP });
  await getComposer(page).fill('契約');

  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await page.keyboard.insertText('書');
  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 13 });

  await expectDeliveryState(getBubble(page, '契約書'), 'Sent');
  expect(await chat.fetchBodies()).toEqual(['契約書']);
});
