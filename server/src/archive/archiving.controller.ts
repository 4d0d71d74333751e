import { Body, Controller, Param, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import { uuidSchema } from '../common/common.schemas.js';
import { ArchivingService } from './archiving.service.js';
import {
  archivingStateSchema,
  setArchivingRequestSchema,
  type ArchivingState,
  type SetArchivingRequest,
} from './folder.schemas.js';

@Controller('admin/conversations')
@AllowRoles('admin')
export class ArchivingController {
  constructor(private readonly archiving: ArchivingService) {}

  @Put(':id/archiving')
  @ApiOkResponse({ standardSchema: archivingStateSchema })
  setArchiving(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: setArchivingRequestSchema }) request: SetArchivingRequest,
  ): Promise<ArchivingState> {
    return this.archiving.setArchiving(actor, id, request.enabled);
  }
}
