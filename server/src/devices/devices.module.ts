import { Module } from '@nestjs/common';
import { DevicesController } from './devices.controller.js';
import { DevicesRepository } from './devices.repository.js';
import { DevicesService } from './devices.service.js';
import { SessionsService } from './sessions.service.js';
import { SocketSessionsService } from './socket-sessions.service.js';

@Module({
  controllers: [DevicesController],
  providers: [DevicesRepository, DevicesService, SessionsService, SocketSessionsService],
  exports: [DevicesService, SessionsService, SocketSessionsService],
})
export class DevicesModule {}
