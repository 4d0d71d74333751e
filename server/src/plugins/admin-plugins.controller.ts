import { Body, Controller, Get, HttpCode, HttpStatus, Param, Patch, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import { AdminPluginsService } from './admin-plugins.service.js';
import {
  adminPluginListSchema,
  providerIdSchema,
  testConnectionRequestSchema,
  updatePluginRequestSchema,
  type AdminPluginList,
  type ProviderId,
  type TestConnectionRequest,
  type UpdatePluginRequest,
} from './plugins.schemas.js';

@Controller('admin/plugins')
@AllowRoles('admin')
export class AdminPluginsController {
  constructor(private readonly pluginsService: AdminPluginsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: adminPluginListSchema })
  listAdminPlugins(): Promise<AdminPluginList> {
    return this.pluginsService.listPlugins();
  }

  @Patch(':provider')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  updatePlugin(
    @CurrentActor() actor: UserActor,
    @Param('provider', { schema: providerIdSchema }) provider: ProviderId,
    @Body({ schema: updatePluginRequestSchema }) request: UpdatePluginRequest,
  ): Promise<void> {
    return this.pluginsService.updatePlugin(actor, provider, request);
  }

  @Post(':provider/connection-test')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  testPluginConnection(
    @Param('provider', { schema: providerIdSchema }) provider: ProviderId,
    @Body({ schema: testConnectionRequestSchema }) { address }: TestConnectionRequest,
  ): Promise<void> {
    return this.pluginsService.testConnection(provider, address);
  }
}
