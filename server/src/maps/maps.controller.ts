import { Controller, Get, Param, Res, UseGuards } from '@nestjs/common';
import { ApiOkResponse, ApiProduces, ApiQuery } from '@nestjs/swagger';
import type { Response } from 'express';
import { AllowPublic, AllowSignedIn } from '../access/access.decorators.js';
import { tileIndexSchema, tileSetSchema, type TileSet } from './maps.schemas.js';
import { TileStore } from './tile-store.js';
import { TileTokenGuard } from './tile-token.guard.js';
import { TileTokenService } from './tile-token.service.js';

@Controller('maps')
export class MapsController {
  constructor(
    private readonly tileStore: TileStore,
    private readonly tileTokenService: TileTokenService,
  ) {}

  @Get('tile-set')
  @AllowSignedIn()
  @ApiOkResponse({ standardSchema: tileSetSchema })
  async getTileSet(): Promise<TileSet> {
    return { ...(await this.tileStore.readMetadata()), token: this.tileTokenService.createToken() };
  }

  @Get('tiles/:zoom/:x/:y')
  @AllowPublic()
  @UseGuards(TileTokenGuard)
  @ApiQuery({ name: 'token', type: String, description: 'The token from GET /maps/tile-set.' })
  @ApiProduces('image/png')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async sendTile(
    @Param('zoom', { schema: tileIndexSchema }) zoom: number,
    @Param('x', { schema: tileIndexSchema }) x: number,
    @Param('y', { schema: tileIndexSchema }) y: number,
    @Res() response: Response,
  ): Promise<void> {
    const tile = await this.tileStore.readTile(zoom, x, y);
    response
      .type('png')
      .setHeader('Cache-Control', 'private, max-age=3600')
      // Android's Leaflet view and the development web app load tiles from another origin.
      .setHeader('Cross-Origin-Resource-Policy', 'cross-origin')
      .send(tile);
  }
}
