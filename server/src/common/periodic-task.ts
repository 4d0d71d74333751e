import { Logger } from '@nestjs/common';

/** Runs `callback` on this node every `intervalMs`. Runs never overlap, and a failed run is logged. */
export class PeriodicTask {
  private readonly logger: Logger;
  private timer: NodeJS.Timeout | null = null;
  private lastRun: Promise<void> = Promise.resolve();

  constructor(
    name: string,
    private readonly intervalMs: number,
    private readonly callback: () => Promise<void>,
  ) {
    this.logger = new Logger(name);
  }

  start(): void {
    this.timer = setTimeout(() => {
      void this.run().then(() => this.timer?.refresh());
    }, this.intervalMs).unref();
  }

  /** Runs `callback` once, after the run in progress. Never rejects. */
  run(): Promise<void> {
    this.lastRun = this.lastRun.then(this.callback).catch((error: unknown) => this.logger.error(error));
    return this.lastRun;
  }

  /** Cancels the timer and waits for the run in progress. */
  async stop(): Promise<void> {
    clearTimeout(this.timer ?? undefined);
    this.timer = null;
    await this.lastRun;
  }
}
