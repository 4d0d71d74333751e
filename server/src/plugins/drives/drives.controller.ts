import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../../access/access.decorators.js';
import type { Caller } from '../../access/caller.js';
import { driveProviderIdSchema, type DriveProviderId } from '../plugins.schemas.js';
import {
  driveEntryListSchema,
  driveEntryQuerySchema,
  type DriveEntryList,
  type DriveEntryQuery,
} from './drives.schemas.js';
import { DrivesService } from './drives.service.js';

@Controller('plugins/drives')
@AllowRoles('member')
export class DrivesController {
  constructor(private readonly drivesService: DrivesService) {}

  @Get(':provider/entries')
  @ApiOkResponse({ standardSchema: driveEntryListSchema })
  listDriveEntries(
    @CurrentCaller() caller: Caller,
    @Param('provider', { schema: driveProviderIdSchema }) provider: DriveProviderId,
    @Query({ schema: driveEntryQuerySchema }) query: DriveEntryQuery,
  ): Promise<DriveEntryList> {
    return this.drivesService.listEntries(caller.userId, provider, query);
  }
}
