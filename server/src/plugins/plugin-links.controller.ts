import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { PluginLinksService } from './plugin-links.service.js';
import {
  credentialsSchema,
  pluginLinkSchema,
  pluginListSchema,
  providerIdSchema,
  type Credentials,
  type PluginLink,
  type PluginList,
  type ProviderId,
} from './plugins.schemas.js';

@Controller('plugins')
@AllowRoles('member')
export class PluginLinksController {
  constructor(private readonly linksService: PluginLinksService) {}

  @Get()
  @ApiOkResponse({ standardSchema: pluginListSchema })
  listPlugins(@CurrentCaller() caller: Caller): Promise<PluginList> {
    return this.linksService.listPlugins(caller.userId);
  }

  @Put('links/:provider')
  @ApiOkResponse({ standardSchema: pluginLinkSchema })
  connectAccount(
    @CurrentCaller() caller: Caller,
    @Param('provider', { schema: providerIdSchema }) provider: ProviderId,
    @Body({ schema: credentialsSchema }) credentials: Credentials,
  ): Promise<PluginLink> {
    return this.linksService.connectAccount(caller.userId, provider, credentials);
  }

  @Delete('links/:provider')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  disconnectAccount(
    @CurrentCaller() caller: Caller,
    @Param('provider', { schema: providerIdSchema }) provider: ProviderId,
  ): Promise<void> {
    return this.linksService.disconnectAccount(caller.userId, provider);
  }
}
