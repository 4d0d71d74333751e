import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { AttachmentLinksService } from '../attachments/attachment-links.service.js';
import { AttachmentsRepository } from '../attachments/attachments.repository.js';
import type { AttachmentLink } from '../attachments/attachments.schemas.js';
import type { UserActor } from '../audit-log/audit-actor.js';
import { ApiError } from '../errors/api-error.js';
import { ArchiveAccessLog } from './archive-access-log.js';
import { canReadArchive } from './archive-roles.js';
import { EntriesRepository } from './entries.repository.js';
import { getEntryFiles, isSameFile } from './entry-file.js';

const READ_POLICY = 'archive';

@Injectable()
export class ArchivedAttachmentsService implements OnModuleInit {
  constructor(
    private readonly accessLog: ArchiveAccessLog,
    private readonly attachmentsRepository: AttachmentsRepository,
    private readonly entriesRepository: EntriesRepository,
    private readonly links: AttachmentLinksService,
  ) {}

  onModuleInit(): void {
    // A link is signed only for a file of an entry, and entries are permanent, so only the role can change.
    this.links.registerReadPolicy(READ_POLICY, (caller) => Promise.resolve(canReadArchive(caller)));
  }

  async createLink(
    caller: Caller,
    actor: UserActor,
    folderId: string,
    entryNumber: number,
  ): Promise<AttachmentLink> {
    const selection = { folderId, fromEntryNumber: entryNumber, throughEntryNumber: entryNumber };
    const [entry] = await this.entriesRepository.findFolderEntries(selection, 'ascending', null, 1);
    const [file] = getEntryFiles(entry ? [entry] : []);
    if (
      !entry ||
      !file ||
      !isSameFile(file, await this.attachmentsRepository.findStoredAttachment(file.id))
    ) {
      throw new ApiError('not_found', `entry ${entryNumber} of folder ${folderId} has no intact attachment`);
    }
    const { id, fileName } = file;
    await this.accessLog.recordAttachment(actor, { id: folderId, name: entry.folderName }, fileName);
    return this.links.createReadLink(caller, id, 'content', READ_POLICY);
  }
}
