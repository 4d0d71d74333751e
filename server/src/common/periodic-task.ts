import { Logger } from '@nestjs/common';

/** Runs `callback` on this node every `intervalMs`. Runs never overlap. */
export class PeriodicTask {
  private readonly logger: Logger;
  private timer: NodeJS.Timeout | null = null;
  private isFailing = false;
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
    this.lastRun = this.lastRun.then(() => this.runCallback());
    return this.lastRun;
  }

  /** Cancels the timer and waits for the run in progress. */
  async stop(): Promise<void> {
    clearTimeout(this.timer ?? undefined);
    this.timer = null;
    await this.lastRun;
  }

  /** Logs only the first of consecutive failures, so that an outage does not flood the log. */
  private async runCallback(): Promise<void> {
    try {
      await this.callback();
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) {
        this.logger.error(error);
      }
      this.isFailing = true;
    }
  }
}
