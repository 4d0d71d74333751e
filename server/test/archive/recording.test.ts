import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createDirectChat,
  createGroup,
  connectDevice,
  getRange,
  postDirectChat,
} from '../messaging/participants.js';
import { useTestServer } from '../support/test-server.js';
import { sendDocument, useArchiveFixture } from './archive-fixture.js';

const server = useTestServer();
const archive = useArchiveFixture(server);

describe('turning archiving on', () => {
  it('sends the members a system message', async () => {
    const { alice } = await archive.createArchivedGroup();

    const message = await alice.socket.waitForEvent('message:new');

    expect(message).toMatchObject({ senderId: archive.admin.id, systemEvent: { type: 'archiving_enabled' } });
    expect(await alice.getConversation()).toMatchObject({ archived: true, archivedSince: message.createdAt });
  });

  it('records the member list and no earlier message', async () => {
    const { alice } = await createGroup(server);
    await alice.sendText('Before');

    const entries = await archive.getEntries(await archive.setArchiving(alice, true));

    expect(entries).toHaveLength(1);
    expect(entries[0]?.details.people?.map(({ name }) => name).sort()).toEqual(['Alice', 'Bob', 'Olivia']);
  });

  it('changes nothing when repeated', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();

    await archive.setArchiving(alice, true);

    expect(await archive.getEntries(folderId)).toHaveLength(1);
  });

  it('continues the same chain after a period without archiving', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    server.clock.advanceMinutes(1);
    await archive.setArchiving(alice, false);
    const unrecorded = await alice.sendText('Off the record');
    server.clock.advanceMinutes(1);

    await archive.setArchiving(alice, true);
    const recorded = await alice.sendText('On the record');

    expect((await archive.getEntries(folderId)).map(({ body }) => body)).toEqual([
      null,
      null,
      null,
      'On the record',
    ]);
    expect((await archive.getFolder(folderId)).gaps.at(-1)).toEqual({
      from: unrecorded.createdAt,
      until: recorded.createdAt,
    });
    expect(await archive.checkIntegrity(folderId)).toMatchObject({ isValid: true, entryCount: 4 });
  });
});

describe('turning archiving off', () => {
  it('keeps the folder and states the open period', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();

    await archive.setArchiving(alice, false);

    const folder = await archive.getFolder(folderId);
    expect(folder).toMatchObject({ isRecording: false, entryCount: 2 });
    expect(folder.gaps.at(-1)).toEqual({ from: server.clock.now().toISOString(), until: null });
  });
});

describe('an organisation that archives new conversations', () => {
  async function archiveNewConversations() {
    const setDefault = (archiveNewConversations: boolean) =>
      archive.admin.patch('/admin/organisation', { archiveNewConversations }).expect(200);
    await setDefault(true);
    onTestFinished(async () => {
      await setDefault(false);
    });
  }

  it('archives a group from its creation', async () => {
    await archiveNewConversations();

    const { alice } = await createGroup(server);

    const folderId = String((await alice.getConversation()).archiveFolderId);
    expect((await archive.getEntries(folderId)).map(({ details }) => details.systemEvent)).toEqual([
      { type: 'group_created', title: 'Atlas' },
      { type: 'archiving_enabled', automatic: true },
    ]);
    expect((await archive.getFolder(folderId)).gaps).toEqual([]);
  });

  it('archives a direct chat', async () => {
    await archiveNewConversations();

    const { alice } = await createDirectChat(server);

    expect((await alice.getConversation()).archived).toBe(true);
  });

  it('leaves an existing direct chat unarchived when it is opened again', async () => {
    const { alice, bob } = await createDirectChat(server);
    await archiveNewConversations();

    expect((await postDirectChat(alice, bob)).body.archived).toBe(false);
  });
});

