import { buildConversation, buildMessage } from '@test/messaging/messaging.builders';

import { countCodePoints } from '@/infrastructure/text/code-point.utils';

import { canDeleteMessage, canEditMessage, getDeliveryState, MAX_MESSAGE_LENGTH } from './message.rules';

const ownMessage = buildMessage({ senderId: 'user-1', createdAt: '2026-03-02T09:00:00.000Z' });
const windowEnd = new Date('2026-03-02T09:15:00.000Z');
const afterWindowEnd = new Date('2026-03-02T09:15:00.001Z');

describe('countCodePoints', () => {
  it.each([
    [4000, true],
    [4001, false],
  ])('decides that %i emoji fit the limit: %s', (emojiCount, expected) => {
    expect(countCodePoints('\u{1F600}'.repeat(emojiCount)) <= MAX_MESSAGE_LENGTH).toBe(expected);
  });
});

describe('getDeliveryState', () => {
  it.each([
    [3, 'read'],
    [5, 'delivered'],
    [6, 'sent'],
  ])('derives the state of sequence %i from the watermarks: %s', (sequence, expected) => {
    const conversation = buildConversation({ readSequence: 3, deliveredSequence: 5 });

    expect(getDeliveryState(buildMessage({ sequence }), conversation)).toBe(expected);
  });
});

describe('canEditMessage', () => {
  it('allows the author to edit until the 15-minute edit window ends', () => {
    expect(canEditMessage(ownMessage, 'user-1', windowEnd)).toBe(true);
    expect(canEditMessage(ownMessage, 'user-1', afterWindowEnd)).toBe(false);
  });

  it.each([
    ['a message of another user', buildMessage({ ...ownMessage, senderId: 'user-2' })],
    ['a deleted message', buildMessage({ ...ownMessage, deletedAt: ownMessage.createdAt })],
    ['a forwarded message', buildMessage({ ...ownMessage, forwarded: true })],
    ['a system message', buildMessage({ ...ownMessage, kind: 'system' })],
  ])('refuses %s', (_description, message) => {
    expect(canEditMessage(message, 'user-1', windowEnd)).toBe(false);
  });
});

describe('canDeleteMessage', () => {
  it('allows the author to delete until the 15-minute edit window ends', () => {
    expect(canDeleteMessage(ownMessage, buildConversation(), 'user-1', windowEnd)).toBe(true);
    expect(canDeleteMessage(ownMessage, buildConversation(), 'user-1', afterWindowEnd)).toBe(false);
  });

  it('refuses in an archived conversation', () => {
    expect(canDeleteMessage(ownMessage, buildConversation({ archived: true }), 'user-1', windowEnd)).toBe(
      false,
    );
  });
});
