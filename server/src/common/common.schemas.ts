import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_ID_COUNT = 100;
/** A search query can be a whole e-mail address. */
export const MAX_QUERY_LENGTH = 254;
const SURROGATE_PAIR_PATTERN = /[\u{10000}-\u{10FFFF}]/gu;

export const uuidSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'must be an IANA time zone, such as Europe/Helsinki');

interface TextOptions {
  minLength?: number;
  maxLength: number;
  /** Removes leading and trailing whitespace before the length is checked. */
  trim?: boolean;
}

/** A zod error map for settings and options, where "expected string, received undefined" would not help. */
export function describeMissingValue({ input }: { input?: unknown }): string | undefined {
  return input === undefined ? 'is required' : undefined;
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Text that PostgreSQL stores unchanged. `minLength` and `maxLength` count code points. */
export function createTextSchema({ minLength = 1, maxLength, trim = false }: TextOptions): z.ZodString {
  return (trim ? z.string().trim() : z.string())
    .superRefine((text, context) => {
      if (text.includes('\0') || !text.isWellFormed()) {
        context.addIssue('must not contain NUL or an unpaired surrogate');
      }
      const length = countCodePoints(text);
      if (length < minLength || length > maxLength) {
        context.addIssue(`length ${length} is outside the range ${minLength} to ${maxLength} code points`);
      }
    })
    .meta({ minLength, maxLength });
}

/** The search text that filters a list. An empty one filters nothing. */
export const searchQuerySchema = createTextSchema({ minLength: 0, maxLength: MAX_QUERY_LENGTH, trim: true });

/** Folds full-width digits, and removes spaces, dashes and the invisible marks that copying adds. */
export function normaliseNumericCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Dash}\p{Format}]/gu, '');
}

/** A query parameter of comma-separated UUIDs. */
export const idListSchema = z
  .string()
  .transform((text) => text.split(',').map((id) => id.trim()))
  .pipe(z.array(uuidSchema).max(MAX_ID_COUNT))
  .describe(`At most ${MAX_ID_COUNT} comma-separated ids`);

export const limitSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

/** The successful acknowledgement of a client event; `extend` it to return data. */
export const acknowledgementSchema = z.object({ ok: z.literal(true) }).meta({ id: 'Acknowledgement' });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
