import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import {
  auditEntryListSchema,
  auditLogQuerySchema,
  type AuditEntryList,
  type AuditLogQuery,
} from './audit-log.schemas.js';
import { AuditLogService } from './audit-log.service.js';

@Controller('audit-log')
@AllowRoles('admin', 'auditor')
export class AuditLogController {
  constructor(private readonly auditLogService: AuditLogService) {}

  @Get()
  @ApiOkResponse({ standardSchema: auditEntryListSchema })
  listAuditEntries(@Query({ schema: auditLogQuerySchema }) query: AuditLogQuery): Promise<AuditEntryList> {
    return this.auditLogService.listEntries(query);
  }
}
