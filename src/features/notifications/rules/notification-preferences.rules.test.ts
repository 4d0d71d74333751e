import { buildConversation, buildMembership, buildMessage } from '@test/messaging/messaging.builders';

import { classifyMessage, PUSH_TOPICS } from './notification-preferences.rules';

const membership = buildMembership({ lastReadSequence: 4 });
const group = buildConversation({ type: 'group', membership });
const mutedGroup = { ...group, membership: { ...membership, muted: true } };
const message = buildMessage({ sequence: 5 });
const mention = { ...message, mentions: [{ userId: membership.userId, start: 0, length: 6 }] };

it('notifies of an unread message', () => {
  expect(classifyMessage(message, group, PUSH_TOPICS)).toBe('message');
});

it('ignores a message that was read meanwhile', () => {
  expect(classifyMessage({ ...message, sequence: 4 }, group, PUSH_TOPICS)).toBeNull();
});

it('ignores a message in a muted group', () => {
  expect(classifyMessage(message, mutedGroup, PUSH_TOPICS)).toBeNull();
});

it('ignores a group message while its topic is off', () => {
  expect(classifyMessage(message, group, ['directMessages'])).toBeNull();
});

it('notifies of a mention in a muted group', () => {
  expect(classifyMessage(mention, mutedGroup, PUSH_TOPICS)).toBe('mention');
});

it('treats a mention as any message while mentions are off', () => {
  expect(classifyMessage(mention, mutedGroup, ['groupMessages'])).toBeNull();
});
