import { Body, Controller, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import {
  organisationSchema,
  updateOrganisationRequestSchema,
  type Organisation,
  type UpdateOrganisationRequest,
} from '../organisation/organisation.schemas.js';
import { OrganisationSettingsService } from './organisation-settings.service.js';

@Controller('admin/organisation')
@AllowRoles('admin')
export class OrganisationSettingsController {
  constructor(private readonly settingsService: OrganisationSettingsService) {}

  @Patch()
  @ApiOkResponse({ standardSchema: organisationSchema })
  updateOrganisation(
    @CurrentActor() actor: UserActor,
    @Body({ schema: updateOrganisationRequestSchema }) request: UpdateOrganisationRequest,
  ): Promise<Organisation> {
    return this.settingsService.updateSettings(actor, request);
  }
}
