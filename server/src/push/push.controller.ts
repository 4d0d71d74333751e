import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { PushRegistrationService } from './push-registration.service.js';
import {
  pushConfigSchema,
  pushRegistrationSchema,
  type PushConfig,
  type PushRegistration,
} from './push.schemas.js';

@Controller('push')
@AllowRoles('member')
export class PushController {
  constructor(private readonly registrationService: PushRegistrationService) {}

  @Get('config')
  @ApiOkResponse({ standardSchema: pushConfigSchema })
  getPushConfig(): PushConfig {
    return this.registrationService.getConfig();
  }

  @Put('registration')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  registerForPush(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pushRegistrationSchema }) registration: PushRegistration,
  ): Promise<void> {
    return this.registrationService.registerDevice(caller.deviceId, registration);
  }
}
