import { appendFile } from 'node:fs/promises';
import type { z } from 'zod';

/** Returns null for an incomplete line, the result of a crash or of a read that starts at a byte offset. */
export function parseJsonLine<Value>(line: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

/** Each line break comes first, so that an interrupted write cannot damage the next value. */
export function appendJsonLines(path: string, values: object[]): Promise<void> {
  const text = values.map((value) => `\n${JSON.stringify(value)}`).join('');
  return appendFile(path, text, { flush: true, mode: 0o600 });
}
