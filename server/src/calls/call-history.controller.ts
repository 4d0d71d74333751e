import { Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { pageQuerySchema } from '../common/pagination.js';
import { CallHistoryService } from './call-history.service.js';
import { historyListSchema, missedCallsSchema, type HistoryList, type MissedCalls } from './calls.schemas.js';

@Controller('calls')
@AllowRoles('member')
export class CallHistoryController {
  constructor(private readonly history: CallHistoryService) {}

  @Get()
  @ApiOkResponse({ standardSchema: historyListSchema })
  listCallHistory(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: z.infer<typeof pageQuerySchema>,
  ): Promise<HistoryList> {
    return this.history.listHistory(caller.userId, query.cursor, query.limit);
  }

  @Get('missed')
  @ApiOkResponse({ standardSchema: missedCallsSchema })
  getMissedCalls(@CurrentCaller() caller: Caller): Promise<MissedCalls> {
    return this.history.getMissedCalls(caller.userId);
  }

  @Post('missed/seen')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  markMissedCallsSeen(@CurrentCaller() caller: Caller): Promise<void> {
    return this.history.markMissedCallsSeen(caller.userId);
  }
}
