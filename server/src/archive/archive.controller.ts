import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { attachmentLinkSchema, type AttachmentLink } from '../attachments/attachments.schemas.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import { uuidSchema } from '../common/common.schemas.js';
import { ARCHIVE_ROLES } from './archive-roles.js';
import { ArchiveService } from './archive.service.js';
import { ArchivedAttachmentsService } from './archived-attachments.service.js';
import {
  entryListQuerySchema,
  entryListSchema,
  entryNumberSchema,
  entrySearchQuerySchema,
  type EntryList,
  type EntryListQuery,
  type EntrySearchQuery,
} from './entry.schemas.js';
import {
  folderListQuerySchema,
  folderListSchema,
  folderSchema,
  overviewSchema,
  participantListQuerySchema,
  participantListSchema,
  type Folder,
  type FolderList,
  type FolderListQuery,
  type Overview,
  type ParticipantList,
  type ParticipantListQuery,
} from './folder.schemas.js';

@Controller('archive')
@AllowRoles(...ARCHIVE_ROLES)
export class ArchiveController {
  constructor(
    private readonly archive: ArchiveService,
    private readonly attachments: ArchivedAttachmentsService,
  ) {}

  @Get('overview')
  @ApiOkResponse({ standardSchema: overviewSchema })
  getArchiveOverview(): Promise<Overview> {
    return this.archive.getOverview();
  }

  @Get('folders')
  @ApiOkResponse({ standardSchema: folderListSchema })
  listArchiveFolders(
    @CurrentActor() actor: UserActor,
    @Query({ schema: folderListQuerySchema }) query: FolderListQuery,
  ): Promise<FolderList> {
    return this.archive.listFolders(actor, query);
  }

  @Get('folders/:id')
  @ApiOkResponse({ standardSchema: folderSchema })
  getArchiveFolder(@Param('id', { schema: uuidSchema }) id: string): Promise<Folder> {
    return this.archive.getFolder(id);
  }

  @Get('folders/:id/entries')
  @ApiOkResponse({ standardSchema: entryListSchema })
  listArchiveEntries(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: entryListQuerySchema }) query: EntryListQuery,
  ): Promise<EntryList> {
    return this.archive.listEntries(actor, id, query);
  }

  @Get('folders/:id/entries/:entryNumber/attachment-link')
  @ApiOkResponse({ standardSchema: attachmentLinkSchema })
  getArchivedAttachmentLink(
    @CurrentCaller() caller: Caller,
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('entryNumber', { schema: entryNumberSchema }) entryNumber: number,
  ): Promise<AttachmentLink> {
    return this.attachments.createLink(caller, actor, id, entryNumber);
  }

  @Get('entries')
  @ApiOkResponse({ standardSchema: entryListSchema })
  searchArchive(
    @CurrentActor() actor: UserActor,
    @Query({ schema: entrySearchQuerySchema }) query: EntrySearchQuery,
  ): Promise<EntryList> {
    return this.archive.searchEntries(actor, query);
  }

  @Get('participants')
  @ApiOkResponse({ standardSchema: participantListSchema })
  listArchiveParticipants(
    @Query({ schema: participantListQuerySchema }) query: ParticipantListQuery,
  ): Promise<ParticipantList> {
    return this.archive.listParticipants(query);
  }
}
