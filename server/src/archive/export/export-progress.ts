import type { SelectionSize } from '../entries.repository.js';
import type { StoredEntry } from '../entry.schemas.js';
import type { ExportFormat } from './export-source.js';

/** Writing an entry takes about as long as writing this much of a file. */
const ENTRY_WEIGHT_BYTES = 1000;

/** Counts what a format reads. Backpressure makes that follow the client's download. */
export class ExportProgress {
  private readonly totalBytes: number;
  private completedBytes = 0;
  private percent = 0;

  constructor(
    { passCount, includesFiles }: ExportFormat,
    { entryCount, attachmentBytes }: SelectionSize,
    private readonly onPercentChanged: (percent: number) => void,
  ) {
    this.totalBytes = passCount * entryCount * ENTRY_WEIGHT_BYTES + (includesFiles ? attachmentBytes : 0);
  }

  async *trackEntries(batches: AsyncIterable<StoredEntry[]>): AsyncGenerator<StoredEntry[]> {
    for await (const batch of batches) {
      yield batch;
      this.addCompletedBytes(batch.length * ENTRY_WEIGHT_BYTES);
    }
  }

  /** Calls `openFile` at the first read, so a file that is never read is never left open. */
  async *trackFile(openFile: () => Promise<AsyncIterable<Buffer>>): AsyncGenerator<Buffer> {
    for await (const chunk of await openFile()) {
      yield chunk;
      this.addCompletedBytes(chunk.length);
    }
  }

  private addCompletedBytes(byteCount: number): void {
    this.completedBytes += byteCount;
    const percent = Math.floor((100 * this.completedBytes) / Math.max(1, this.totalBytes));
    if (percent > this.percent) {
      this.percent = percent;
      this.onPercentChanged(percent);
    }
  }
}
