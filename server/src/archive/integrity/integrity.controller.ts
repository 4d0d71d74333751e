import { Controller, Get, Header, Param } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { AllowPublic, AllowRoles } from '../../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../../audit-log/audit-actor.js';
import { uuidSchema } from '../../common/common.schemas.js';
import { ARCHIVE_ROLES } from '../archive-roles.js';
import { ArchiveService } from '../archive.service.js';
import { ArchiveSigner } from './archive-signer.js';
import { integrityResultSchema, type IntegrityResult } from './integrity.schemas.js';

const PEM_MIME = 'application/x-pem-file';

@Controller('archive')
export class IntegrityController {
  constructor(
    private readonly archive: ArchiveService,
    private readonly signer: ArchiveSigner,
  ) {}

  @Get('folders/:id/integrity')
  @AllowRoles(...ARCHIVE_ROLES)
  @ApiOkResponse({ standardSchema: integrityResultSchema })
  checkArchiveIntegrity(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<IntegrityResult> {
    return this.archive.checkIntegrity(actor, id);
  }

  /** Public, so that the recipient of an export need not take the key from its sender. */
  @Get('public-key')
  @AllowPublic()
  @Header('Content-Disposition', 'attachment; filename="sotto-archive-key.pem"')
  @Header('Content-Type', PEM_MIME)
  @ApiProduces(PEM_MIME)
  @ApiOkResponse({ description: 'The Ed25519 key that verifies checkpoints and exports', type: String })
  getArchivePublicKey(): string {
    return this.signer.getPublicKey().export({ type: 'spki', format: 'pem' }).toString();
  }
}
