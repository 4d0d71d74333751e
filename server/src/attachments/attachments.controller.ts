import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { AttachmentLinksService } from './attachment-links.service.js';
import {
  attachmentLinkSchema,
  attachmentUploadSchema,
  createAttachmentRequestSchema,
  linkQuerySchema,
  type AttachmentLink,
  type AttachmentUpload,
  type CreateAttachmentRequest,
  type LinkQuery,
} from './attachments.schemas.js';
import { AttachmentsService } from './attachments.service.js';

@Controller('attachments')
@AllowRoles('member')
export class AttachmentsController {
  constructor(
    private readonly attachmentsService: AttachmentsService,
    private readonly linksService: AttachmentLinksService,
  ) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: attachmentUploadSchema })
  async createAttachment(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createAttachmentRequestSchema }) request: CreateAttachmentRequest,
  ): Promise<AttachmentUpload> {
    const attachment = await this.attachmentsService.registerAttachment(caller.userId, request, 'device');
    return this.linksService.createUploadLinks(caller, attachment);
  }

  @Get(':id/link')
  @ApiOkResponse({ standardSchema: attachmentLinkSchema })
  getAttachmentLink(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: linkQuerySchema }) { variant = 'content' }: LinkQuery,
  ): Promise<AttachmentLink> {
    return this.linksService.createReadLink(caller, id, variant);
  }
}
