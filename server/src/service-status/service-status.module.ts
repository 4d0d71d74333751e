import { Module } from '@nestjs/common';
import { ConferencesModule } from '../conferences/conferences.module.js';
import { ServiceStatusController } from './service-status.controller.js';
import { ServiceStatusService } from './service-status.service.js';

@Module({
  imports: [ConferencesModule],
  controllers: [ServiceStatusController],
  providers: [ServiceStatusService],
})
export class ServiceStatusModule {}
