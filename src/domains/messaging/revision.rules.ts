import type { Message, Quote } from '@/infrastructure/api/api.generated';

import { createQuote } from './message.rules';

function mergeQuote(message: Message, quote: Quote | null): Message {
  if (!message.quote || !quote) return message;
  return quote.revision > message.quote.revision ? { ...message, quote } : message;
}

/**
 * Updates `message` from `changed`, which is another copy of it or the message that it quotes. The highest
 * revision wins, for the quote separately. Returns `message` itself when `changed` adds nothing.
 */
export function mergeRevision(message: Message, changed: Message | undefined): Message {
  if (!changed) return message;
  if (changed.id === message.quote?.id) return mergeQuote(message, createQuote(changed));
  if (changed.id !== message.id) return message;
  return changed.revision > message.revision
    ? mergeQuote(changed, message.quote)
    : mergeQuote(message, changed.quote);
}