describe('an archived conversation', () => {
  it('refuses a deletion and records the attempt', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const message = await alice.sendText('Pay 100');

    const response = await alice.deleteMessage(message);

    expect(response.body.code).toBe('conversation_archived');
    expect((await archive.getEntries(folderId)).slice(1)).toMatchObject([
      { entryNumber: 2, action: 'sent', messageId: message.id, body: 'Pay 100' },
      { entryNumber: 3, action: 'deletion_rejected', senderId: alice.id, target: { entryNumber: 2 } },
    ]);
  });

  it('refuses the deletion of a file message', async () => {
    const { alice } = await archive.createArchivedGroup();

    const response = await alice.deleteMessage(await sendDocument(alice));

    expect(response.body.code).toBe('conversation_archived');
  });

  it('records an edit with the previous text', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();

    await alice.editMessage(await alice.sendText('Pay 100'), 'Pay 10');

    expect(await archive.getLastEntry(folderId)).toMatchObject({
      action: 'edited',
      body: 'Pay 10',
      details: { previousBody: 'Pay 100' },
    });
  });

  it('records who added and removed a reaction', async () => {
    const { alice, bob, folderId } = await archive.createArchivedGroup();
    const message = await alice.sendText('Agreed?');

    await bob.addReaction(message, '👍');
    await bob.removeReaction(message, '👍');

    expect((await archive.getEntries(folderId)).slice(2)).toMatchObject([
      { action: 'reaction_added', senderId: bob.id, details: { emoji: '👍' } },
      { action: 'reaction_removed', senderId: bob.id, details: { emoji: '👍' } },
    ]);
  });

  it('does not disclose an earlier message that gets a reaction', async () => {
    const { alice, bob } = await createGroup(server);
    const message = await alice.sendText('Private');
    const folderId = await archive.setArchiving(alice, true);

    await bob.addReaction(message, '👍');

    expect(await archive.getLastEntry(folderId)).toMatchObject({
      action: 'reaction_added',
      body: null,
      target: null,
    });
  });

  it('records a forward at its source and at its destination', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const destination = (await createDirectChat(server, alice)).alice;
    const destinationFolderId = await archive.setArchiving(destination, true);
    const message = await alice.sendText('The price is 9x');

    await destination.sendText('The price is 9x', { forwardedFromId: message.id });

    expect(await archive.getLastEntry(destinationFolderId)).toMatchObject({
      body: 'The price is 9x',
      details: { forwarded: true },
    });
    expect(await archive.getLastEntry(folderId)).toMatchObject({
      action: 'forwarded',
      messageId: message.id,
      details: { destinationId: destination.conversationId },
    });
  });

  it("records a file's SHA-256", async () => {
    const { alice, folderId } = await archive.createArchivedGroup();

    const { attachment } = await sendDocument(alice);

    expect((await archive.getLastEntry(folderId))?.details.attachment).toMatchObject({
      fileName: 'SPA v7.pdf',
      sha256: attachment?.sha256,
    });
  });

  it('records whom a membership change names', async () => {
    const { owner, bob, folderId } = await archive.createArchivedGroup();

    await owner.removeMember(bob);

    expect((await archive.getLastEntry(folderId))?.details).toEqual({
      systemEvent: { type: 'member_removed', userId: bob.id },
      people: [{ id: bob.id, name: 'Bob', email: bob.user.email }],
    });
  });

  it('records the start and end of a call', async () => {
    const { alice } = await createDirectChat(server);
    const folderId = await archive.setArchiving(alice, true);

    const call = await alice.post('/calls', { kind: 'voice', conversationId: alice.conversationId });
    await alice.post(`/calls/${call.body.id}/leave`);

    const eventTypes = (await archive.getEntries(folderId)).map(({ details }) => details.systemEvent?.type);
    expect(eventTypes).toEqual(['archiving_enabled', 'call_started', 'call_ended']);
  });

  it("keeps the author's name and address as they were", async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await alice.sendText('Signed');

    await server.updateUser(alice.id, { displayName: 'Alicia', email: 'alicia@bank.example' });

    expect(await archive.getLastEntry(folderId)).toMatchObject({
      senderName: 'Alice',
      senderEmail: alice.user.email,
    });
  });

  it('records a message once when its send is retried twice concurrently', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const payload = alice.createPayload('Once');

    await Promise.all([1, 2, 3].map(() => alice.socket.emitOk('message:send', payload)));

    expect(await archive.getEntries(folderId)).toHaveLength(2);
  });

  it('keeps one chain under concurrent senders on two nodes', async () => {
    const { owner, alice, bob, folderId } = await archive.createArchivedGroup();
    const senders = [owner, alice, await connectDevice(await server.startNode(), bob)];

    await Promise.all(
      senders.map(async (sender) => {
        for (const first of [1, 11, 21, 31]) {
          await sender.sendNumbers(first, first + 9);
        }
      }),
    );

    const entries = await archive.getEntries(folderId, { limit: 200 });
    const { items: messages } = await alice.getPage({ afterSequence: 1, limit: 200 });
    expect(entries.map(({ entryNumber }) => entryNumber)).toEqual(getRange(1, 121));
    expect(entries.map(({ messageId }) => messageId)).toEqual(messages.map(({ id }) => id));
    expect((await archive.checkIntegrity(folderId)).isValid).toBe(true);
  });
});
