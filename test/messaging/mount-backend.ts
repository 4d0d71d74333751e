import { format } from 'date-fns/format';

import { isVisualMedia } from '@/domains/messaging/attachments/attachment.rules';
import { LINK_LIFETIME_MS } from '@/domains/messaging/attachments/attachment-link.service';
import { getDeliveryState } from '@/domains/messaging/message.rules';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import type { StubRealtimeServer } from '../stub-realtime-server';
import type { StubServer } from '../stub-server';
import type { EventListener, MessagingBackend } from './messaging.backend';

export interface BackendHost extends Pick<StubServer, 'handle'> {
  realtime: Pick<StubRealtimeServer, 'handle' | 'publish'>;
}

const createList = <Item>(items: Item[]) => ({ items, nextCursor: null });
const parseNumber = (value: string | undefined) => (value === undefined ? undefined : Number(value));

/** Serves `backend` from `host` to a client that is signed in as `userId`. */
export function mountBackend(host: BackendHost, backend: MessagingBackend, userId: string) {
  mountSocketEvents(host, backend, userId);
  mountConversationRoutes(host, backend, userId);
  mountMessageRoutes(host, backend, userId);
  mountFileRoutes(host, backend, userId);
  mountUserRoutes(host, backend, userId);
}

function mountSocketEvents({ realtime }: BackendHost, backend: MessagingBackend, userId: string) {
  const listener: EventListener = (event, payload) => realtime.publish(event, payload);
  backend.subscribe(userId, listener);
  realtime.handle('message:send', (payload) => ({
    ok: true,
    message: backend.sendMessage(userId, payload, listener),
  }));
  realtime.handle('message:delivered', ({ messageId }) => {
    backend.markDelivered(userId, messageId);
    return { ok: true };
  });
  realtime.handle('message:read', ({ messageId }) => {
    backend.markRead(userId, messageId);
    return { ok: true };
  });
}

function mountConversationRoutes(host: BackendHost, backend: MessagingBackend, userId: string) {
  const getConversation = (id: string) => backend.getConversation(userId, id);

  host.handle('get', '/sync', () => ({
    serverTime: new Date(Date.now() + backend.clockOffsetMs).toISOString(),
    items: backend
      .listConversations(userId)
      .map(({ membership, revision, deliveredSequence, readSequence }) => ({
        ...membership,
        revision,
        deliveredSequence,
        readSequence,
      })),
  }));
  host.handle('get', '/conversations', ({ query: { ids } }) =>
    createList(backend.listConversations(userId).filter(({ id }) => ids?.split(',').includes(id) ?? true)),
  );
  host.handle('get', '/conversations/{id}', ({ path }) => getConversation(path.id));
  host.handle('post', '/conversations', ({ body }) =>
    getConversation(
      body.type === 'group'
        ? backend.createGroup(userId, body.title, body.memberIds)
        : backend.createDirectChat(userId, String(body.memberIds[0])),
    ),
  );
  host.handle('patch', '/conversations/{id}', ({ path, body }) => {
    backend.renameGroup(userId, path.id, body.title);
    return getConversation(path.id);
  });
  host.handle('post', '/conversations/{id}/members', ({ path, body }) => {
    backend.addMembers(userId, path.id, body.userIds);
    return getConversation(path.id);
  });
  host.handle('delete', '/conversations/{id}/members/{userId}', ({ path }) =>
    backend.removeMember(userId, path.id, path.userId),
  );
  host.handle('put', '/conversations/{id}/owner', ({ path, body }) => {
    backend.transferOwnership(userId, path.id, body.userId);
    return getConversation(path.id);
  });
  host.handle('put', '/conversations/{id}/mute', ({ path, body }) => {
    backend.setMuted(userId, path.id, body.muted);
    return getConversation(path.id);
  });
}

