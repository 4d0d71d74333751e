import { createStore } from 'zustand/vanilla';

import { runTransfer } from '@/domains/plugins/transfer.service';
import { hasErrorCode } from '@/infrastructure/api/api.errors';
import type { TransferRequest } from '@/infrastructure/api/api.generated';
import { splitFileName } from '@/infrastructure/files/file-format.utils';

import type { MessageFile, OutgoingFile } from '../attachments/attachment.rules';
import type { MessagingDependencies } from '../messaging.types';
import { omitKeys } from '../record.utils';
import type { OutboxRepository } from './outbox.repository';
import { needsUpload, type OutboxEntry } from './outbox.rules';
import type { OutboxStage } from './outbox.scheduler';

/** Resolves with the attachment's id, or with undefined when it was cancelled. */
type CreateAttachment = (
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
) => Promise<string | undefined>;

/** The content keeps its extension, from which the iOS players take a local file's format. */
function getFileKeys(clientId: string, fileName: string): { content: string; poster: string } {
  return { content: `${clientId}.${splitFileName(fileName).extension}`, poster: `${clientId}-poster.jpg` };
}

/** Holds the entries' local files and uploads them. */
export class OutboxUploader implements OutboxStage {
  /** The uploaded fraction of each running upload, by `clientId`. */
  readonly progress = createStore<Record<string, number>>(() => ({}));

  private readonly abortControllers = new Map<string, AbortController>();

  constructor(
    private readonly dependencies: MessagingDependencies,
    private readonly repository: OutboxRepository,
  ) {}

  async addLocalFiles(clientId: string, { fileName, uri, posterUri }: OutgoingFile): Promise<void> {
    const { pendingFiles } = this.dependencies.fileStore;
    const keys = getFileKeys(clientId, fileName);
    await pendingFiles.addFile(keys.content, uri);
    if (posterUri !== undefined) await pendingFiles.addFile(keys.poster, posterUri);
  }

  /** Also aborts their upload. */
  removeLocalFiles(clientId: string, fileName: string): void {
    this.abortControllers.get(clientId)?.abort();
    for (const key of Object.values(getFileKeys(clientId, fileName)))
      this.dependencies.fileStore.pendingFiles.removeFile(key);
  }

  /** Returns `file` with the URIs of its local copies. */
  locateFile(clientId: string, file: MessageFile): MessageFile {
    const { pendingFiles } = this.dependencies.fileStore;
    const keys = getFileKeys(clientId, file.fileName);
    const localUri = pendingFiles.findUri(keys.content);
    const localThumbnailUri = file.kind === 'image' ? localUri : pendingFiles.findUri(keys.poster);
    return { ...file, localUri, localThumbnailUri };
  }

  /** Returns false for a forward, and in a browser tab that does not have the file. */
  canUpload(clientId: string, file: MessageFile): boolean {
    return file.remoteSource !== undefined || this.locateFile(clientId, file).localUri !== undefined;
  }

  abortUploads(): void {
    this.abortControllers.forEach((controller) => controller.abort());
  }

  /** Files keep their order, but a voice note does not wait for a long upload. */
  getQueueKey(entry: OutboxEntry): string | null {
    if (entry.state !== 'pending' || !needsUpload(entry)) return null;
    return `${entry.conversationId}:${entry.kind === 'voice' ? 'voice' : 'files'}`;
  }

  async processEntry({ clientId, conversationId, attachment }: OutboxEntry): Promise<void> {
    if (attachment === null) throw new Error(`outbox entry ${clientId} has no attachment to upload`);
    const { remoteSource } = attachment;
    return remoteSource
      ? this.transferRemoteFile(clientId, attachment, { type: 'attach', conversationId, remoteSource })
      : this.uploadLocalFile(clientId, attachment, conversationId);
  }

  private transferRemoteFile(
    clientId: string,
    attachment: MessageFile,
    request: TransferRequest,
  ): Promise<void> {
    return this.runUpload(clientId, attachment, async (signal, onProgress) => {
      const result = await runTransfer(this.dependencies.api, { id: clientId, request, signal, onProgress });
      return result?.attachmentId;
    });
  }

  private uploadLocalFile(clientId: string, attachment: MessageFile, conversationId: string): Promise<void> {
    const { api, fileStore } = this.dependencies;
    const { localUri, localThumbnailUri } = this.locateFile(clientId, attachment);
    // A phone that runs short of space empties its cache directory.
    if (localUri === undefined)
      return this.repository.updateEntry(clientId, { state: 'failed', errorCode: 'not_found' });

    const attemptUpload: CreateAttachment = async (signal, onProgress) => {
      const upload = await api.post('/attachments', { body: { conversationId, ...attachment }, signal });
      if (upload.thumbnailUploadUrl !== null && localThumbnailUri !== undefined)
        await fileStore.uploadFile(localThumbnailUri, api.resolveUrl(upload.thumbnailUploadUrl), { signal });
      await fileStore.uploadFile(localUri, api.resolveUrl(upload.uploadUrl), {
        signal,
        onProgress: ({ transferredBytes }) => onProgress(transferredBytes / attachment.sizeBytes),
      });
      return upload.id;
    };

    return this.runUpload(clientId, attachment, (signal, onProgress) =>
      attemptUpload(signal, onProgress).catch((error: unknown) => {
        // The links expire while the app is suspended, or while iOS waits for a connection.
        if (!hasErrorCode(error, 'link_invalid')) throw error;
        return attemptUpload(signal, onProgress);
      }),
    );
  }

  private async runUpload(
    clientId: string,
    attachment: MessageFile,
    createAttachment: CreateAttachment,
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.abortControllers.set(clientId, controller);
    try {
      const id = await createAttachment(signal, (fraction) =>
        this.progress.setState({ [clientId]: fraction }),
      );
      if (id !== undefined)
        await this.repository.updateEntry(clientId, { attachment: { ...attachment, id } });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      this.abortControllers.delete(clientId);
      this.progress.setState((progress) => omitKeys(progress, clientId), true);
    }
  }
}
