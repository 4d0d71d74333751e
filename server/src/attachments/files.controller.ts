import { Controller, Get, HttpCode, HttpStatus, Param, Put, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiNoContentResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { AllowPublic } from '../access/access.decorators.js';
import { uuidSchema } from '../common/common.schemas.js';
import { rethrowUnlessDisconnect } from '../http/rethrow-unless-disconnect.js';
import { AttachmentLinksService, FILES_PATH } from './attachment-links.service.js';
import {
  fileVariantSchema,
  signedQuerySchema,
  type FileVariant,
  type SignedQuery,
} from './attachments.schemas.js';
import { AttachmentsService } from './attachments.service.js';
import { FileDownloadService } from './file-download.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

/** The targets of signed links. The link's token replaces the access token. */
@Controller(`${FILES_PATH}/:id/:variant`)
@AllowPublic()
export class FilesController {
  constructor(
    private readonly attachmentsService: AttachmentsService,
    private readonly linksService: AttachmentLinksService,
    private readonly downloadService: FileDownloadService,
  ) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiConsumes('application/octet-stream')
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiNoContentResponse()
  async uploadFile(
    @Param('id', { schema: uuidSchema }) attachmentId: string,
    @Param('variant', { schema: fileVariantSchema }) variant: FileVariant,
    @Query({ schema: signedQuerySchema }) { token }: SignedQuery,
    @Req() request: Request,
  ): Promise<void> {
    await this.linksService.authorizeLink({ method: 'PUT', attachmentId, variant }, token);
    // A client reads an error response only after it has sent the whole body, so `resume` discards the rest.
    await this.attachmentsService
      .storeUpload(attachmentId, variant, request.iterator({ destroyOnReturn: false }))
      .catch((error: unknown) => rethrowUnlessDisconnect(error, request))
      .finally(() => request.resume());
  }

  @Get()
  @ApiProduces('application/octet-stream')
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  async downloadFile(
    @Param('id', { schema: uuidSchema }) attachmentId: string,
    @Param('variant', { schema: fileVariantSchema }) variant: FileVariant,
    @Query({ schema: signedQuerySchema }) { token }: SignedQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    await this.linksService.authorizeLink({ method: 'GET', attachmentId, variant }, token);
    await this.downloadService
      .sendFile(attachmentId, variant, request, response)
      .catch((error: unknown) => rethrowUnlessDisconnect(error, request));
  }
}
