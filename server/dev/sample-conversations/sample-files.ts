import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Attachment, CreateAttachmentRequest } from '../../src/attachments/attachments.schemas.js';
import type { AttachmentsService } from '../../src/attachments/attachments.service.js';

/** By their name in dev/sample-files. The pictures are drawings, and the voice is synthetic. */
const SAMPLE_FILES = {
  'spa-redline.pdf': { kind: 'document', fileName: 'SPA redline v7.pdf', mime: 'application/pdf' },
  'q4-exposure.xlsx': {
    kind: 'document',
    fileName: 'Q4 exposure.xlsx',
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  'harbour.jpg': { kind: 'image', fileName: 'Harbour.jpg', mime: 'image/jpeg' },
  'whiteboard.jpg': { kind: 'image', fileName: 'Whiteboard.jpg', mime: 'image/jpeg' },
  'voice-note.m4a': {
    kind: 'voice',
    fileName: 'Voice message.m4a',
    mime: 'audio/mp4',
    durationMs: 22_515,
    waveform: [
      31, 27, 44, 59, 18, 46, 55, 38, 26, 22, 49, 61, 28, 37, 50, 48, 35, 17, 58, 76, 12, 49, 100, 34, 74, 40,
      76, 30, 44, 76, 64, 29, 44, 100, 36, 76, 56, 30, 55, 44, 38, 86, 71, 6, 61, 62, 61, 29, 27, 69, 64, 37,
      64, 59, 30, 71, 64, 74, 76, 71, 55, 7, 71, 11,
    ],
  },
} satisfies Record<string, Omit<CreateAttachmentRequest, 'conversationId' | 'sizeBytes'>>;

export type SampleFileName = keyof typeof SAMPLE_FILES;

export function getSampleFilePath(name: SampleFileName): string {
  return resolve(import.meta.dirname, '../sample-files', name);
}

export async function importSampleFile(
  attachmentsService: AttachmentsService,
  uploaderId: string,
  conversationId: string,
  name: SampleFileName,
): Promise<Attachment> {
  const path = getSampleFilePath(name);
  const request = { ...SAMPLE_FILES[name], conversationId, sizeBytes: (await stat(path)).size };
  return attachmentsService.importFile(uploaderId, request, 'device', createReadStream(path));
}
