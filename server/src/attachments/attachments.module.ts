import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module.js';
import { AttachmentLinksService } from './attachment-links.service.js';
import { AttachmentRemovalService } from './attachment-removal.service.js';
import { AttachmentsController } from './attachments.controller.js';
import { AttachmentsRepository } from './attachments.repository.js';
import { AttachmentsService } from './attachments.service.js';
import { FileDownloadService } from './file-download.service.js';
import { FilesController } from './files.controller.js';
import { FileStorage } from './storage/file-storage.js';

const SHARED_PROVIDERS = [
  AttachmentLinksService,
  AttachmentRemovalService,
  AttachmentsRepository,
  AttachmentsService,
  FileStorage,
];

@Module({
  imports: [DevicesModule],
  controllers: [AttachmentsController, FilesController],
  providers: [...SHARED_PROVIDERS, FileDownloadService],
  exports: SHARED_PROVIDERS,
})
export class AttachmentsModule {}
