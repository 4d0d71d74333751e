import { clamp } from 'es-toolkit/math';

import type { MessageFile } from '@/domains/messaging/attachments/attachment.rules';
import type { Attachment, Message } from '@/infrastructure/api/api.generated';
import type { Dimensions } from '@/infrastructure/files/files.types';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MIN_BUBBLE_ASPECT_RATIO = 2 / 3;
const MAX_BUBBLE_ASPECT_RATIO = 2;
const MAX_BUBBLE_SIZE: Dimensions = { width: 288, height: 330 };
/** Android refuses to draw a bitmap of more than 100 MB, and a pixel takes 4 bytes. */
const MAX_DECODED_PIXEL_COUNT = 16_000_000;

/** In pixels; null or absent when unknown. */
export type MediaSize = Partial<Pick<MessageFile, 'width' | 'height'>>;

export type FileMessage = Message & { attachment: Attachment };

export function hasAttachment(message: Message): message is FileMessage {
  return message.attachment !== null;
}

function getAspectRatio({ width, height }: MediaSize): number {
  return width && height ? width / height : DEFAULT_ASPECT_RATIO;
}

function getContainedSize(bounds: Dimensions, aspectRatio: number): Dimensions {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Known before the image loads, so the thread does not move. A panorama or a long screenshot is cropped. */
export function getBubbleMediaSize(file: MessageFile): Dimensions {
  return getContainedSize(
    MAX_BUBBLE_SIZE,
    clamp(getAspectRatio(file), MIN_BUBBLE_ASPECT_RATIO, MAX_BUBBLE_ASPECT_RATIO),
  );
}

export function getViewerMediaSize({ width, height }: MediaSize, bounds: Dimensions): Dimensions {
  return width && height ? getContainedSize(bounds, width / height) : bounds;
}

export function canDecodeAtFullSize({ width, height }: MediaSize): boolean {
  return width && height ? width * height <= MAX_DECODED_PIXEL_COUNT : false;
}
