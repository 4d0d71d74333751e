import { buildConversation, buildMessage, buildOutboxEntry } from '@test/messaging/messaging.builders';

import { listConversations } from './conversation-list.rules';

const older = buildConversation({
  id: 'older',
  lastMessage: buildMessage(),
  lastMessageAt: '2026-03-02T10:00:00.000Z',
});
const newer = buildConversation({
  id: 'newer',
  lastMessage: buildMessage(),
  lastMessageAt: '2026-03-02T11:00:00.000Z',
});
const empty = buildConversation({ id: 'empty' });

it('sorts by last activity', () => {
  expect(listConversations({ older, newer }, [], [])).toEqual([newer, older]);
});

it('counts a pending message as activity', () => {
  const entry = buildOutboxEntry({ conversationId: 'older', createdAt: '2026-03-02T12:00:00.000Z' });

  expect(listConversations({ older, newer }, [entry], [])).toEqual([older, newer]);
});

it('hides a direct chat without a message until it has a draft or a pending message', () => {
  expect(listConversations({ empty }, [], [])).toEqual([]);
  expect(listConversations({ empty }, [], ['empty'])).toEqual([empty]);
  expect(listConversations({ empty }, [buildOutboxEntry({ conversationId: 'empty' })], [])).toEqual([empty]);
});
