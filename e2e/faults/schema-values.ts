// Values for an OpenAPI schema: ones that fit it, and ones that only nearly do.
import fc from 'fast-check';
import { schemas } from '../support/operations';

const AWKWARD_TEXTS = [
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    '😀',
    "'; DROP TABLE profiles; --",
    '%',
    '%00',
    '../..',
    ',',
  ],
  ...[
    'NaN',
    'Infinity',
    '-1',
    '0',
    '0.0000004',
    '1e400',
    '1e28',
    '9'.repeat(29),
    `0.${'9'.repeat(40)}`,
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2026-02-30',
    '-009999-01-01',
    '9999-12-30T00:00:00Z',
    '-009999-06-01T00:00:00Z',
  ],
  ...['0001-01-01T00:00:00Z', '2026-06-30T23:59:60Z', '가'.repeat(2000)],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 2 ** 63, -(2 ** 63), 1e308];

const awkward = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
  { weight: 2, arbitrary: fc.constantFrom(...AWKWARD_NUMBERS) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

const instant = fc
  .date({ min: new Date('2015-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** A schema says only "string" of these, and a random one would stop at the first check. */
const TEXT_BY_NAME: [RegExp, fc.Arbitrary<string>][] = [
  [/^symbols$/, fc.constantFrom('AAPL', 'AAPL,BRK.B,KRW=X', '^IXIC')],
  [/symbol/, fc.constantFrom('AAPL', 'TSLA', 'BRK.B')],
  [/^(quantity|price|prev_close|ext_price|.*_usd|.*rate)$/, fc.constantFrom('1', '0.5', '1350.25')],
  [/_at$/, instant],
  [/(_on|_as_of|^from)$/, instant.map((at) => at.slice(0, 10))],
  [/^kind$/, fc.constantFrom('buy', 'sell', 'dividend', 'split', 'transfer', 'rename', 'opening')],
  [/^email$/, fc.emailAddress()],
  [/^(nickname|key)$/, fc.constantFrom('퍼저', 'fuzzer', 'tax/2026')],
];

/** `ids` are records that exist, so that requests reach past "not found". */
export function valuesOf(schema, name: string, ids: string[]): fc.Arbitrary<unknown> {
  const child = (each, childName = name) => valuesOf(each, childName, ids);
  if (schema.$ref) return child(schemas[schema.$ref.split('/').pop()]);
  if (schema.oneOf) return fc.oneof(...schema.oneOf.map((each) => child(each)));
  if (schema.allOf)
    return fc
      .tuple(...schema.allOf.map((each) => child(each)))
      .map((parts) => Object.assign({}, ...parts));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => child({ ...schema, type })));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, each]) => [
        key,
        child(each, key),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(child(schema.items, name.replace(/s$/, '')), { maxLength: 3 });
    case 'string':
      if (schema.format === 'uuid') return fc.oneof(fc.uuid(), fc.constantFrom(...ids));
      return (
        TEXT_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? fc.string({ unit: 'grapheme' })
      );
    case 'integer':
    case 'number':
      return fc.nat(20);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

/** Either `value`, or a copy with one part of it, at any depth, made awkward. */
export function perhapsSpoiled(value: unknown): fc.Arbitrary<unknown> {
  const spoiled = (part: unknown): fc.Arbitrary<unknown> => {
    const keys = typeof part === 'object' && part !== null ? Object.keys(part) : [];
    if (keys.length === 0) return awkward;
    return fc
      .constantFrom(...keys)
      .chain((key) =>
        spoiled(part[key]).map((inner) => Object.assign(structuredClone(part), { [key]: inner })),
      );
  };
  return fc.oneof(fc.constant(value), { weight: 3, arbitrary: spoiled(value) });
}
