import * as fc from 'fast-check';
import { getMalformedValues } from './malformed-values.js';
import { resolveSchema, type Schema } from './operations.js';

/** Field values by name. A function gives each input a new value. */
export type FieldValues = Record<string, unknown>;

export interface KnownValues {
  /** Used for required fields only. */
  defaults: FieldValues;
  /** Used for optional fields too. */
  overrides: FieldValues;
}

/** The parameter objects are not values of their own in a request. */
const PARAMETER_GROUPS = ['', 'pathParameters', 'queryParameters'];

/** The metacharacters of SQL, LIKE, tsquery, IMAP and mail headers. */
const METACHARACTERS = `'\\%_:*&|!("\r\n`;
const MALFORMED_TEXT = fc.string({ unit: 'binary' }).map((text) => METACHARACTERS + text);
const VALID_TEXT = fc.stringMatching(/^[a-z]{12}$/);
const UUID = fc.uuid();

function createValidProperties({ properties = {}, required = [] }: Schema, known: KnownValues) {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([name]) => required.includes(name) || name in known.overrides)
      .map(([name, schema]) => [name, createValidArbitrary(schema, known, name)]),
  );
}

export function createValidArbitrary(
  reference: Schema | undefined,
  known: KnownValues,
  fieldName = '',
): fc.Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const value = known.overrides[fieldName] ?? known.defaults[fieldName];
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (schema.enum && !schema.enum.includes(value)) {
    return fc.constantFrom(...schema.enum);
  }
  if (value !== undefined) {
    return fc.constant(null).map(() => (typeof value === 'function' ? value() : value));
  }
  if (alternatives) {
    return fc.oneof(...alternatives.map((alternative) => createValidArbitrary(alternative, known)));
  }
  switch (schema.type) {
    case 'object':
      return fc.record(createValidProperties(schema, known));
    case 'array':
      return fc.tuple(createValidArbitrary(schema.items, known));
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.integer({ min: Math.max(schema.minimum ?? 1, 1), max: Math.min(schema.maximum ?? 99, 99) });
    default:
      return schema.format === 'uuid' ? UUID : VALID_TEXT;
  }
}

/** Returns one arbitrary for each malformed value of each field. All other fields in it are valid. */
export function createMalformedArbitraries(
  reference: Schema,
  known: KnownValues,
  fieldName = '',
): fc.Arbitrary<unknown>[] {
  const schema = resolveSchema(reference);
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives) {
    return alternatives.flatMap((alternative) => createMalformedArbitraries(alternative, known, fieldName));
  }
  const values = PARAMETER_GROUPS.includes(fieldName) ? [] : getMalformedValues(schema, fieldName);
  const isFreeText = schema.type === 'string' && !schema.format && !schema.enum;
  const validProperties = createValidProperties(schema, known);
  const malformedItems = schema.items ? createMalformedArbitraries(schema.items, known, 'item') : [];
  return [
    ...values.map((value) => fc.constant(value)),
    ...(isFreeText ? [MALFORMED_TEXT] : []),
    ...malformedItems.map((item) => fc.tuple(item)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      createMalformedArbitraries(property, known, name).map((malformed) =>
        fc.record({ ...validProperties, [name]: malformed }),
      ),
    ),
  ];
}
