import { Controller, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { CallHostService } from './call-host.service.js';
import { callSchema, type Call } from './calls.schemas.js';

@Controller('calls/:id')
@AllowRoles('member')
export class CallHostController {
  constructor(private readonly host: CallHostService) {}

  @Post('participants/:participantId/mute')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  muteParticipant(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('participantId', { schema: uuidSchema }) participantId: string,
  ): Promise<Call> {
    return this.host.muteParticipant(caller, id, participantId);
  }

  @Post('participants/:participantId/unmute')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  unmutePhone(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('participantId', { schema: uuidSchema }) participantId: string,
  ): Promise<Call> {
    return this.host.unmutePhone(caller, id, participantId);
  }

  @Post('participants/:participantId/admit')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  admitPhone(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('participantId', { schema: uuidSchema }) participantId: string,
  ): Promise<Call> {
    return this.host.admitWaitingPhone(caller, id, participantId);
  }

  @Post('participants/:participantId/remove')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  removeParticipant(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('participantId', { schema: uuidSchema }) participantId: string,
  ): Promise<Call> {
    return this.host.removeParticipant(caller, id, participantId);
  }

  @Post('end')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: callSchema })
  endCall(@CurrentCaller() caller: Caller, @Param('id', { schema: uuidSchema }) id: string): Promise<Call> {
    return this.host.endCall(caller, id);
  }
}
