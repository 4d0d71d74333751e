import type { StoredEntry } from '../entry.schemas.js';
import { computeEntryHash, type ChainHead } from './entry-hash.js';
import type { IntegrityFailure } from './integrity.schemas.js';

export interface ChainResult {
  /** The last entry that was read without a failure. */
  head: ChainHead;
  failure: IntegrityFailure | null;
  /** The head after each batch, once all have been read. */
  batchHeads?: ChainHead[];
}

interface ChainSource {
  /** The trusted head from which `batches` continue. */
  start: ChainHead;
  batches: AsyncIterable<StoredEntry[]> | StoredEntry[][];
  /** Heads after `start` that the chain must pass through, ascending. */
  checkpoints?: AsyncIterator<ChainHead, undefined>;
  /** The chain is known to have had this many entries. */
  minEntryCount: number;
}

/** Returns why `entry` is not the entry that follows `head`, or null when it is. */
export function findLinkFailure(head: ChainHead, entry: StoredEntry): IntegrityFailure | null {
  const entryNumber = head.entryNumber + 1;
  if (entry.entryNumber !== entryNumber) {
    return { entryNumber, reason: 'entry_missing' };
  }
  const isIntact = entry.previousHash === head.hash && entry.hash === computeEntryHash(entry);
  return isIntact ? null : { entryNumber, reason: 'entry_changed' };
}

/** Stops at the first failure. */
export async function verifyChain({
  start,
  batches,
  checkpoints,
  minEntryCount,
}: ChainSource): Promise<ChainResult> {
  const batchHeads: ChainHead[] = [];
  let head = start;
  let lastMatchedNumber = start.entryNumber;
  let checkpoint = (await checkpoints?.next())?.value;
  for await (const batch of batches) {
    for (const entry of batch) {
      const failure = findLinkFailure(head, entry);
      if (failure) {
        return { head, failure };
      }
      if (entry.entryNumber === checkpoint?.entryNumber) {
        if (entry.hash !== checkpoint.hash) {
          // The hashes were recomputed, so the change can be anywhere after the last matching checkpoint.
          return { head, failure: { entryNumber: lastMatchedNumber + 1, reason: 'checkpoint_mismatch' } };
        }
        lastMatchedNumber = entry.entryNumber;
      }
      // A node that lost the checkpoint lock can append a stale head, which must not hide the later ones.
      while (checkpoint && checkpoint.entryNumber <= entry.entryNumber) {
        checkpoint = (await checkpoints?.next())?.value;
      }
      head = entry;
    }
    batchHeads.push(head);
  }
  const isTruncated = head.entryNumber < minEntryCount;
  return {
    head,
    batchHeads,
    failure: isTruncated ? { entryNumber: head.entryNumber + 1, reason: 'entry_missing' } : null,
  };
}
