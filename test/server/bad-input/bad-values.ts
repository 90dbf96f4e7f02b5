import fc from 'fast-check';

const missing = [undefined, null, '', ' '];
const wrongTypes = [true, 7, 'seven', [], ['a', 'b'], {}, { toString: 1 }];
const notText = ['\0', 'a\0b', '\uD800', 'a\uDC00'];
const oddText = ['constructor', '__proto__', '\'"\\%_:*&|!(', 'a\r\nb', '🙏', '\u0301', '-1'];
const longText = [99, 3_000, 70_000].map((length) => '9'.repeat(length));
const oddNumbers = [-1, 0, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308, 'NaN'];
const oddDates = [
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'],
  ...['1980-01-01', '2199-12-31'],
];

/** Values that a field should refuse, or that lie at the very edge of what its schema allows. */
export function badValueFor(schema) {
  return fc.oneof(
    fc.constantFrom(...missing, ...wrongTypes),
    fc.constantFrom(...notText, ...longText),
    { arbitrary: nearMissFor(schema), weight: 2 },
  );
}

function nearMissFor({ type, format, pattern, enum: choices, maxLength = 100, maxItems = 100 }) {
  if (choices) return fc.constantFrom(...choices, ...oddText);
  if (type === 'number' || type === 'integer') return fc.constantFrom(...oddNumbers);
  if (type === 'array') return fc.constant(Array(maxItems + 1).fill('a'));
  if (format === 'date') return fc.constantFrom(...oddDates);

  if (pattern) {
    const times = oddDates.flatMap((date) => [`${date}T00:00`, `${date}T23:59:59Z`]);
    return fc.oneof(fc.stringMatching(new RegExp(pattern)), fc.constantFrom(...times));
  }

  // This ligature is 18 letters once it is normalised.
  return fc.constantFrom(...oddText, 'ﷺ'.repeat(maxLength), 'a'.repeat(maxLength + 1));
}

export const wrongContentType = fc.constantFrom(
  'text/plain',
  'application/json',
  'application/xml',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  ';',
);

/** `at` is how far into the body the damage begins, in hundredths. */
export const damage = fc.record({
  kind: fc.constantFrom('cut off', 'overwritten', 'replaced'),
  at: fc.noBias(fc.nat(99)),
  noise: fc.uint8Array({ minLength: 1 }),
});

export function damaged(bytes, { kind, at, noise }) {
  const start = bytes.subarray(0, Math.floor((bytes.length * at) / 100));

  if (kind === 'replaced') return noise;
  if (kind === 'cut off') return start;
  return Buffer.concat([start, noise, bytes.subarray(start.length + noise.length)]);
}
