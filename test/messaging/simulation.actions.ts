import { createQuote } from '@/domains/messaging/message.rules';
import type { Message } from '@/infrastructure/api/api.generated';

import type { MessagingBackend } from './messaging.backend';
import { PEER_ID, sendPeerMessages, type TestDevice, USER_ID } from './test-device';

export interface Simulation {
  backend: MessagingBackend;
  device: TestDevice;
  conversationIds: string[];
  closeFunctions: Map<string, () => void>;
  enqueued: { conversationId: string; body: string }[];
}

/** `index` picks a message or a held response, and varies the action's other arguments. */
type Action = (simulation: Simulation, conversationId: string, index: number) => unknown;

const createMentions = (index: number) => (index % 2 === 0 ? [{ userId: USER_ID, start: 0, length: 1 }] : []);

function withMessage(getMessages: (simulation: Simulation, id: string) => Message[]) {
  return (act: (simulation: Simulation, message: Message, index: number) => unknown): Action =>
    (simulation, id, index) => {
      const messages = getMessages(simulation, id);
      const message = messages.at(-1 - (index % messages.length));
      return message && act(simulation, message, index);
    };
}
const withServerMessage = withMessage(({ backend }, id) => backend.listMessages(PEER_ID, id));
const withLoadedMessage = withMessage(({ device }, id) => device.getMessages(id));

function enqueueMessage({ device, enqueued }: Simulation, conversationId: string, quoted?: Message) {
  const body = `Outgoing ${enqueued.length}`;
  enqueued.push({ conversationId, body });
  return device.client.outbox.enqueueMessage({ conversationId, body, quote: quoted && createQuote(quoted) });
}

export const ACTIONS: Record<string, Action> = {
  peerSends: ({ backend }, id, index) =>
    backend.sendText(PEER_ID, id, 'Text', { mentions: createMentions(index) }),
  peerSendsBurst: ({ backend }, id, index) => sendPeerMessages(backend, id, index),
  peerReplies: withServerMessage(({ backend }, { id, conversationId }) =>
    backend.sendText(PEER_ID, conversationId, 'Reply', { replyToId: id }),
  ),
  peerEdits: withServerMessage(({ backend }, { id }, index) =>
    backend.editMessage(PEER_ID, id, `Edit ${index}`, createMentions(index)),
  ),
  peerDeletes: withServerMessage(({ backend }, { id }) => backend.deleteMessage(PEER_ID, id)),
  peerReacts: withServerMessage(({ backend }, { id }, index) =>
    backend.setReaction(PEER_ID, id, '👍', index % 3 < 2),
  ),
  peerReads: withServerMessage(({ backend }, { id }) => backend.markRead(PEER_ID, id)),
  peerRenames: ({ backend }, id, index) => backend.renameGroup(PEER_ID, id, `Title ${index}`),
  peerTogglesMembership: ({ backend }, id) => {
    const { type, memberCount } = backend.getConversation(PEER_ID, id);
    if (type === 'direct') return;
    if (memberCount === 2) backend.removeMember(PEER_ID, id, USER_ID);
    else backend.addMembers(PEER_ID, id, [USER_ID]);
  },

  otherDeviceSends: ({ backend }, id) => backend.sendText(USER_ID, id, 'From the other device'),
  otherDeviceReads: withServerMessage(({ backend }, { id }) => backend.markRead(USER_ID, id)),
  otherDeviceMutes: ({ backend }, id, index) => backend.setMuted(USER_ID, id, index % 2 === 0),

  userSends: (simulation, id) => enqueueMessage(simulation, id),
  userReplies: withLoadedMessage((simulation, message) =>
    enqueueMessage(simulation, message.conversationId, message),
  ),
  userEdits: withLoadedMessage(({ device }, { id }) => device.client.messages.editMessage(id, 'Edit', [])),
  userDeletes: withLoadedMessage(({ device }, { id }) => device.client.messages.deleteMessage(id)),
  userReacts: withLoadedMessage(({ device }, message) =>
    device.client.messages.toggleReaction(message, '👍'),
  ),
  userReads: withLoadedMessage(({ device }, message) => device.client.receipts.markRead(message)),
  userMutes: ({ device }, id, index) => device.client.conversations.setMuted(id, index % 2 === 0),
  userLoadsOlder: ({ device }, id) => device.client.timelines.loadOlder(id),
  userLoadsNewer: ({ device }, id) => device.client.timelines.loadNewer(id),
  userLoadsLatest: ({ device }, id) => device.client.timelines.loadLatest(id),
  userJumps: ({ device }, id, index) => device.client.timelines.loadAround(id, index + 1),
  userTogglesTimeline: ({ device, closeFunctions }, id) => {
    closeFunctions.get(id)?.();
    if (!closeFunctions.delete(id)) closeFunctions.set(id, device.client.timelines.openTimeline(id));
  },
  userRefreshes: ({ device }) => device.client.sync.synchronise(),

  networkChanges: ({ device }, _id, index) => device.network.setOnline(index % 3 !== 0),
  networkTogglesEventLoss: ({ device: { network } }) =>
    (network.isDroppingEvents = !network.isDroppingEvents),
  networkDeliversResponse: ({ device }, _id, index) => device.network.deliverResponse(index),
  networkDeliversOldestResponse: ({ device }) => device.network.deliverResponse(0),
  networkDropsResponse: ({ device }, _id, index) => device.network.dropResponse(index),
};
