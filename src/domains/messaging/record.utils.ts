/** Returns `record` without `keys`, or `record` itself when it has none of them. */
export function omitKeys<Value>(record: Record<string, Value>, ...keys: string[]): Record<string, Value> {
  if (!keys.some((key) => key in record)) return record;
  const remaining = { ...record };
  for (const key of keys) delete remaining[key];
  return remaining;
}

export function incrementCounts(counts: Record<string, number>, ...keys: string[]): Record<string, number> {
  const incremented = { ...counts };
  for (const key of keys) incremented[key] = (counts[key] ?? 0) + 1;
  return incremented;
}

/** Returns the keys that were added, removed or given another value. */
export function getChangedKeys<Value>(
  current: Record<string, Value>,
  previous: Record<string, Value>,
): string[] {
  return Object.keys({ ...previous, ...current }).filter((key) => current[key] !== previous[key]);
}
