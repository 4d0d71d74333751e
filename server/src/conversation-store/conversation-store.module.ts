import { Module } from '@nestjs/common';
import { ArchiveRecordingModule } from '../archive/recording/archive-recording.module.js';
import { ConversationWriter } from './conversation-writer.js';
import { ConversationWriterRepository } from './conversation-writer.repository.js';
import { MembersRepository } from './members.repository.js';
import { MessagesRepository } from './messages.repository.js';
import { WatermarkPublisher } from './watermark.publisher.js';

/** What the messaging features share. It imports none of them, so they need not import each other. */
@Module({
  imports: [ArchiveRecordingModule],
  providers: [
    ConversationWriter,
    ConversationWriterRepository,
    MembersRepository,
    MessagesRepository,
    WatermarkPublisher,
  ],
  exports: [ConversationWriter, MembersRepository, MessagesRepository, WatermarkPublisher],
})
export class ConversationStoreModule {}
