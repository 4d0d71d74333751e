import { buildApiError } from '@test/account.builders';
import { buildLocalFile } from '@test/fake-files';
import {
  confirmQuestion,
  createMessagingFixture,
  elena,
  findThread,
  jonas,
  mei,
  type MessagingFixture,
  openMessageActions,
  selectMessageAction,
  sendText,
} from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { setStringAsync } from 'expo-clipboard';

import type { Message } from '@/infrastructure/api/api.generated';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

let fixture: MessagingFixture;
let chatId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  chatId = fixture.backend.createDirectChat(elena.id, jonas.id);
});

async function openChatWithMessage(senderId: string, fields: Partial<Message> = {}) {
  const message = fixture.backend.sendText(senderId, chatId, 'Pay 100', fields);
  await fixture.openConversation(/Jonas Weber/);
  await findThread();
  return message;
}

describe('the actions offered', () => {
  async function listRestrictedActions() {
    await openMessageActions();
    return ['Edit', 'Read by', 'Delete for everyone'].filter((label) => screen.queryByText(label) !== null);
  }

  it('exclude editing, receipts and deletion for another member’s message', async () => {
    await openChatWithMessage(jonas.id);

    expect(await listRestrictedActions()).toEqual([]);
  });

  it('exclude editing and deletion after 15 minutes', async () => {
    await openChatWithMessage(elena.id, { createdAt: subMinutes(Date.now(), 16).toISOString() });

    expect(await listRestrictedActions()).toEqual(['Read by']);
  });

  it('include editing and deletion when only the device clock is past the 15 minutes', async () => {
    fixture.backend.clockOffsetMs = -16 * 60 * 1000;
    await openChatWithMessage(elena.id, { createdAt: subMinutes(Date.now(), 16).toISOString() });

    expect(await listRestrictedActions()).toEqual(['Edit', 'Read by', 'Delete for everyone']);
  });

  it('exclude editing for a forwarded message', async () => {
    await openChatWithMessage(elena.id, { forwarded: true });

    expect(await listRestrictedActions()).toEqual(['Read by', 'Delete for everyone']);
  });

  it('exclude deletion in an archived conversation', async () => {
    fixture.backend.getAccess(elena.id, chatId).conversation.fields.archived = true;
    await openChatWithMessage(elena.id);

    expect(await listRestrictedActions()).toEqual(['Edit', 'Read by']);
  });
});

describe('Reply', () => {
  async function startReply() {
    const message = await openChatWithMessage(jonas.id);
    await selectMessageAction('Reply');
    await screen.findByText('Replying to Jonas Weber');
    return message;
  }

  it('sends a message that quotes the original', async () => {
    await startReply();

    await sendText('Paid');

    expect(await (await findThread()).findByRole('button', { name: /Pay 100/ })).toBeOnTheScreen();
  });

  it('replaces the draft’s quote once its message is deleted', async () => {
    const message = await startReply();

    fixture.backend.deleteMessage(jonas.id, message.id);

    await waitUntil(() => screen.queryAllByText('Message deleted').length === 2);
    expect(screen.queryByText(/Pay 100/)).toBeNull();
  });
});

