import { conversationServerEvents } from './conversations/conversations.schemas.js';
import { messageClientEvents, messageServerEvents } from './messages/messages.schemas.js';
import { receiptClientEvents, receiptServerEvents } from './receipts/receipts.schemas.js';
import { typingClientEvents, typingServerEvents } from './typing/typing.schemas.js';

export const messagingClientEvents = {
  ...messageClientEvents,
  ...receiptClientEvents,
  ...typingClientEvents,
};

export const messagingServerEvents = {
  ...conversationServerEvents,
  ...messageServerEvents,
  ...receiptServerEvents,
  ...typingServerEvents,
};
