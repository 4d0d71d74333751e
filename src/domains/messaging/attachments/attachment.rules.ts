import type { TFunction } from 'i18next';

import type {
  Attachment,
  AttachmentKind,
  RemoteFile,
  RemoteSource,
} from '@/infrastructure/api/api.generated';
import type { LocalFile } from '@/infrastructure/files/files.types';

export const MEGABYTE_BYTES = 1024 * 1024;

/** A resized photo and a ten-minute voice note stay far below the server's limits for their kinds. */
export const MAX_SIZE_MEGABYTES = { video: 200, document: 100 } as const;

export type RefusalReason = keyof typeof MAX_SIZE_MEGABYTES | 'empty';

type MediaDetails = Pick<Attachment, 'durationMs' | 'width' | 'height' | 'waveform'>;

/** A file that is ready to be sent. */
export interface OutgoingFile extends LocalFile, Partial<MediaDetails> {
  kind: AttachmentKind;
  /** A video's first frame. */
  posterUri?: string;
}

/** The app uploads an `OutgoingFile`; the server fetches a `RemoteFile` from a drive or mailbox. */
export type AttachableFile = OutgoingFile | RemoteFile;

/** The file of a message or an outbox entry. It has no `id` until it is uploaded. */
export interface MessageFile
  extends
    MediaDetails,
    Pick<Attachment, 'kind' | 'fileName' | 'mime' | 'sizeBytes'>,
    Partial<Pick<Attachment, 'id' | 'thumbhash'>> {
  localUri?: string;
  localThumbnailUri?: string;
  remoteSource?: RemoteSource;
}

export function isVisualMedia({ kind }: { kind: string }): boolean {
  return kind === 'image' || kind === 'video';
}

/** Returns undefined for a file that can be attached. */
export function findRefusalReason({
  kind,
  sizeBytes,
}: Pick<Attachment, 'kind' | 'sizeBytes'>): RefusalReason | undefined {
  if (sizeBytes === 0) return 'empty';
  const limitedKind = kind === 'video' ? kind : 'document';
  return sizeBytes > MAX_SIZE_MEGABYTES[limitedKind] * MEGABYTE_BYTES ? limitedKind : undefined;
}

export function getRefusalMessage(t: TFunction, reason: RefusalReason): string {
  if (reason === 'empty') return t('attachments.refusal.empty');
  return t(`attachments.refusal.${reason}`, { limit: MAX_SIZE_MEGABYTES[reason] });
}
