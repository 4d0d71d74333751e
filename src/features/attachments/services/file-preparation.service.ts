import {
  findRefusalReason,
  type OutgoingFile,
  type RefusalReason,
} from '@/domains/messaging/attachments/attachment.rules';
import type { AttachmentKind } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { splitFileName } from '@/infrastructure/files/file-format.utils';
import type { JpegOptions, LocalFile } from '@/infrastructure/files/files.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

const PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 2560, quality: 0.8 };
const POSTER_OPTIONS: JpegOptions = { maxEdgePx: 1920, quality: 0.8 };
/** Without GIF and SVG, which would lose their animation and their vectors as a JPEG. */
const PHOTO_MIME_PATTERN = /^image\/(avif|bmp|heic|heif|jpeg|png|webp)$/;

type PreparationDependencies = Pick<AppDependencies, 'fileStore' | 'mediaProcessor'>;

export interface RefusedFile extends LocalFile {
  reason: RefusalReason;
}

export type PreparedFile = OutgoingFile | RefusedFile;

function findRefusal(file: LocalFile, kind: AttachmentKind): RefusedFile | undefined {
  const reason = findRefusalReason({ ...file, kind });
  return reason && { ...file, reason };
}

async function preparePhoto(
  file: LocalFile,
  { fileStore, mediaProcessor }: PreparationDependencies,
): Promise<OutgoingFile> {
  const image = await mediaProcessor.convertToJpeg(file.uri, PHOTO_OPTIONS);
  const sizeBytes = await fileStore.getSize(image.uri);
  fileStore.releaseFile(file.uri);
  const fileName = `${splitFileName(file.fileName).stem}.jpg`;
  return { ...image, kind: 'image', fileName, mime: 'image/jpeg', sizeBytes };
}

async function prepareVideo(
  file: LocalFile,
  { mediaProcessor }: PreparationDependencies,
): Promise<OutgoingFile> {
  try {
    const { poster, durationMs } = await mediaProcessor.inspectVideo(file.uri, POSTER_OPTIONS);
    return {
      ...file,
      kind: 'video',
      durationMs,
      width: poster.width,
      height: poster.height,
      posterUri: poster.uri,
    };
  } catch (error) {
    // The recipient's device may have the codec that this one lacks.
    logBackgroundError(error);
    return { ...file, kind: 'video' };
  }
}

/** A document is sent byte for byte. */
export function prepareDocument(file: LocalFile): PreparedFile {
  return findRefusal(file, 'document') ?? { ...file, kind: 'document' };
}

/** Prepares a photo or a video. Any other file, and a photo that this device cannot decode, is a document. */
export async function prepareMedia(
  file: LocalFile,
  dependencies: PreparationDependencies,
): Promise<PreparedFile> {
  if (file.mime.startsWith('video/')) return findRefusal(file, 'video') ?? prepareVideo(file, dependencies);
  if (!PHOTO_MIME_PATTERN.test(file.mime)) return prepareDocument(file);
  return preparePhoto(file, dependencies).catch((error: unknown) => {
    logBackgroundError(error);
    return prepareDocument(file);
  });
}

/** Returns whether `file` is a video or an unconverted picture, which is sent with any GPS tags that it has. */
export function keepsMetadata({ kind, mime }: OutgoingFile): boolean {
  return kind === 'video' || (kind === 'document' && mime.startsWith('image/'));
}
