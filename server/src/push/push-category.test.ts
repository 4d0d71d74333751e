import { expect, it } from 'vitest';
import { renderPushMessage } from './render-push-message.js';

it('offers no video call for a missed phone call', () => {
  const notification = { kind: 'missedCall', callId: 'call-1', callerId: null } as const;

  const { buttons } = renderPushMessage(notification, { language: 'en', hasSound: true });

  expect(buttons).toEqual([{ action: 'callBack', title: 'Call back' }]);
});
