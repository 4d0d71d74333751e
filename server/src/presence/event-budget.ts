/** Limits the average number of events in each interval, by skipping intervals after one that exceeded it. */
export class EventBudget {
  private excessEventCount = 0;

  constructor(private readonly eventsPerInterval: number) {}

  /** Call it once in each interval. `publishEvents` returns the number of events that it sent. */
  async runInterval(publishEvents: () => Promise<number>): Promise<void> {
    if (this.excessEventCount <= 0) {
      this.excessEventCount = await publishEvents();
    }
    this.excessEventCount -= this.eventsPerInterval;
  }
}
