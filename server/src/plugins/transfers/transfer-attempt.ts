import type { Clock } from '../../common/clock.js';
import type { ErrorCode } from '../../errors/errors.schemas.js';
import type { LinkedAccount } from '../plugin-links.service.js';
import type { ProviderId } from '../plugins.schemas.js';
import type { ProviderConnection } from '../provider-connection.js';

type StopReason = 'cancelled' | ErrorCode;

/** One run of a transfer on this node. */
export class TransferAttempt {
  progress = 0;
  lastProgressAt: Date;
  stopReason: StopReason | null = null;
  private readonly controller = new AbortController();

  constructor(
    readonly id: string,
    readonly transferId: string,
    readonly userId: string,
    readonly provider: ProviderId,
    readonly account: LinkedAccount,
    private readonly clock: Clock,
  ) {
    this.lastProgressAt = clock.now();
  }

  get connection(): ProviderConnection {
    return { ...this.account, signal: this.controller.signal };
  }

  /** Passes `content` on while measuring the progress, and fails once the attempt is stopped. */
  async *trackContent(
    content: AsyncIterable<Buffer> | Iterable<Buffer>,
    sizeBytes: number,
  ): AsyncGenerator<Buffer> {
    let transferredBytes = 0;
    for await (const chunk of content) {
      if (this.stopReason !== null) {
        throw new Error(`attempt ${this.id} was stopped: ${this.stopReason}`);
      }
      transferredBytes += chunk.length;
      this.progress = Math.min(transferredBytes / sizeBytes, 1);
      this.lastProgressAt = this.clock.now();
      yield chunk;
    }
  }

  stop(reason: StopReason): void {
    this.stopReason ??= reason;
    this.closeConnection();
  }

  closeConnection(): void {
    this.controller.abort();
  }
}
