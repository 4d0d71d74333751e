import { Module } from '@nestjs/common';
import { JanusModule } from '../janus/janus.module.js';
import { ConferenceRoomsService } from './conference-rooms.service.js';
import { ConferenceSessionsService } from './conference-sessions.service.js';
import { ConferencesGateway } from './conferences.gateway.js';
import { ConferencesRepository } from './conferences.repository.js';

@Module({
  imports: [JanusModule],
  providers: [ConferenceRoomsService, ConferenceSessionsService, ConferencesGateway, ConferencesRepository],
  exports: [ConferenceRoomsService, ConferenceSessionsService],
})
export class ConferencesModule {}
