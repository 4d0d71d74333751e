import { parseArgs } from 'node:util';
import { z } from 'zod';
import { describeMissingValue } from '../common/common.schemas.js';
import { OperatorError } from '../errors/operator-error.js';

function formatParseError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, message }) => `--${path.join('.')}: ${message}`).join('\n');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Parses the command line. Each key of `schema` is an option that takes a value. */
export function parseOptions<Schema extends z.ZodObject>(schema: Schema, usage: string): z.infer<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  try {
    return schema.parse(parseArgs({ options }).values, { error: describeMissingValue });
  } catch (cause) {
    throw new OperatorError(`${formatParseError(cause)}\nUsage: ${usage}`, { cause });
  }
}
