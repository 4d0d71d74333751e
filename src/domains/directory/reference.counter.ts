import type { Unsubscribe } from '@/infrastructure/observable.types';

/** Tracks which ids at least one mounted component uses. */
export class ReferenceCounter {
  private readonly counts = new Map<string, number>();

  constructor(private readonly onChange: () => void) {}

  retainIds(ids: string[]): Unsubscribe {
    this.addToCounts(ids, 1);
    return () => this.addToCounts(ids, -1);
  }

  /** In the order in which they were retained. */
  getIds(): string[] {
    return [...this.counts.keys()];
  }

  private addToCounts(ids: string[], difference: number): void {
    for (const id of ids) {
      const count = (this.counts.get(id) ?? 0) + difference;
      if (count > 0) this.counts.set(id, count);
      else this.counts.delete(id);
    }
    this.onChange();
  }
}
