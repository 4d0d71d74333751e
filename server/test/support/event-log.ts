import { EventEmitter, once } from 'node:events';

const WAIT_TIMEOUT_MS = 10_000;

/** Records items as they arrive, so that a test can wait for one before or after it does. */
export class EventLog<Item> {
  readonly items: Item[] = [];
  private readonly unconsumedItems = new Set<Item>();
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  addItem(item: Item) {
    this.items.push(item);
    this.unconsumedItems.add(item);
    this.emitter.emit('item');
  }

  /** Returns the first matching item that no earlier call returned. */
  async waitForItem(description: string, isMatch: (item: Item) => boolean): Promise<Item> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const item = [...this.unconsumedItems].find(isMatch);
      if (item !== undefined) {
        this.unconsumedItems.delete(item);
        return item;
      }
      try {
        await once(this.emitter, 'item', { signal });
      } catch (cause) {
        throw new Error(`${description} did not arrive within ${WAIT_TIMEOUT_MS} ms`, { cause });
      }
    }
  }
}
