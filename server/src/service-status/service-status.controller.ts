import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { serviceStatusListSchema, type ServiceStatusList } from './service-status.schemas.js';
import { ServiceStatusService } from './service-status.service.js';

@Controller('admin/services')
@AllowRoles('admin')
export class ServiceStatusController {
  constructor(private readonly serviceStatus: ServiceStatusService) {}

  @Get()
  @ApiOkResponse({ standardSchema: serviceStatusListSchema })
  checkServices(): Promise<ServiceStatusList> {
    return this.serviceStatus.checkServices();
  }
}
