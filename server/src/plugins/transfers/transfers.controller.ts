import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../../access/access.decorators.js';
import type { Caller } from '../../access/caller.js';
import { uuidSchema } from '../../common/common.schemas.js';
import {
  transferRequestSchema,
  transferStatusSchema,
  type TransferRequest,
  type TransferStatus,
} from './transfers.schemas.js';
import { TransfersService } from './transfers.service.js';

@Controller('plugins/transfers')
@AllowRoles('member')
export class TransfersController {
  constructor(private readonly transfersService: TransfersService) {}

  @Put(':id')
  @ApiOkResponse({ standardSchema: transferStatusSchema })
  startTransfer(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: transferRequestSchema }) request: TransferRequest,
  ): Promise<TransferStatus> {
    return this.transfersService.startTransfer(caller.userId, id, request);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: transferStatusSchema })
  getTransferStatus(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<TransferStatus> {
    return this.transfersService.getStatus(caller.userId, id);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: transferStatusSchema })
  cancelTransfer(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<TransferStatus> {
    return this.transfersService.cancelTransfer(caller.userId, id);
  }
}
