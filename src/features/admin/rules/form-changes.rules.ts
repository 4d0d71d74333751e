import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** Only these are sent, so that saving does not undo what another admin changed in the meantime. */
export function getChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  return pickBy(values, (value, key) => !isEqual(value, initialValues[key]));
}
