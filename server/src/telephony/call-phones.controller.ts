import { Body, Controller, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { CallsService } from '../calls/calls.service.js';
import { PhoneCallsService } from '../calls/phone-calls.service.js';
import { uuidSchema } from '../common/common.schemas.js';
import {
  dtmfRequestSchema,
  inviteNumberRequestSchema,
  type DtmfRequest,
  type InviteNumberRequest,
} from './telephony.schemas.js';
import { TelephonyService } from './telephony.service.js';

@Controller('calls/:id')
@AllowRoles('member')
export class CallPhonesController {
  constructor(
    private readonly calls: CallsService,
    private readonly phoneCalls: PhoneCallsService,
    private readonly telephony: TelephonyService,
  ) {}

  @Post('phones')
  @HttpCode(HttpStatus.NO_CONTENT)
  inviteNumber(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: inviteNumberRequestSchema }) request: InviteNumberRequest,
  ): Promise<void> {
    return this.calls.inviteNumber(caller, id, request.number);
  }

  @Post('participants/:participantId/hang-up')
  @HttpCode(HttpStatus.NO_CONTENT)
  hangUpPhone(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('participantId', { schema: uuidSchema }) participantId: string,
  ): Promise<void> {
    return this.phoneCalls.hangUpPhone(caller, id, participantId);
  }

  @Post('participants/:participantId/dtmf')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendDtmf(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('participantId', { schema: uuidSchema }) participantId: string,
    @Body({ schema: dtmfRequestSchema }) request: DtmfRequest,
  ): Promise<void> {
    return this.telephony.sendDtmf(caller, id, participantId, request.digit);
  }
}
