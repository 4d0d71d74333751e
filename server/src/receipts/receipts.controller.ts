import { Controller, Get, Param } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { receiptListSchema, type ReceiptList } from './receipts.schemas.js';
import { ReceiptsService } from './receipts.service.js';

@Controller('messages/:id/receipts')
@AllowRoles('member')
export class ReceiptsController {
  constructor(private readonly receiptsService: ReceiptsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: receiptListSchema })
  listReceipts(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<ReceiptList> {
    return this.receiptsService.listReceipts(caller.userId, id);
  }
}
