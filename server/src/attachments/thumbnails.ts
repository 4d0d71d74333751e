import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export const THUMBNAIL_MIME = 'image/jpeg';

const THUMBNAIL_EDGE_PX = 800;
const THUMBHASH_EDGE_PX = 32;
const MAX_INPUT_PIXEL_COUNT = 50_000_000;

// An upload chooses its decoder by its bytes, so only these four can run. The cache would keep plaintext.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`) });
sharp.cache(false);

export interface Thumbnail {
  /** Upright and without metadata. */
  content: Buffer;
  thumbhash: string;
  /** Of the upright source image. */
  width: number;
  height: number;
}

/** Rejects when `source` is not a JPEG, PNG, WebP or GIF image. */
export async function createThumbnail(source: Buffer): Promise<Thumbnail> {
  const image = sharp(source, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT });
  const { autoOrient: dimensions } = await image.metadata();
  const content = await image
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  const { data, info } = await sharp(content)
    .resize(THUMBHASH_EDGE_PX, THUMBHASH_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
  return { content, thumbhash, ...dimensions };
}
