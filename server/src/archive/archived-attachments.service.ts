import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { AttachmentLinksService } from '../attachments/attachment-links.service.js';
import type { AttachmentLink } from '../attachments/attachments.schemas.js';
import type { UserActor } from '../audit-log/audit-actor.js';
import { ApiError } from '../errors/api-error.js';
import { ArchiveAccessLog } from './archive-access-log.js';
import { canReadArchive } from './archive-roles.js';
import { EntriesRepository } from './entries.repository.js';

const READ_POLICY = 'archive';

@Injectable()
export class ArchivedAttachmentsService implements OnModuleInit {
  constructor(
    private readonly accessLog: ArchiveAccessLog,
    private readonly entries: EntriesRepository,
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
    const [entry] = await this.entries.findFolderEntries(selection, 'ascending', null, 1);
    if (!entry?.details.attachment) {
      throw new ApiError('not_found', `entry ${entryNumber} of folder ${folderId} has no attachment`);
    }
    const { id, fileName } = entry.details.attachment;
    await this.accessLog.recordAttachment(actor, { id: folderId, name: entry.folderName }, fileName);
    return this.links.createReadLink(caller, id, 'content', READ_POLICY);
  }
}
