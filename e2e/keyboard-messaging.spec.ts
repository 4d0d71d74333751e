import type { Page } from '@playwright/test';

import { createDirectChat, createGroup, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { activateByKeyboard } from './support/keyboard.actions';
import {
  closeSheet,
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
} from './support/messaging.actions';
import { DESKTOP } from './support/viewports';
import { waitForRecordingTime } from './support/voice.actions';

const QUESTION = 'Is the draft ready?';

test.use({ permissions: ['microphone', 'notifications'] });

let chat: DirectChat;
let page: Page;

async function submitText(text: string) {
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

function getActionsButton() {
  return getBubble(page, QUESTION).getByRole('button', { name: 'Message actions' });
}

test.beforeEach(async ({ organisation, openApp }) => {
  chat = await createDirectChat(organisation);
  await chat.sendMessages(chat.ben, [QUESTION]);
  page = await openApp({ email: chat.anna.user.email, path: chat.path, ...DESKTOP });
  await expect(getBubble(page, QUESTION)).toBeVisible();
  await expect(getComposer(page)).toBeFocused();
});

test('Escape closes the actions and returns the focus to their button', async () => {
  await activateByKeyboard(getActionsButton(), 'Shift+Tab');
  await expect(getButton(page, 'Copy')).toBeVisible();

  await closeSheet(page);

  await expect(getActionsButton()).toBeFocused();
});

test('replies from the actions', async () => {
  await activateByKeyboard(getActionsButton(), 'Shift+Tab');
  await activateByKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Reply' }));

  await submitText('Since noon');

  await expect(getBubble(page, 'Since noon')).toContainText(QUESTION);
});

test('reacts with an emoji from the picker', async () => {
  await activateByKeyboard(getActionsButton(), 'Shift+Tab');
  await activateByKeyboard(getButton(page, 'More reactions'));
  await expect(page.getByRole('searchbox', { name: 'Search emoji' })).toBeFocused();

  await page.keyboard.type('rocket');
  await activateByKeyboard(getButton(page, '🚀'));

  await expect(page.getByRole('checkbox', { name: '🚀 from 1 person' })).toBeChecked();
});

test('inserts an emoji at the cursor', async () => {
  await page.keyboard.type('Signed today');
  await page.keyboard.press('Control+ArrowLeft');

  await activateByKeyboard(getButton(page, 'Insert emoji'));
  await activateByKeyboard(getButton(page, '😀'));
  await submitText(' ');

  await expect.poll(chat.fetchBodies).toEqual([QUESTION, 'Signed 😀 today']);
});

test('the up arrow edits the latest own message', async () => {
  await submitText('Pay 10');
  await expectDeliveryState(getBubble(page, 'Pay 10'), 'Sent');

  await page.keyboard.press('ArrowUp');
  await expect(getComposer(page)).toHaveValue('Pay 10');
  await submitText('0');

  await expect.poll(chat.fetchBodies).toEqual([QUESTION, 'Pay 100']);
});

test('Escape dismisses the mention suggestions, so that Enter sends', async ({ organisation }) => {
  await createGroup(organisation, 'Project Birch', chat.ben, [chat.anna]);
  await activateByKeyboard(getButton(page, /Project Birch/), 'Shift+Tab');
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type('@b');
  await expect(getButton(page, 'Mention Ben Carter')).toBeVisible();

  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');

  await expectDeliveryState(getBubble(page, '@b'), 'Sent');
});

test('attaches a document', async () => {
  await activateByKeyboard(getButton(page, 'Attach'), 'Shift+Tab');
  const fileChooser = page.waitForEvent('filechooser');
  await activateByKeyboard(getButton(page, 'Document'));
  await (await fileChooser).setFiles('server/dev/sample-files/spa-redline.pdf');
  await expect(page.getByRole('textbox', { name: 'Add a caption' })).toBeFocused();

  await page.keyboard.press('Enter');

  await expectDeliveryState(getBubble(page, 'spa-redline.pdf'), 'Sent');
  await expect(getComposer(page)).toBeFocused();
});

test('records, reviews and sends a voice message', async () => {
  await activateByKeyboard(getButton(page, 'Record voice message'));
  await waitForRecordingTime(page, '0:02');

  await activateByKeyboard(getButton(page, 'Stop and review'), 'Shift+Tab');
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('log').getByRole('button', { name: 'Play voice message' })).toBeVisible();
});

test('jumps to a date', async () => {
  await activateByKeyboard(getButton(page, /jump to date/), 'Shift+Tab');

  await activateByKeyboard(getButton(page, 'Next month'));
  await activateByKeyboard(getButton(page, /^1 \w+ \d{4}$/));

  await expect(page.getByText('No messages after this date')).toBeVisible();
});
