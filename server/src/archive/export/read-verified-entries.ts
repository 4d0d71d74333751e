import type { EntriesRepository, EntrySelection } from '../entries.repository.js';
import type { StoredEntry } from '../entry.schemas.js';
import { createEmptyHead, type ChainHead } from '../integrity/entry-hash.js';
import { verifyChain } from '../integrity/verify-chain.js';

/**
 * Yields the entries of `selection`, after verifying that their batch still ends at its head in
 * `batchHeads`. A download can take long, and a row that is changed meanwhile must not be exported as intact.
 */
export async function* readVerifiedEntries(
  repository: EntriesRepository,
  selection: Omit<EntrySelection, 'folderId'>,
  batchHeads: ChainHead[],
): AsyncGenerator<StoredEntry[]> {
  const isFiltered = Object.values(selection).some(Boolean);
  for (const [index, { folderId, entryNumber, hash }] of batchHeads.entries()) {
    const start = batchHeads[index - 1] ?? createEmptyHead(folderId);
    const range = { folderId, fromEntryNumber: start.entryNumber + 1, throughEntryNumber: entryNumber };
    const selectedNumbers = await repository.findEntryNumbers({ ...selection, ...range });
    if (isFiltered && selectedNumbers.size === 0) {
      continue;
    }
    const batch = await repository.findBatch(range);
    const { head, failure } = await verifyChain({ start, batches: [batch], minEntryCount: entryNumber });
    if (failure || head.hash !== hash) {
      throw new Error(
        `entries ${range.fromEntryNumber} to ${entryNumber} of folder ${folderId} changed during an export`,
      );
    }
    yield batch.filter((entry) => !isFiltered || selectedNumbers.has(entry.entryNumber));
  }
}
