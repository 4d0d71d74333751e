import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import type { IncomingMessage } from 'node:http';
import getRawBody from 'raw-body';
import { z } from 'zod';
import { ApiError } from '../../errors/api-error.js';
import { toProviderError } from '../provider-errors.js';
import { splitUrlPath } from './drive-path.js';
import type { DriveItem } from './drive-provider.js';

const MAX_LISTING_SIZE_BYTES = 16 * 1024 * 1024;

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  // The default decoder ignores numeric character references, such as `&#39;`.
  entityDecoder: new EntityDecoder({ limit: { maxExpandedLength: MAX_LISTING_SIZE_BYTES } }),
  isArray: (tagName) => tagName === 'response' || tagName === 'propstat',
});

/** The parser returns an empty element, such as the `resourcetype` of a file, as an empty string. */
const propertiesSchema = z
  .object({
    resourcetype: z.string().or(z.object({ collection: z.unknown().optional() })),
    getcontentlength: z.string(),
    getlastmodified: z.string(),
  })
  .partial()
  .catch({});
type Properties = z.infer<typeof propertiesSchema>;

const responseSchema = z.object({
  href: z.string(),
  propstat: z.array(z.object({ prop: propertiesSchema })).default([]),
});
const documentSchema = z.object({ multistatus: z.object({ response: z.array(responseSchema) }) });

export interface WebDavResource extends DriveItem {
  /** The number of segments in the path of the resource's URL. */
  segmentCount: number;
}

function toResource({ href, propstat }: z.infer<typeof responseSchema>, baseUrl: URL): WebDavResource {
  // Properties are grouped by status, in any order. One that the resource lacks is an empty element.
  const {
    resourcetype,
    getcontentlength,
    getlastmodified = '',
  } = propstat.reduce<Properties>((properties, { prop }) => ({ ...properties, ...prop }), {});
  // Some servers leave these two characters of a name unescaped.
  const segments = splitUrlPath(new URL(href.replace(/[#?]/g, encodeURIComponent), baseUrl));
  return {
    name: segments.at(-1) ?? '',
    segmentCount: segments.length,
    isDirectory: typeof resourcetype === 'object' && resourcetype.collection !== undefined,
    sizeBytes: Number(getcontentlength) || 0,
    modifiedAt: Date.parse(getlastmodified) ? new Date(getlastmodified) : null,
  };
}

/** Reads the response to a PROPFIND of `baseUrl`. A resource that has only an error status is omitted. */
export async function readMultistatus(response: IncomingMessage, baseUrl: URL): Promise<WebDavResource[]> {
  try {
    const xml = await getRawBody(response, { encoding: true, limit: MAX_LISTING_SIZE_BYTES });
    const { multistatus } = documentSchema.parse(xmlParser.parse(xml));
    return multistatus.response
      .filter(({ propstat }) => propstat.length > 0)
      .map((element) => toResource(element, baseUrl));
  } catch (error) {
    if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
      throw new ApiError(
        'plugin_directory_too_large',
        `listing exceeds limit of ${MAX_LISTING_SIZE_BYTES} bytes`,
      );
    }
    throw toProviderError(error);
  }
}
