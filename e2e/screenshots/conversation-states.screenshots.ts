import { captureScreen } from '../support/capture-screen';
import { createDirectChat, createGroup, type DirectChat } from '../support/conversation.builders';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, rejectRequests } from '../support/load-states';
import {
  chooseFiles,
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
  openMessageActions,
  sendText,
  submitPreview,
} from '../support/messaging.actions';
import { BLANK_PATH } from '../support/signed-in-page';

test.use({ hasSampleData: false });

let chat: DirectChat;

test.beforeEach(async ({ organisation }) => {
  chat = await createDirectChat(organisation);
});

test('empty states', async ({ openApp, organisation }) => {
  const page = await openApp({ email: chat.ben.user.email });
  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();
  await captureScreen(page, 'chats-empty');
  await page.goto(chat.path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'conversation-empty');
  await page.goto(`${chat.path}/files`);
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
  await captureScreen(page, 'files-empty');

  const outsiderPage = await openApp({ email: organisation.admin.user.email, path: chat.path });
  await expect(outsiderPage.getByText('This chat isn’t available')).toBeVisible();
  await captureScreen(outsiderPage, 'conversation-missing');
});

test('first load of Chats', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: BLANK_PATH });
  await captureLoadStates(page, 'chats-first', '/sync', () => page.goto('chats'));
});

test('first load of a conversation', async ({ openApp }) => {
  await chat.sendMessages(chat.ben, ['Draft ready']);
  const page = await openApp({ email: chat.anna.user.email, path: BLANK_PATH });
  await captureLoadStates(page, 'conversation', '/conversations/{id}/messages', () => page.goto(chat.path));
});

test('editing, deleting and a failed message', async ({ openApp }) => {
  await chat.sendMessages(chat.anna, ['The call is at 14:00.', 'Please ignore this.']);
  await chat.sendMessages(chat.ben, ['👍']);
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  await openMessageActions(getBubble(page, 'Please ignore'));
  await getButton(page, 'Delete for everyone').click();
  await expect(page.getByText('Delete this message?')).toBeInViewport();
  await captureScreen(page, 'message-delete');
  await getButton(page, 'Delete for everyone').click();

  await rejectRequests(page, '/attachments', 403, 'forbidden');
  await chooseFiles(page, 'Document', 'server/dev/sample-files/q4-exposure.xlsx');
  await submitPreview(page);
  await expectDeliveryState(getBubble(page, 'q4-exposure'), 'Not sent');
  await openMessageActions(getBubble(page, 'The call'));
  await getButton(page, 'Edit').click();
  await expect(page.getByText('Editing your message')).toBeVisible();
  await captureScreen(page, 'message-edit-and-failed');
});

test('very long content', async ({ openApp, organisation }) => {
  const owner = await organisation.createMember(LONG_NAME);
  const title = 'Steering committee for the cross-border refinancing of the Nordic logistics portfolio';
  const { path } = await createGroup(organisation, title, owner, [chat.anna]);
  const ownerPage = await openApp({ email: owner.user.email, path });
  await sendText(ownerPage, `https://intranet.halden.example/${'refinancing'.repeat(9)}`);
  await sendText(ownerPage, 'Grundstücksverkehrsgenehmigungszuständigkeitsübertragungsverordnung');
  await sendText(ownerPage, 'يسعدنا حضور الاجتماع السنوي في سان فرانسيسكو');

  const page = await openApp({ email: chat.anna.user.email });
  await expect(getButton(page, /3 unread messages/)).toBeVisible();
  await captureScreen(page, 'chats-long');
  await getButton(page, /Steering committee/).click();
  await getComposer(page).fill('The lenders have asked for one more week. '.repeat(96));
  await captureScreen(page, 'conversation-long');
  await page.goto(`${path}/info`);
  await expect(getButton(page, 'Leave group')).toBeVisible();
  await captureScreen(page, 'info-long');
});
