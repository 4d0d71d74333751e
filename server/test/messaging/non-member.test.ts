import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Message } from '../../src/messages/messages.schemas.js';
import { messagingClientEvents, messagingServerEvents } from '../../src/messaging-events.schemas.js';
import type { HttpMethod } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, createGroup, Participant, publishWatermarks } from './participants.js';

const server = useTestServer();

// The tables come from the API's own description, so a new route or event is covered without an edit here.
const paths: Record<string, object> = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
).paths;
const routes = Object.entries(paths)
  .filter(([path]) => /^\/(conversations|messages)\/\{id\}/.test(path))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => [method as HttpMethod, path] as const),
  );
const clientEventNames = Object.keys(messagingClientEvents) as (keyof typeof messagingClientEvents)[];
const serverEventNames = Object.keys(messagingServerEvents) as (keyof typeof messagingServerEvents)[];

describe.each(['a colleague', 'an admin', 'a removed member'] as const)(
  '%s outside a conversation',
  (kind) => {
    let owner: Participant;
    let alice: Participant;
    let nonMember: Participant;
    let message: Message;

    beforeAll(async () => {
      const group = await createGroup(server);
      ({ owner, alice } = group);
      message = await group.bob.sendText('Secret price');
      await owner.removeMember(group.bob);
      const accounts = {
        'a colleague': group.outsider,
        'an admin': await server.createAdmin(),
        'a removed member': group.bob,
      };
      nonMember = await Participant.connect(accounts[kind], owner.conversationId);
    });

    it.each(routes)('gets not_found from %s %s and changes nothing', async (method, pathTemplate) => {
      const before = await owner.getConversation();
      const path = pathTemplate
        .replace('{id}', pathTemplate.startsWith('/messages') ? message.id : owner.conversationId)
        .replace('{userId}', alice.id)
        .replace('{emoji}', encodeURIComponent('👍'));
      const body = {
        title: 'Renamed',
        body: 'Edited',
        userId: alice.id,
        userIds: [nonMember.id],
        muted: true,
      };

      const response = await nonMember.request(
        method,
        `${path}?month=2026-03&timeZone=UTC&category=media`,
        body,
      );

      expect(response.body.code).toBe('not_found');
      expect(await owner.getConversation()).toEqual(before);
    });

    it.each(clientEventNames)('gets not_found from the event %s and changes nothing', async (name) => {
      const before = await owner.getConversation();

      const result = await nonMember.socket.emit(name, {
        ...nonMember.createPayload('Hello'),
        messageId: message.id,
      });

      expect(result).toMatchObject({ error: { code: 'not_found' } });
      expect(await owner.getConversation()).toEqual(before);
    });

    it.each(['/conversations', '/conversations?ids={id}', '/sync', '/search/messages?query=secret'])(
      'gets no items from %s',
      async (pathTemplate) => {
        const response = await nonMember.get(pathTemplate.replace('{id}', owner.conversationId));

        expect(response.body.items).toEqual([]);
      },
    );

    it('cannot search in it', async () => {
      const response = await nonMember.get(
        `/search/messages?query=secret&conversationId=${owner.conversationId}`,
      );

      expect(response.body.code).toBe('not_found');
    });

    it.each(['replyToId', 'forwardedFromId'])(
      'cannot copy its message to another chat with %s',
      async (field) => {
        const otherChat = await createDirectChat(server, nonMember);

        const result = await otherChat.alice.emitText('Hello', { [field]: message.id });

        expect(result).toMatchObject({ error: { code: 'not_found' } });
      },
    );

    it('receives none of its events', async () => {
      const newMessage = await owner.sendText('Secret bid');
      await owner.socket.emitOk('typing:set', { conversationId: owner.conversationId });
      await alice.markRead(newMessage);
      await alice.addReaction(message, '👍').expect(200);
      await owner.deleteMessage(newMessage).expect(200);
      await publishWatermarks(server);
      await nonMember.socket.flush();

      expect(serverEventNames.flatMap((name) => nonMember.socket.getEvents(name))).toEqual([]);
    });
  },
);
