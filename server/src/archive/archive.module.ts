import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module.js';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { DevicesModule } from '../devices/devices.module.js';
import { MailModule } from '../mail/mail.module.js';
import { OrganisationModule } from '../organisation/organisation.module.js';
import { ArchiveAccessLog } from './archive-access-log.js';
import { ArchiveController } from './archive.controller.js';
import { ArchiveService } from './archive.service.js';
import { ArchivedAttachmentsService } from './archived-attachments.service.js';
import { ArchivingController } from './archiving.controller.js';
import { ArchivingService } from './archiving.service.js';
import { EntriesRepository } from './entries.repository.js';
import { ExportLinksService } from './export/export-links.service.js';
import { ExportController } from './export/export.controller.js';
import { ExportService } from './export/export.service.js';
import { ArchiveSigner } from './integrity/archive-signer.js';
import { CheckpointStore } from './integrity/checkpoint-store.js';
import { IntegrityJobs } from './integrity/integrity-jobs.js';
import { IntegrityController } from './integrity/integrity.controller.js';
import { IntegrityService } from './integrity/integrity.service.js';
import { ArchiveRecordingModule } from './recording/archive-recording.module.js';
import { RestoreRecorder } from './restores/restore-recorder.js';
import { RestoreStore } from './restores/restore-store.js';
import { RestoresRepository } from './restores/restores.repository.js';

@Module({
  imports: [
    ArchiveRecordingModule,
    AttachmentsModule,
    AuditLogModule,
    ConversationStoreModule,
    DevicesModule,
    MailModule,
    OrganisationModule,
  ],
  controllers: [ArchiveController, ArchivingController, ExportController, IntegrityController],
  providers: [
    ArchiveAccessLog,
    ArchivedAttachmentsService,
    ArchiveService,
    ArchiveSigner,
    ArchivingService,
    CheckpointStore,
    EntriesRepository,
    ExportLinksService,
    ExportService,
    IntegrityJobs,
    IntegrityService,
    RestoreRecorder,
    RestoresRepository,
    RestoreStore,
  ],
  exports: [RestoreRecorder],
})
export class ArchiveModule {}
