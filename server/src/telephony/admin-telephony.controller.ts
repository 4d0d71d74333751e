import { Body, Controller, Get, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import { AdminTelephonyService } from './admin-telephony.service.js';
import {
  telephonySettingsSchema,
  updateTelephonyRequestSchema,
  type TelephonySettings,
  type UpdateTelephonyRequest,
} from './telephony.schemas.js';

@Controller('admin/telephony')
@AllowRoles('admin')
export class AdminTelephonyController {
  constructor(private readonly telephony: AdminTelephonyService) {}

  @Get()
  @ApiOkResponse({ standardSchema: telephonySettingsSchema })
  getTelephonySettings(): Promise<TelephonySettings> {
    return this.telephony.getSettings();
  }

  @Put()
  @ApiOkResponse({ standardSchema: telephonySettingsSchema })
  updateTelephonySettings(
    @CurrentActor() actor: UserActor,
    @Body({ schema: updateTelephonyRequestSchema }) request: UpdateTelephonyRequest,
  ): Promise<TelephonySettings> {
    return this.telephony.setNumberPatterns(actor, request.numberPatterns);
  }
}
