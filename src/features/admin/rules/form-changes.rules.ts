import { isEqual } from 'es-toolkit/predicate';

/** Only these are sent, so that saving does not undo what another admin changed in the meantime. */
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
