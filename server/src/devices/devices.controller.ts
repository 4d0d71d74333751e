import { Controller, Delete, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowSignedIn, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { deviceListSchema, type DeviceList } from './devices.schemas.js';
import { DevicesService } from './devices.service.js';

@Controller('auth')
@AllowSignedIn()
export class DevicesController {
  constructor(private readonly devicesService: DevicesService) {}

  @Get('devices')
  @ApiOkResponse({ standardSchema: deviceListSchema })
  listDevices(@CurrentCaller() caller: Caller): Promise<DeviceList> {
    return this.devicesService.listDevices(caller);
  }

  @Delete('devices/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  revokeDevice(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) deviceId: string,
  ): Promise<void> {
    return this.devicesService.revokeDevice(caller.userId, deviceId);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.devicesService.revokeDevice(caller.userId, caller.deviceId);
  }
}
