import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import {
  fileMessagePageSchema,
  fileMessageQuerySchema,
  messageDaysQuerySchema,
  messageDaysSchema,
  messagePageQuerySchema,
  messagePageSchema,
  type FileMessagePage,
  type FileMessageQuery,
  type MessageDays,
  type MessageDaysQuery,
  type MessagePage,
  type MessagePageQuery,
} from './message-history.schemas.js';
import { MessageHistoryService } from './message-history.service.js';

@Controller('conversations/:id')
@AllowRoles('member')
export class MessageHistoryController {
  constructor(private readonly historyService: MessageHistoryService) {}

  @Get('messages')
  @ApiOkResponse({ standardSchema: messagePageSchema })
  listMessages(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: messagePageQuerySchema }) query: MessagePageQuery,
  ): Promise<MessagePage> {
    return this.historyService.getPage(caller.userId, id, query);
  }

  @Get('files')
  @ApiOkResponse({ standardSchema: fileMessagePageSchema })
  listFileMessages(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: fileMessageQuerySchema }) query: FileMessageQuery,
  ): Promise<FileMessagePage> {
    return this.historyService.getFileMessages(caller.userId, id, query);
  }

  @Get('message-days')
  @ApiOkResponse({ standardSchema: messageDaysSchema })
  getMessageDays(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: messageDaysQuerySchema }) query: MessageDaysQuery,
  ): Promise<MessageDays> {
    return this.historyService.getMessageDays(caller.userId, id, query);
  }
}
