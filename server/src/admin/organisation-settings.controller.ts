import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import {
  organisationSettingsSchema,
  updateOrganisationRequestSchema,
  type OrganisationSettings,
  type UpdateOrganisationRequest,
} from '../organisation/organisation.schemas.js';
import { OrganisationSettingsService } from './organisation-settings.service.js';

@Controller('admin/organisation')
@AllowRoles('admin')
export class OrganisationSettingsController {
  constructor(private readonly settingsService: OrganisationSettingsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: organisationSettingsSchema })
  getOrganisationSettings(): Promise<OrganisationSettings> {
    return this.settingsService.getSettings();
  }

  @Patch()
  @ApiOkResponse({ standardSchema: organisationSettingsSchema })
  updateOrganisation(
    @CurrentActor() actor: UserActor,
    @Body({ schema: updateOrganisationRequestSchema }) request: UpdateOrganisationRequest,
  ): Promise<OrganisationSettings> {
    return this.settingsService.updateSettings(actor, request);
  }
}
