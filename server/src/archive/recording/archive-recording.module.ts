import { Module } from '@nestjs/common';
import { FoldersRepository } from '../folders.repository.js';
import { PeopleRepository } from '../people.repository.js';
import { ArchiveRecorder } from './archive-recorder.js';
import { ArchiveRecorderRepository } from './archive-recorder.repository.js';

/** The part of the archive that `ConversationWriter` calls. It imports no other module. */
@Module({
  providers: [ArchiveRecorder, ArchiveRecorderRepository, FoldersRepository, PeopleRepository],
  exports: [ArchiveRecorder, FoldersRepository, PeopleRepository],
})
export class ArchiveRecordingModule {}