describe('Edit', () => {
  async function submitEdit() {
    await openChatWithMessage(elena.id);
    await fillField('Message', 'Unsent draft');
    await selectMessageAction('Edit');
    await screen.findByDisplayValue('Pay 100');
    await fillField('Message', 'Pay 25');
    await pressButton('Save');
  }

  it('replaces the text and marks the message as edited', async () => {
    await submitEdit();

    const thread = await findThread();
    expect(await thread.findByText(/^Edited/)).toBeOnTheScreen();
    expect(thread.getByText(/Pay 25/)).toBeOnTheScreen();
  });

  it('shows the new text before the server has answered', async () => {
    fixture.server.handle('patch', '/messages/{id}', () => new Promise(() => {}));

    await submitEdit();

    expect(await (await findThread()).findByText(/Pay 25/)).toBeOnTheScreen();
  });

  it('restores the draft afterwards', async () => {
    await submitEdit();

    expect(await screen.findByDisplayValue('Unsent draft')).toBeOnTheScreen();
  });

  it('moves the new text back to the composer when the server refuses it', async () => {
    fixture.server.reject('patch', '/messages/{id}', buildApiError('edit_window_expired'));

    await submitEdit();

    await screen.findByText('Messages can only be edited or deleted for 15 minutes.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Pay 25');
    expect((await findThread()).getByText(/Pay 100/)).toBeOnTheScreen();
  });

  describe('that fails while a file is previewed', () => {
    beforeEach(async () => {
      let rejectEdit: (error: Error) => void;
      fixture.server.handle(
        'patch',
        '/messages/{id}',
        () => new Promise((_resolve, reject) => (rejectEdit = reject)),
      );
      fixture.dependencies.filePicker.pickDocuments.mockResolvedValueOnce([buildLocalFile()]);
      await submitEdit();
      await pressButton('Attach');
      await pressButton('Document');
      await screen.findByLabelText('Add a caption');
      await waitUntil(() => fixture.server.getRequests('patch', '/messages/{id}').length > 0);

      rejectEdit!(buildApiError('edit_window_expired'));
      await screen.findByDisplayValue('Pay 25');
    });

    it('keeps the preview open, with the draft as its caption', () => {
      expect(screen.getByLabelText('Add a caption')).toHaveDisplayValue('Unsent draft');
    });

    it('stays in the composer while the file is captioned and sent', async () => {
      await fillField('Add a caption', 'Signed');
      await pressButton('Send');

      await waitFor(() =>
        expect(fixture.backend.listMessages(jonas.id, chatId).at(-1)).toMatchObject({
          body: 'Signed',
          attachment: { fileName: 'Term sheet.pdf' },
        }),
      );
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('Pay 25');
    });
  });
});

it('closes when its message is deleted', async () => {
  const message = await openChatWithMessage(jonas.id);
  await openMessageActions();

  fixture.backend.deleteMessage(jonas.id, message.id);

  await waitUntil(() => screen.queryByText('Copy') === null);
  expect(screen.queryByText(/Pay 100/)).toBeNull();
});

it('copies the text', async () => {
  await openChatWithMessage(jonas.id);

  await selectMessageAction('Copy');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Pay 100');
});

it('deletes for everyone after a confirmation', async () => {
  await openChatWithMessage(elena.id);
  await selectMessageAction('Delete for everyone');

  await confirmQuestion('Delete this message?', 'Delete for everyone');

  expect(await (await findThread()).findByText('Message deleted')).toBeOnTheScreen();
});

it('adds a reaction', async () => {
  await openChatWithMessage(jonas.id);
  await openMessageActions();

  await pressByRole('checkbox', '👍');

  expect(await screen.findByLabelText('👍 from 1 person')).toBeChecked();
});

describe('the emoji picker', () => {
  async function openEmojiPicker() {
    await selectMessageAction('More reactions');
    await screen.findByText('Smileys and people');
  }

  beforeEach(async () => {
    await openChatWithMessage(jonas.id);
    await openEmojiPicker();
    await fillField('Search emoji', 'rocket');
    await pressButton('🚀');
    await waitUntil(() => screen.queryByLabelText('Search emoji') === null);
  });

  it('reacts with an emoji found by its name', async () => {
    expect(await screen.findByLabelText('🚀 from 1 person')).toBeChecked();
  });

  it('lists that emoji as recently used', async () => {
    await openEmojiPicker();

    expect(screen.getByText('Recently used')).toBeOnTheScreen();
    expect(screen.getByLabelText('🚀')).toBeOnTheScreen();
  });
});

it('removes an own reaction when it is pressed', async () => {
  await openChatWithMessage(jonas.id, { reactions: [{ emoji: '👍', userIds: [jonas.id, elena.id] }] });

  await pressByRole('checkbox', '👍 from 2 people');

  expect(await screen.findByLabelText('👍 from 1 person')).not.toBeChecked();
});

it('forwards to a member with whom there is no chat yet', async () => {
  await openChatWithMessage(jonas.id);
  await selectMessageAction('Forward');

  await pressByRole('checkbox', 'Mei Tanaka');
  await pressButton('Forward to 1 chat');

  await waitFor(() =>
    expect(fixture.backend.listConversations(mei.id)).toMatchObject([
      { lastMessage: { body: 'Pay 100', forwarded: true } },
    ]),
  );
});

it('shows who has read a message', async () => {
  const message = await openChatWithMessage(elena.id);
  fixture.backend.markRead(jonas.id, message.id);

  await selectMessageAction('Read by');

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});
