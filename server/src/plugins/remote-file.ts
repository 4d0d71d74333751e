import { lookup } from 'mime-types';
import type { RemoteFile } from './remote-file.schemas.js';

const PLAYABLE_VIDEO_MIMES = ['video/mp4', 'video/quicktime', 'video/webm'];

export interface FileContent {
  sizeBytes: number;
  content: AsyncIterable<Buffer>;
}

/** An image gets the kind `document`, because a photo attachment is resized and stripped of its metadata. */
export function describeFile(fileName: string, sizeBytes: number): Omit<RemoteFile, 'remoteSource'> {
  const mime = lookup(fileName) || 'application/octet-stream';
  return { kind: PLAYABLE_VIDEO_MIMES.includes(mime) ? 'video' : 'document', fileName, mime, sizeBytes };
}
