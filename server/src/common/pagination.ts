import { z } from 'zod';
import { ApiError } from '../errors/api-error.js';
import { limitSchema, searchQuerySchema, uuidSchema } from './common.schemas.js';

const MAX_CURSOR_LENGTH = 1024;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: limitSchema,
});

export const searchablePageQuerySchema = pageQuerySchema.extend({ query: searchQuerySchema.optional() });

/** The sort key of a list in time order. PostgreSQL refuses year 0 and large offsets, which ISO 8601 allows. */
export const timeSortKeySchema = z.tuple([
  z.iso.datetime().refine((time) => Date.parse(time) >= 0),
  uuidSchema,
]);

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key in `cursor`, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('validation_failed', 'cursor is not a nextCursor of this list', { field: 'cursor' });
  }
}

/** Builds a page from the result of a query with `LIMIT limit + 1`; the extra row signals a next page. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
