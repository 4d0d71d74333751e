import { buildApiError } from '@test/account.builders';
import { mountBackend } from '@test/messaging/mount-backend';
import {
  confirmQuestion,
  createMessagingFixture,
  elena,
  findThread,
  inactiveNoah,
  jonas,
  type MessagingFixture,
  sendText,
} from '@test/messaging/screen.actions';
import { addTeardown } from '@test/teardown';
import { pressButton, pressChatRow } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { uniq } from 'es-toolkit/array';

import * as userUtils from '@/domains/directory/user.utils';
import * as tabButtons from '@/navigation/components/tab-buttons';

import * as composerHook from '../hooks/use-composer.hook';
import * as messageTextRules from '../rules/message-text.rules';

let fixture: MessagingFixture;
let chatId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  chatId = fixture.backend.createDirectChat(elena.id, jonas.id);
  fixture.backend.sendText(jonas.id, chatId, 'Good morning');
});

async function openThread() {
  await fixture.openConversation(/Jonas Weber/);
  const thread = await findThread();
  await thread.findByText(/Good morning/);
  return thread;
}

function waitUntilRead() {
  return waitUntil(() => fixture.backend.getConversation(elena.id, chatId).unreadCount === 0);
}

describe('delivery', () => {
  it('shows a message as pending offline and as sent after reconnecting', async () => {
    const thread = await openThread();
    await fixture.setOnline(false);
    await sendText('Draft ready');
    await thread.findByLabelText('Pending');

    await fixture.setOnline(true);

    expect(await thread.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it.each([
    ['Delivered', 'markDelivered'],
    ['Read', 'markRead'],
  ] as const)('shows %s after the recipient’s receipt', async (expectedLabel, method) => {
    const message = fixture.backend.sendText(elena.id, chatId, 'Draft ready');
    const thread = await openThread();

    fixture.backend[method](jonas.id, message.id);

    expect(await thread.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  async function sendRejectedMessage() {
    fixture.server.realtime.handle('message:send', () => Promise.reject(buildApiError('member_unavailable')));
    const thread = await openThread();
    await sendText('Draft ready');
    await thread.findByLabelText('Not sent');
    return thread;
  }

  it('gives the reason for a failed message', async () => {
    const thread = await sendRejectedMessage();

    expect(thread.getByText('This person is no longer available.')).toBeOnTheScreen();
  });

  it('sends a failed message on Retry', async () => {
    const thread = await sendRejectedMessage();
    mountBackend(fixture.server, fixture.backend, elena.id);

    await pressButton('Retry');

    expect(await thread.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('discards a failed message after a confirmation', async () => {
    const thread = await sendRejectedMessage();
    await userEvent.press(thread.getAllByLabelText('Message actions').at(-1)!);
    await pressButton('Discard');

    await confirmQuestion('Discard this message?', 'Discard');

    await waitFor(() => expect(thread.queryAllByText(/Draft ready/).length).toBe(0));
  });
});

describe('unread marker', () => {
  it('stays after its messages are read', async () => {
    const thread = await openThread();

    await waitUntilRead();

    expect(thread.getByText('1 unread message')).toBeOnTheScreen();
  });

  describe('in a conversation that was read', () => {
    beforeEach(() => {
      fixture.backend.markRead(elena.id, fixture.backend.getConversation(elena.id, chatId).lastMessage!.id);
    });

    it('does not appear for a live message', async () => {
      const thread = await openThread();

      fixture.backend.sendText(jonas.id, chatId, 'One more thing');

      await thread.findByText(/One more thing/);
      expect(thread.queryByText(/unread message/)).toBeNull();
    });

    it('appears for messages that arrive with a catch-up', async () => {
      const thread = await openThread();
      await fixture.setOnline(false);
      fixture.backend.sendText(jonas.id, chatId, 'First');
      fixture.backend.sendText(jonas.id, chatId, 'Second');

      await fixture.setOnline(true);

      expect(await thread.findByText('2 unread messages')).toBeOnTheScreen();
    });

    it('appears for a message that arrives while the app is idle', async () => {
      const thread = await openThread();
      await act(async () => fixture.dependencies.appActivity.state.setState('idle'));

      fixture.backend.sendText(jonas.id, chatId, 'Are you there?');

      expect(await thread.findByText('1 unread message')).toBeOnTheScreen();
    });
  });
});

describe('rendering', () => {
  /** `getRenderedTexts` returns the text of each bubble that has rendered since the thread settled. */
  async function openObservedThread() {
    fixture.backend.sendText(elena.id, chatId, 'Draft ready', { createdAt: '2026-03-02T09:00:00Z' });
    const thread = await openThread();
    await waitUntilRead();
    // MessageText calls this once in each render.
    const spy = jest.spyOn(messageTextRules, 'getTextDirection').mockClear();
    return { thread, getRenderedTexts: () => uniq(spy.mock.calls.map(([segments]) => segments[0]?.text)) };
  }

  it('renders the covered tab bar at most once when the conversation opens', async () => {
    const renderSpy = jest.spyOn(tabButtons, 'TabButtons');
    await fixture.openChats();
    // The tab bar's second render at start-up precedes the loaded list.
    await screen.findByRole('button', { name: /Jonas Weber/ });
    renderSpy.mockClear();

    await pressChatRow(/Jonas Weber/);
    await findThread();

    expect(renderSpy.mock.calls.length).toBeLessThanOrEqual(1);
  });

  it('renders only the new bubble when a message arrives', async () => {
    const { thread, getRenderedTexts } = await openObservedThread();

    fixture.backend.sendText(jonas.id, chatId, 'Thank you');
    await thread.findByText(/Thank you/);
    await waitUntilRead();

    expect(getRenderedTexts()).toEqual(['Thank you']);
  });

  // Each part calls the observed function in every render.
  it.each([
    ['header', () => jest.spyOn(userUtils, 'formatJobDescription')],
    ['composer', () => jest.spyOn(composerHook, 'useComposer')],
  ])('does not render the %s when a message arrives', async (_partName, createRenderSpy) => {
    const { thread } = await openObservedThread();
    const renderSpy = createRenderSpy();

    fixture.backend.sendText(jonas.id, chatId, 'Thank you');
    await thread.findByText(/Thank you/);
    await waitUntilRead();

    expect(renderSpy).not.toHaveBeenCalled();
  });

  it('renders only the new bubble while a message is typed and sent', async () => {
    const { thread, getRenderedTexts } = await openObservedThread();

    await userEvent.type(screen.getByLabelText('Message'), 'Yes');
    await pressButton('Send');
    await waitFor(() => expect(thread.getAllByLabelText('Sent').length).toBe(2));

    expect(getRenderedTexts()).toEqual(['Yes']);
  });
});

it('shows that the other member is typing', async () => {
  await openThread();

  fixture.server.realtime.publish('typing:changed', { conversationId: chatId, userId: jonas.id });

  expect(await screen.findByText('typing…')).toBeOnTheScreen();
});

it('says when no message follows the chosen date', async () => {
  await openThread();
  await pressButton(/jump to date/);
  await pressButton('Next month');

  await userEvent.press(await screen.findByText('15'));

  expect(await screen.findByText('No messages after this date')).toBeOnTheScreen();
});

it('loads the messages again after a failure', async () => {
  fixture.server.reject('get', '/conversations/{id}/messages', buildApiError('internal_error'));
  await fixture.openChats();
  // Each change of the conversation retries the load, so the start-up's receipt has to precede it.
  await waitUntil(() => fixture.backend.getConversation(jonas.id, chatId).deliveredSequence > 0);
  await pressChatRow(/Jonas Weber/);
  await screen.findByText('This didn’t load');
  mountBackend(fixture.server, fixture.backend, elena.id);

  await pressButton('Retry');

  expect(await (await findThread()).findByText(/Good morning/)).toBeOnTheScreen();
});

it('renders the screen again on Retry after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  addTeardown(() => consoleError.mockRestore());
  const getTextDirection = jest.spyOn(messageTextRules, 'getTextDirection').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  await fixture.openChats();
  await pressChatRow(/Jonas Weber/);
  await screen.findByText('This didn’t load');
  getTextDirection.mockRestore();

  await pressButton('Retry');

  expect(await (await findThread()).findByText(/Good morning/)).toBeOnTheScreen();
});

it('replaces the composer in a chat with a deactivated member', async () => {
  fixture.backend.sendText(elena.id, fixture.backend.createDirectChat(elena.id, inactiveNoah.id), 'Goodbye');

  await fixture.openConversation(/Noah Brandt \(inactive\)/);

  expect(screen.getByText(/Noah Brandt is no longer active/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
