import { applyDecorators, Controller, Get, Ip, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { AllowPublic, AllowRoles, CurrentCaller } from '../../access/access.decorators.js';
import type { Caller } from '../../access/caller.js';
import {
  attachmentLinkSchema,
  signedQuerySchema,
  type AttachmentLink,
  type SignedQuery,
} from '../../attachments/attachments.schemas.js';
import { CurrentActor, type UserActor } from '../../audit-log/audit-actor.js';
import { uuidSchema } from '../../common/common.schemas.js';
import { rethrowUnlessDisconnect } from '../../http/rethrow-unless-disconnect.js';
import { ARCHIVE_ROLES } from '../archive-roles.js';
import { ExportLinksService } from './export-links.service.js';
import {
  exportQuerySchema,
  exportRequestSchema,
  exportSelectionSchema,
  exportSummarySchema,
  type ExportQuery,
  type ExportRequest,
  type ExportSelection,
  type ExportSummary,
} from './export.schemas.js';
import { ExportService } from './export.service.js';

function ApiExportResponse(): MethodDecorator {
  return applyDecorators(
    ApiProduces('application/zip', 'text/csv', 'message/rfc822'),
    ApiOkResponse({ description: 'The streamed file', schema: { type: 'string', format: 'binary' } }),
  );
}

@Controller('archive')
export class ExportController {
  constructor(
    private readonly exports: ExportService,
    private readonly links: ExportLinksService,
  ) {}

  @Get('folders/:id/export')
  @AllowRoles(...ARCHIVE_ROLES)
  @ApiExportResponse()
  exportFolder(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    return this.sendExport(response, actor, { ...query, scope: 'folder', id });
  }

  @Get('participants/:id/export')
  @AllowRoles(...ARCHIVE_ROLES)
  @ApiExportResponse()
  exportParticipant(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    return this.sendExport(response, actor, { ...query, scope: 'participant', id });
  }

  @Get('export-summary')
  @AllowRoles(...ARCHIVE_ROLES)
  @ApiOkResponse({ standardSchema: exportSummarySchema })
  summarizeExport(
    @CurrentActor() actor: UserActor,
    @Query({ schema: exportSelectionSchema }) selection: ExportSelection,
  ): Promise<ExportSummary> {
    return this.exports.summarizeExport(actor, selection);
  }

  @Get('export-link')
  @AllowRoles(...ARCHIVE_ROLES)
  @ApiOkResponse({ standardSchema: attachmentLinkSchema })
  getExportLink(
    @CurrentCaller() caller: Caller,
    @Query({ schema: exportRequestSchema }) request: ExportRequest,
  ): AttachmentLink {
    return this.links.createLink(caller.deviceId, request);
  }

  @Get('download')
  @AllowPublic()
  @ApiExportResponse()
  async downloadExport(
    @Ip() ipAddress: string,
    @Query({ schema: signedQuerySchema }) { token }: SignedQuery,
    @Res() response: Response,
  ): Promise<void> {
    const { userId, request } = await this.links.authorizeLink(token);
    await this.sendExport(response, { userId, ipAddress }, request);
  }

  private sendExport(response: Response, actor: UserActor, request: ExportRequest): Promise<void> {
    return this.exports
      .writeExport(actor, request, ({ fileName, mime }) => response.attachment(fileName).type(mime))
      .catch((error: unknown) => rethrowUnlessDisconnect(error, response.req));
  }
}
