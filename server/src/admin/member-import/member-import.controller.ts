import { applyDecorators, Controller, HttpCode, HttpStatus, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import getRawBody from 'raw-body';
import { AllowRoles } from '../../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../../audit-log/audit-actor.js';
import { ApiError } from '../../errors/api-error.js';
import {
  importPreviewSchema,
  importResultSchema,
  MAX_IMPORT_SIZE_BYTES,
  type ImportPreview,
  type ImportResult,
} from './member-import.schemas.js';
import { MemberImportService } from './member-import.service.js';

const CSV_CONTENT_TYPE = 'text/csv';

function PostCsv(path: string): MethodDecorator {
  return applyDecorators(
    Post(path),
    HttpCode(HttpStatus.OK),
    ApiConsumes(CSV_CONTENT_TYPE),
    ApiBody({ schema: { type: 'string', format: 'binary' } }),
  );
}

/** Runs in the handler rather than as middleware, so that only an admin's upload is ever buffered. */
function readCsvBody(request: Request): Promise<Buffer> {
  if (!request.is(CSV_CONTENT_TYPE)) {
    throw new ApiError('validation_failed', `body must have the Content-Type ${CSV_CONTENT_TYPE}`);
  }
  return getRawBody(request, { length: request.headers['content-length'], limit: MAX_IMPORT_SIZE_BYTES });
}

@Controller('admin/users')
@AllowRoles('admin')
export class MemberImportController {
  constructor(private readonly importService: MemberImportService) {}

  @PostCsv('import-preview')
  @ApiOkResponse({ standardSchema: importPreviewSchema })
  async previewImport(@Req() request: Request): Promise<ImportPreview> {
    return this.importService.previewImport(await readCsvBody(request));
  }

  @PostCsv('import')
  @ApiOkResponse({ standardSchema: importResultSchema })
  async importMembers(@CurrentActor() actor: UserActor, @Req() request: Request): Promise<ImportResult> {
    return this.importService.importMembers(actor, await readCsvBody(request));
  }
}
