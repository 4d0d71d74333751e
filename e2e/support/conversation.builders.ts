import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import type { CreateAttachmentRequest } from '@/infrastructure/api/api.generated';

import type { TestMember, TestOrganisation } from './test-organisation';

export type DirectChat = Awaited<ReturnType<typeof createDirectChat>>;

type TestFile = Omit<CreateAttachmentRequest, 'conversationId' | 'fileName' | 'sizeBytes'> & {
  filePath: string;
};

/** Its functions send from a device without an interface, which is online only while it sends. */
function createConversationClient(organisation: TestOrganisation, conversationId: string) {
  async function sendMessages(sender: TestMember, bodies: string[], replyToId?: string) {
    const socket = await organisation.connectSocket(sender);
    const results = await Promise.all(
      bodies.map((body) =>
        socket.emit('message:send', {
          conversationId,
          clientId: randomUUID(),
          kind: 'text',
          body,
          replyToId,
        }),
      ),
    );
    socket.close();
    return results.map(({ message }) => message);
  }

  async function sendFile(sender: TestMember, { filePath, ...fields }: TestFile) {
    const content = await readFile(filePath);
    const { id: attachmentId, uploadUrl } = await sender.api.post('/attachments', {
      body: { conversationId, fileName: basename(filePath), sizeBytes: content.length, ...fields },
    });
    const { ok, status } = await fetch(sender.api.resolveUrl(uploadUrl), { method: 'PUT', body: content });
    if (!ok) throw new Error(`The upload of ${filePath} failed with status ${status}`);
    const socket = await organisation.connectSocket(sender);
    await socket.emit('message:send', {
      conversationId,
      clientId: randomUUID(),
      kind: fields.kind,
      attachmentId,
    });
    socket.close();
  }

  return { id: conversationId, path: `chats/${conversationId}`, sendMessages, sendFile };
}

/** Creates Anna Berg, Ben Carter and their direct chat. */
export async function createDirectChat(organisation: TestOrganisation) {
  const [anna, ben] = await Promise.all([
    organisation.createMember('Anna Berg'),
    organisation.createMember('Ben Carter'),
  ]);
  const { id } = await anna.api.post('/conversations', {
    body: { type: 'direct', memberIds: [ben.user.id] },
  });

  async function fetchMessages() {
    return (await ben.api.get('/conversations/{id}/messages', { path: { id } })).items;
  }

  async function fetchBodies() {
    return (await fetchMessages()).map(({ body }) => body);
  }

  /** Returns Ben's signed link to the file of the last message. */
  async function fetchLastFileUrl() {
    const attachmentId = (await fetchMessages()).at(-1)!.attachmentId!;
    const { url } = await ben.api.get('/attachments/{id}/link', { path: { id: attachmentId } });
    return ben.api.resolveUrl(url);
  }

  return {
    ...createConversationClient(organisation, id),
    anna,
    ben,
    fetchMessages,
    fetchBodies,
    fetchLastFileUrl,
  };
}

export async function createGroup(
  organisation: TestOrganisation,
  title: string,
  owner: TestMember,
  members: TestMember[],
) {
  const { id } = await owner.api.post('/conversations', {
    body: { type: 'group', title, memberIds: members.map(({ user }) => user.id) },
  });
  return createConversationClient(organisation, id);
}

/** Returns "Item 1.", "Item 2." and so on. The full stop keeps one from being a prefix of another. */
export function createNumberedBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Item ${index + 1}.`);
}
