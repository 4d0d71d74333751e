import { DatabaseError } from 'pg';

/** The SQLSTATEs whose message names only objects and conditions. Others quote the rejected value. */
const VALUE_FREE_STATE_PATTERN = /^(08|23|25|28|3D|40|42501|427|42P|5[3578])/;
const QUOTED_TEXT_PATTERN = /["'`].*["'`]/s;
const URL_PATTERN = /\b((?:http|ws)s?:\/\/)(?:[^\s/@]*@)?([^\s/?#]*)\S*/gi;
const STACK_FRAME_PATTERN = /^ {4}at /;
const MAX_CAUSE_DEPTH = 3;

/** A URL's path, query and fragment can each hold a token. */
export function reduceUrlsToOrigins(text: string): string {
  return text.replace(URL_PATTERN, '$1$2');
}

function getLoggableMessage(error: Error): string {
  if (error instanceof DatabaseError) {
    const { code = '', message, routine = '' } = error;
    return `SQLSTATE ${code} ${VALUE_FREE_STATE_PATTERN.test(code) ? message : `in ${routine}`}`;
  }
  // nodemailer appends the SMTP server's reply, which can quote the mail.
  if ('response' in error && 'command' in error) {
    return `SMTP command ${String(error.command)} failed with status ${parseInt(String(error.response))}`;
  }
  // A system error quotes only a path. Parsers and Node's argument checks quote their input.
  return 'syscall' in error ? error.message : error.message.replace(QUOTED_TEXT_PATTERN, '[redacted]');
}

/** Describes `error` and its causes without the values that they quote. Log this, never `String(error)`. */
export function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) {
    return `thrown value of type ${typeof error}`;
  }
  const description = reduceUrlsToOrigins(`${error.name}: ${getLoggableMessage(error)}`);
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause === undefined || depth === MAX_CAUSE_DEPTH
    ? description
    : `${description} (caused by ${describeError(cause, depth + 1)})`;
}

/** Returns `stack` without the message that it starts with. */
export function getStackFrames({ message, stack = '' }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .join('\n');
}
