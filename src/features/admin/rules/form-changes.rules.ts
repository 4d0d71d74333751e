import { isEqual } from 'es-toolkit/predicate';

/** Returns the values that differ from `initialValues`, so that a save keeps another admin's concurrent edits. */
export function getChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (!isEqual(values[key], initialValues[key])) changes[key] = values[key];
  }
  return changes;
}