function mountMessageRoutes(host: BackendHost, backend: MessagingBackend, userId: string) {
  host.handle('get', '/conversations/{id}/messages', ({ path, query }) => {
    const { conversation, reader } = backend.getAccess(userId, path.id);
    return conversation.viewPage(reader, {
      limit: parseNumber(query.limit),
      after: parseNumber(query.after),
      beforeSequence: parseNumber(query.beforeSequence),
      afterSequence: parseNumber(query.afterSequence),
      aroundSequence: parseNumber(query.aroundSequence),
      fromTimestamp: query.fromTimestamp,
    });
  });
  // The client runs in this process, so its time zone is the local one.
  host.handle('get', '/conversations/{id}/message-days', ({ path, query }) => {
    const days = backend
      .listMessages(userId, path.id)
      .map(({ createdAt }) => format(createdAt, 'yyyy-MM-dd'));
    return { days: [...new Set(days)].filter((day) => day.startsWith(query.month)) };
  });
  host.handle('patch', '/messages/{id}', ({ path, body }) =>
    backend.editMessage(userId, path.id, body.body, body.mentions),
  );
  host.handle('delete', '/messages/{id}', ({ path }) => backend.deleteMessage(userId, path.id));
  host.handle('put', '/messages/{id}/reactions/{emoji}', ({ path }) =>
    backend.setReaction(userId, path.id, path.emoji, true),
  );
  host.handle('delete', '/messages/{id}/reactions/{emoji}', ({ path }) =>
    backend.setReaction(userId, path.id, path.emoji, false),
  );
  host.handle('get', '/search/messages', ({ query: { query, conversationId } }) => {
    const ids = conversationId ? [conversationId] : backend.listConversations(userId).map(({ id }) => id);
    const matches = ids
      .flatMap((id) => backend.listMessages(userId, id))
      .flatMap((message) => {
        const start = message.body?.toLowerCase().indexOf(query.toLowerCase()) ?? -1;
        return start < 0
          ? []
          : [{ ...message, searchText: message.body ?? '', highlights: [{ start, length: query.length }] }];
      });
    return createList(matches.reverse());
  });
}

function mountFileRoutes(host: BackendHost, backend: MessagingBackend, userId: string) {
  let linkCount = 0;
  const createUrl = (id: string, variant = 'content') => `/files/${id}/${variant}?token=${++linkCount}`;

  host.handle('post', '/attachments', ({ body }) => {
    const { id, kind } = backend.createAttachment(body);
    return {
      id,
      uploadUrl: createUrl(id),
      thumbnailUploadUrl: kind === 'video' ? createUrl(id, 'thumbnail') : null,
    };
  });
  host.handle('get', '/attachments/{id}/link', ({ path, query }) => ({
    url: createUrl(path.id, query.variant),
    expiresAt: new Date(Date.now() + LINK_LIFETIME_MS).toISOString(),
  }));
  host.handle('get', '/conversations/{id}/files', ({ path, query }) =>
    createList(
      backend
        .listMessages(userId, path.id)
        .filter((message) => message.attachment !== null)
        .filter((message) =>
          query.category === 'media' ? isVisualMedia(message) : message.kind === 'document',
        )
        .reverse(),
    ),
  );
}

function mountUserRoutes(host: BackendHost, backend: MessagingBackend, userId: string) {
  const listMembers = (conversationId: string) =>
    backend.users.flatMap((user) => {
      const membership = backend.getAccess(userId, conversationId).conversation.memberships.get(user.id);
      return membership ? [{ user, ...membership }] : [];
    });

  host.handle('get', '/users', ({ query: { ids, query = '' } }) =>
    createList(
      backend.users.filter(({ id, active, displayName }) =>
        ids ? ids.split(',').includes(id) : active && matchesQuery(displayName, query),
      ),
    ),
  );
  host.handle('get', '/conversations/{id}/members', ({ path }) =>
    createList(listMembers(path.id).map(({ user, role }) => ({ user, role }))),
  );
  host.handle('get', '/messages/{id}/receipts', ({ path }) => {
    const { message } = backend.getMessageAccess(userId, path.id);
    const recipients = listMembers(message.conversationId).filter(({ user }) => user.id !== userId);
    return createList(
      recipients.map(
        ({ user, lastDeliveredSequence: deliveredSequence, lastReadSequence: readSequence }) => ({
          user,
          state: getDeliveryState(message, { deliveredSequence, readSequence }),
        }),
      ),
    );
  });
}
