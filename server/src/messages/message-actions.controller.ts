import { Body, Controller, Delete, Param, Patch, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { MessageActionsService } from './message-actions.service.js';
import {
  editMessageRequestSchema,
  emojiSchema,
  messageSchema,
  type EditMessageRequest,
  type Message,
} from './messages.schemas.js';

@Controller('messages/:id')
@AllowRoles('member')
export class MessageActionsController {
  constructor(private readonly actionsService: MessageActionsService) {}

  @Patch()
  @ApiOkResponse({ standardSchema: messageSchema })
  editMessage(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: editMessageRequestSchema }) request: EditMessageRequest,
  ): Promise<Message> {
    return this.actionsService.editMessage(caller.userId, id, request);
  }

  @Delete()
  @ApiOkResponse({ standardSchema: messageSchema })
  deleteMessage(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<Message> {
    return this.actionsService.deleteMessage(caller.userId, id);
  }

  @Put('reactions/:emoji')
  @ApiOkResponse({ standardSchema: messageSchema })
  addReaction(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('emoji', { schema: emojiSchema }) emoji: string,
  ): Promise<Message> {
    return this.actionsService.addReaction(caller.userId, id, emoji);
  }

  @Delete('reactions/:emoji')
  @ApiOkResponse({ standardSchema: messageSchema })
  removeReaction(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('emoji', { schema: emojiSchema }) emoji: string,
  ): Promise<Message> {
    return this.actionsService.removeReaction(caller.userId, id, emoji);
  }
}
