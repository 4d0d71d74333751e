import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { userSchema, type User } from '../users/users.schemas.js';
import {
  callListSchema,
  callSchema,
  dialledNumberSchema,
  startCallRequestSchema,
  type Call,
  type CallList,
  type StartCallRequest,
} from './calls.schemas.js';
import { CallsService } from './calls.service.js';

@Controller('calls')
@AllowRoles('member')
export class CallsController {
  constructor(private readonly calls: CallsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: callSchema })
  startCall(
    @CurrentCaller() caller: Caller,
    @Body({ schema: startCallRequestSchema }) request: StartCallRequest,
  ): Promise<Call> {
    return this.calls.startCall(caller, request);
  }

  @Get('running')
  @ApiOkResponse({ standardSchema: callListSchema })
  listRunningCalls(@CurrentCaller() caller: Caller): Promise<CallList> {
    return this.calls.listRunningCalls(caller.userId);
  }

  @Get('extensions/:extension')
  @ApiOkResponse({ standardSchema: userSchema })
  getMemberByExtension(
    @Param('extension', { schema: dialledNumberSchema }) extension: string,
  ): Promise<User> {
    return this.calls.getMemberByExtension(extension);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: callSchema })
  getCall(@CurrentCaller() caller: Caller, @Param('id', { schema: uuidSchema }) id: string): Promise<Call> {
    return this.calls.getCall(caller.userId, id);
  }

  @Post(':id/answer')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  answerCall(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<Call> {
    return this.calls.answerCall(caller, id);
  }

  @Post(':id/decline')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  declineCall(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<Call> {
    return this.calls.declineCall(caller, id);
  }

  @Post(':id/leave')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  leaveCall(@CurrentCaller() caller: Caller, @Param('id', { schema: uuidSchema }) id: string): Promise<Call> {
    return this.calls.leaveCall(caller, id);
  }
}
