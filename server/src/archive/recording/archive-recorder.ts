import { Injectable } from '@nestjs/common';
import type { LockedConversation } from '../../conversation-store/locked-conversation.js';
import type { Queryable } from '../../database/database.js';
import type { Person, StoredEntry } from '../entry.schemas.js';
import { FoldersRepository } from '../folders.repository.js';
import { linkEntries, type EntryContent } from '../integrity/entry-hash.js';
import { PeopleRepository } from '../people.repository.js';
import { ArchiveRecorderRepository } from './archive-recorder.repository.js';
import { draftEntries, type EntryDraft } from './entry-drafts.js';

function getRequiredValue<Value>(values: ReadonlyMap<string, Value>, id: string): Value {
  const value = values.get(id);
  if (value === undefined) {
    throw new Error(`no user or archive folder exists for id ${id}`);
  }
  return value;
}

function toEntryContent(draft: EntryDraft, people: ReadonlyMap<string, Person>, now: Date): EntryContent {
  const sender = getRequiredValue(people, draft.actorId);
  return {
    action: draft.action,
    messageId: draft.message.id,
    senderId: sender.id,
    senderName: sender.name,
    senderEmail: sender.email,
    kind: draft.message.kind,
    body: draft.body ?? null,
    attachmentKey: draft.attachmentKey ?? null,
    details: { people: draft.namedUserIds?.map((id) => getRequiredValue(people, id)), ...draft.details },
    createdAt: draft.message.createdAt,
    recordedAt: now.toISOString(),
  };
}

/**
 * Appends to the archive in the transaction of the change. The conversation's lock orders the appends, and a
 * change that cannot be recorded is rolled back.
 */
@Injectable()
export class ArchiveRecorder {
  constructor(
    private readonly foldersRepository: FoldersRepository,
    private readonly peopleRepository: PeopleRepository,
    private readonly repository: ArchiveRecorderRepository,
  ) {}

  /** Turns archiving on for a conversation that is being created, if the organisation archives new ones. */
  async applyArchivingDefault(
    transaction: Queryable,
    conversation: LockedConversation,
    creatorId: string,
  ): Promise<void> {
    if (await this.repository.isArchivingDefault(transaction)) {
      conversation.enableArchiving(creatorId, { automatic: true });
    }
  }

  /** Takes three statements for a batch of sends, and none when no conversation is archived. */
  async recordChanges(transaction: Queryable, conversations: LockedConversation[]): Promise<void> {
    const changes = conversations
      .filter((conversation) => conversation.isRecorded)
      .map((conversation) => ({ conversation, drafts: draftEntries(conversation) }))
      .filter(({ drafts }) => drafts.length > 0);
    if (changes.length === 0) {
      return;
    }
    for (const { conversation, drafts } of changes) {
      if (drafts.some((draft) => draft.details?.systemEvent)) {
        await this.updateFolder(transaction, conversation, drafts);
      }
    }
    const userIds = changes.flatMap(({ drafts }) =>
      drafts.flatMap(({ actorId, namedUserIds = [] }) => [actorId, ...namedUserIds]),
    );
    const people = await this.peopleRepository.findPeople(transaction, [...new Set(userIds)]);
    const peopleById = new Map(people.map((person) => [person.id, person]));
    const heads = await this.repository.findChainHeads(
      transaction,
      changes.map(({ conversation }) => conversation.id),
    );
    const entries = changes.flatMap(({ conversation, drafts }): StoredEntry[] =>
      linkEntries(
        getRequiredValue(heads, conversation.id),
        drafts.map((draft) => toEntryContent(draft, peopleById, conversation.now)),
      ),
    );
    await this.repository.insertEntries(transaction, entries);
  }

  /** Every change of a folder's name, participants or state comes with a system message. */
  private async updateFolder(
    transaction: Queryable,
    conversation: LockedConversation,
    drafts: EntryDraft[],
  ): Promise<void> {
    const name = await this.foldersRepository.getConversationName(transaction, conversation.id);
    const folderId = await this.repository.upsertFolder(transaction, conversation, name);
    await this.repository.insertParticipants(transaction, folderId, {
      memberIds: conversation.members.map((member) => member.userId),
      actorIds: drafts.map((draft) => draft.actorId),
    });
    if (conversation.archivingChange === null) {
      return;
    }
    const previousChangeAt = await this.repository.updateArchiving(transaction, conversation, folderId);
    const enablingDraft = drafts.find((draft) => draft.details?.systemEvent?.type === 'archiving_enabled');
    const isEmptyPeriod =
      conversation.initialState.revision === 0 || previousChangeAt.getTime() === conversation.now.getTime();
    if (enablingDraft && !isEmptyPeriod) {
      enablingDraft.details = { ...enablingDraft.details, offSince: previousChangeAt.toISOString() };
    }
  }
}
