import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { syncStateSchema, type SyncState } from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
@AllowRoles('member')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Get()
  @ApiOkResponse({ standardSchema: syncStateSchema })
  getSyncState(@CurrentCaller() caller: Caller): Promise<SyncState> {
    return this.syncService.getSyncState(caller.userId);
  }
}
