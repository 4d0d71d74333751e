import type { Message } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { AttachableFile } from '../attachments/attachment.rules';
import { createQuote } from '../message.rules';
import type { MessagingState, MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { OutboxRepository } from './outbox.repository';
import {
  createEntry,
  createMessageFile,
  getNextTimestamp,
  isEntryObsolete,
  isUnsent,
  mayHaveExpiredUpload,
  type OutboxEntry,
  type OutgoingMessage,
} from './outbox.rules';
import { OutboxScheduler } from './outbox.scheduler';
import { OutboxSender } from './outbox.sender';
import { OutboxUploader } from './outbox.uploader';

interface OutgoingFileMessage extends Pick<
  OutgoingMessage,
  'conversationId' | 'body' | 'mentions' | 'quote'
> {
  file: AttachableFile;
}

export class OutboxService {
  readonly uploader: OutboxUploader;

  private readonly repository: OutboxRepository;
  private readonly uploadScheduler: OutboxScheduler;
  private readonly sendScheduler: OutboxScheduler;

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {
    const repository = new OutboxRepository(store, dependencies);
    this.repository = repository;
    this.uploader = new OutboxUploader(dependencies, repository);
    this.uploadScheduler = new OutboxScheduler(store, repository, this.uploader);
    this.sendScheduler = new OutboxScheduler(
      store,
      repository,
      new OutboxSender(store, dependencies.realtime, repository),
    );
  }

  start(): Unsubscribe[] {
    const { realtime } = this.dependencies;
    return [
      this.uploadScheduler.start(),
      this.sendScheduler.start(),
      () => this.uploader.abortUploads(),
      this.store.subscribe((state, previous) => this.handleStateChange(state, previous)),
      // These reach a quote whose original is outside the loaded timeline.
      realtime.subscribe('message:edited', (message) => this.refreshQuotes(() => [message])),
      realtime.subscribe('message:deleted', (message) => this.refreshQuotes(() => [message])),
    ];
  }

  /** Resolves once the message is stored on the device, and rejects without showing it when that fails. */
  enqueueMessage(message: OutgoingMessage): Promise<void> {
    return this.repository.addEntry(createEntry(this.dependencies.createUuid(), message));
  }

  /** Like `enqueueMessage`. The outbox takes ownership of `file` and sends the message after uploading it. */
  async enqueueFile({ file, ...message }: OutgoingFileMessage): Promise<void> {
    const clientId = this.dependencies.createUuid();
    try {
      if ('uri' in file) await this.uploader.addLocalFiles(clientId, file);
      await this.repository.addEntry(
        createEntry(clientId, { ...message, kind: file.kind, attachment: createMessageFile(file) }),
      );
    } catch (error) {
      this.uploader.removeLocalFiles(clientId, file.fileName);
      throw error;
    }
  }

  /** Moves a failed entry to the end of the sending order. It keeps its `clientId`, in case the server has it. */
  async retryMessage(clientId: string): Promise<void> {
    const entry = this.repository.findEntry(clientId);
    if (entry?.state !== 'failed') return;
    const { attachment } = entry;
    const repeatsUpload =
      attachment !== null && mayHaveExpiredUpload(entry) && this.uploader.canUpload(clientId, attachment);
    await this.repository.updateEntry(clientId, {
      state: 'pending',
      errorCode: null,
      createdAt: getNextTimestamp(this.store.getState().outbox, Date.now()),
      attachment: repeatsUpload ? { ...attachment, id: undefined } : attachment,
    });
  }

  /** Keeps the message from being sent until the returned function is called. */
  pauseMessage(clientId: string): () => void {
    return this.sendScheduler.pauseEntry(clientId);
  }

  /** Resolves with false, and changes nothing, when the message is sent or being sent. */
  async discardMessage(clientId: string): Promise<boolean> {
    const entry = this.repository.findEntry(clientId);
    if (!entry || !isUnsent(entry) || this.sendScheduler.isInFlight(clientId)) return false;
    const resumeSending = this.pauseMessage(clientId);
    await this.repository.removeEntry(clientId).finally(resumeSending);
    return true;
  }

  /** Uploads and sends every stored entry now, without waiting for its backoff. */
  async flushEntries(): Promise<void> {
    await this.repository.reloadEntries().catch(logBackgroundError);
    for (const scheduler of [this.uploadScheduler, this.sendScheduler]) {
      scheduler.cancelBackoff();
      scheduler.startQueues();
    }
  }

  private handleStateChange(state: MessagingState, previous: MessagingState): void {
    this.releaseObsoleteEntry(state);
    if (state.outbox !== previous.outbox) {
      this.removeUnusedFiles(state.outbox, previous.outbox);
      this.uploadScheduler.startQueues();
      this.sendScheduler.startQueues();
    }
    if (state.timelines !== previous.timelines || state.outbox.length > previous.outbox.length)
      this.refreshQuotes((conversationId) => state.timelines[conversationId]?.messages ?? []);
  }

  /** The release changes the store, which calls this again for the next entry. */
  private releaseObsoleteEntry(state: MessagingState): void {
    const entry = state.outbox.find((candidate) => isEntryObsolete(candidate, state));
    if (entry) this.repository.releaseEntry(entry.clientId);
  }

  private removeUnusedFiles(entries: OutboxEntry[], previousEntries: OutboxEntry[]): void {
    for (const { clientId, attachment } of previousEntries) {
      if (attachment && !entries.some((entry) => entry.clientId === clientId))
        this.uploader.removeLocalFiles(clientId, attachment.fileName);
    }
  }

  /** Makes each quote follow the edit or deletion of its original, so that no deleted text stays stored. */
  private refreshQuotes(getMessages: (conversationId: string) => Message[]): void {
    for (const { clientId, conversationId, quote } of this.store.getState().outbox) {
      const original =
        quote &&
        getMessages(conversationId).find(({ id, revision }) => id === quote.id && revision > quote.revision);
      if (original)
        this.repository.updateEntry(clientId, { quote: createQuote(original) }).catch(logBackgroundError);
    }
  }
}
