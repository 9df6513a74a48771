import {randomUUID} from 'node:crypto';
import fc from 'fast-check';

const BAD_STRINGS = [
  '',
  ' ',
  '\0',
  'A dream with \0 in it',
  'A lone \uD83C surrogate',
  '🌙'.repeat(81),
  'a'.repeat(6000),
  '%',
  '_',
  '\\',
  "'",
  '"',
  '\u0301\u0301',
  '\uFDFA'.repeat(30),
  '__proto__',
  'null',
  '-1',
  '1e309',
  '9'.repeat(15),
  '9'.repeat(40),
  '0x10',
  `${'9'.repeat(16)}_${randomUUID()}`,
  '2026-02-30',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
];
const BAD_SCALARS = [
  ...BAD_STRINGS,
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53,
  1e308,
];
const BAD_RANGES = [
  'bytes=0-0',
  'bytes=-0',
  'bytes=-99999',
  'bytes=5-2',
  `bytes=0-${'9'.repeat(30)}`,
  'bytes=0-1,4-5',
  'bytes=',
  'rows=1-2',
  'x',
];

const badScalarArbitrary = fc.constantFrom(...BAD_SCALARS);
const badValueArbitrary = fc.oneof(
  {arbitrary: badScalarArbitrary, weight: 6},
  fc.array(badScalarArbitrary, {maxLength: 3}),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

function createValidArbitrary(schema, name: string, values) {
  if (schema.anyOf ?? schema.oneOf) {
    return fc.oneof(
      ...(schema.anyOf ?? schema.oneOf).map(option =>
        createValidArbitrary(option, name, values),
      ),
    );
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(
        schema.properties ?? {},
        schema.required ?? [],
        values,
      );
    case 'array':
      return fc.array(createFieldArbitrary(schema.items, name, values), {
        maxLength: 2,
      });
    case 'integer':
    case 'number':
      return fc.integer({min: 1, max: 3});
    case 'boolean':
      return fc.boolean();
    default:
      return values[name] ? fc.constant(values[name]) : fc.uuid();
  }
}

/** Most fields are valid, so that one bad value can reach the services. */
export function createFieldArbitrary(schema, name: string, values) {
  return fc.oneof(
    {arbitrary: createValidArbitrary(schema, name, values), weight: 3},
    badValueArbitrary,
  );
}

function createObjectArbitrary(
  properties: object,
  requiredKeys: string[],
  values,
) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createFieldArbitrary(schema, name, values),
  ]);
  return fc.record(Object.fromEntries(entries), {requiredKeys});
}

export function createRequestArbitrary({parameters = [], requestBody}, values) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return fc.record({
    parameters: createObjectArbitrary(
      Object.fromEntries(parameters.map(({name, schema}) => [name, schema])),
      parameters.filter(({required}) => required).map(({name}) => name),
      values,
    ),
    body: bodySchema
      ? createFieldArbitrary(bodySchema, 'request', values)
      : fc.constant(undefined),
    range: fc.constantFrom(...BAD_RANGES),
  });
}
