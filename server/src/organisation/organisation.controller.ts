import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowPublic } from '../access/access.decorators.js';
import { organisationSchema, type Organisation } from './organisation.schemas.js';
import { OrganisationService } from './organisation.service.js';

@Controller('org')
export class OrganisationController {
  constructor(private readonly organisationService: OrganisationService) {}

  @Get()
  @AllowPublic()
  @ApiOkResponse({ standardSchema: organisationSchema })
  getOrganisation(): Promise<Organisation> {
    return this.organisationService.getOrganisation();
  }
}
