import fc from 'fast-check';

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    'a\r\nb',
    '\u200b',
    '\u0301',
    '\ufdfa'.repeat(50),
    '🎬'.repeat(25),
  ],
  ...['x'.repeat(5_000), '__proto__', 'constructor', "'", '"', '\\', '\\u0000', '%', '{a,"}', '..', 'NULL'],
  ...[
    '-1',
    '0.5',
    '1e21',
    '2147483648',
    '9007199254740991',
    'NaN',
    'movie:999999999',
    'tv:0',
    'ZZ',
    '2027-W99',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
const DATES = [
  ...['0000-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59'],
  ...['2027-02-30T00:00:00Z', '+275760-09-13T00:00:00Z', `2027-01-07T00:00:00.${'9'.repeat(400)}Z`],
];
/** Written out, since JSON.stringify cannot make all of them. */
export const ODD_JSON = [
  ...[
    'null',
    'true',
    '0',
    '-1',
    '1.5',
    '32768',
    '2147483648',
    '9007199254740991',
    '1e308',
    '1e999',
    '5e-324',
  ],
  ...[
    '[]',
    '[null]',
    '{}',
    '{"toString":1,"valueOf":1}',
    '{"length":1e9}',
    '{"__proto__":{"polluted":true}}',
  ],
  `${'['.repeat(10_000)}${']'.repeat(10_000)}`,
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  JSON.stringify(Array(2_000).fill(1)),
  JSON.stringify('x'.repeat(100_000)),
];

const sample = (arbitrary, seed) => fc.sample(arbitrary, { seed, numRuns: 3 });
const texts = (seed) => [...TEXTS, ...sample(fc.string({ unit: 'binary', minLength: 1 }), seed)];

/** As they would stand in an address. */
export function oddSegments(seed) {
  const encoded = texts(seed)
    .filter((text) => text.isWellFormed())
    .map(encodeURIComponent);
  return [...encoded, '%', '%zz', '%E0%A4', '%ED%A0%80', '%C0%80', 'a%2Fb'];
}

/** The path to every field and first item, however deep. */
function placesIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Object.keys(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return keys.flatMap((key) => [[key], ...placesIn(value[key]).map((rest) => [key, ...rest])]);
}

const valueAt = (input, place) => place.reduce((value, key) => value[key], input);

function oddValuesFor(valid, seed) {
  const isDate = /^\d{4}-.*Z$/.test(valid);
  const mayBeText = typeof (valid ?? '') === 'string';
  const oddTexts = isDate ? DATES : mayBeText ? texts(seed) : ['\0', '1'];
  const values = [undefined, ...oddTexts, ...sample(fc.jsonValue(), seed)];
  return [...values.map((value) => JSON.stringify(value)), ...ODD_JSON];
}

/** Each writes a valid input as JSON, with one place left out or replaced. */
export function mutationsOf(input, seed) {
  return placesIn(input).flatMap((place, index) =>
    oddValuesFor(valueAt(input, place), seed + index).map((json) => (valid) => {
      const copy = structuredClone(valid);
      valueAt(copy, place.slice(0, -1))[place.at(-1)] = json && 'THE HOLE';
      return JSON.stringify(copy).replace('"THE HOLE"', () => json);
    }),
  );
}
