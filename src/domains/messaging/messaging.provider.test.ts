import { buildUser } from '@test/account.builders';
import { MessagingBackend } from '@test/messaging/messaging.backend';
import { mountBackend } from '@test/messaging/mount-backend';
import { renderMessagingHook } from '@test/messaging/render-messaging-hook';
import { startStubServer } from '@test/stub-server';
import { act, waitFor } from '@testing-library/react-native';

import { useConversationList } from './hooks/use-conversation-list.hook';
import { useConversationMembers } from './hooks/use-conversation-members.hook';
import { useMessageSearch } from './hooks/use-message-search.hook';
import { useOutboxEntries } from './hooks/use-outbox-entries.hook';
import { useTimeline } from './hooks/use-timeline.hook';
import { useUnreadChatCount } from './hooks/use-unread-chat-count.hook';
import { useMessaging } from './messaging.provider';

const user = buildUser({ displayName: 'Ada Berg' });
const peer = buildUser({ displayName: 'Jonas Weber' });
const addedUser = buildUser({ displayName: 'Zoe Lang' });

async function renderInGroup<Value>(useValue: (groupId: string) => Value) {
  const server = await startStubServer();
  const backend = new MessagingBackend([user, peer, addedUser]);
  mountBackend(server, backend, user.id);
  const groupId = backend.createGroup(peer.id, 'Group', [user.id]);
  const message = backend.sendText(peer.id, groupId, 'Term sheet');
  const useHook = () => ({ messaging: useMessaging(), value: useValue(groupId) });
  const { result } = await renderMessagingHook(server, useHook, { user });
  await waitFor(() =>
    expect(
      result.current.messaging.store.getState().conversations[groupId]?.membership.lastDeliveredSequence,
    ).toBe(2),
  );
  return { backend, groupId, message, result };
}

it('renders exactly one bubble from enqueueing a message until it is confirmed', async () => {
  const bubbleCounts: number[] = [];
  const { groupId, result } = await renderInGroup(function useBubbles(id) {
    const { messages } = useTimeline(id);
    bubbleCounts.push(
      [...messages, ...useOutboxEntries(id)].filter(({ body }) => body === 'Draft ready').length,
    );
    return messages;
  });

  await act(() =>
    result.current.messaging.outbox.enqueueMessage({ conversationId: groupId, body: 'Draft ready' }),
  );

  await waitFor(() => expect(result.current.value.at(-1)?.body).toBe('Draft ready'));
  expect(bubbleCounts.join('')).toMatch(/^0+1+$/);
});

it('renders neither the list nor the timeline for a keystroke', async () => {
  const { groupId, result } = await renderInGroup(function useScreens(id) {
    return { list: useConversationList(), timeline: useTimeline(id), entries: useOutboxEntries(id) };
  });
  const saveDraft = (body: string) =>
    result.current.messaging.drafts.saveDraft(groupId, { body, mentions: [], quote: null });
  act(() => saveDraft('D'));
  const lastRender = result.current;

  act(() => saveDraft('Dr'));

  expect(result.current).toBe(lastRender);
});

it('leaves muted conversations out of the unread chat count', async () => {
  const { groupId, result } = await renderInGroup(useUnreadChatCount);
  expect(result.current.value).toBe(1);

  await act(() => result.current.messaging.conversations.setMuted(groupId, true));

  expect(result.current.value).toBe(0);
});

it('refetches the members after a system message', async () => {
  const { backend, groupId, result } = await renderInGroup(useConversationMembers);
  await waitFor(() => expect(result.current.value.data).toHaveLength(2));

  backend.addMembers(peer.id, groupId, [addedUser.id]);

  await waitFor(() => expect(result.current.value.data).toHaveLength(3));
});

it('removes a deleted message from the search results', async () => {
  const { backend, message, result } = await renderInGroup(function useSearch(id) {
    return useMessageSearch('term', id);
  });
  await waitFor(() => expect(result.current.value.matches).toMatchObject([{ id: message.id }]));

  backend.deleteMessage(peer.id, message.id);

  await waitFor(() => expect(result.current.value.matches).toEqual([]));
});
