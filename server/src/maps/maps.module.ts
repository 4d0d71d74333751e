import { Module } from '@nestjs/common';
import { MapsController } from './maps.controller.js';
import { TileStore } from './tile-store.js';
import { TileTokenService } from './tile-token.service.js';

@Module({
  controllers: [MapsController],
  providers: [TileStore, TileTokenService],
})
export class MapsModule {}
