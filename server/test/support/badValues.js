import fc from 'fast-check';
import { encodeCursor } from '../../src/http/cursors.js';
import { listValuePaths, replaceValueAtPath } from './exampleRequests.js';

export const EDGE_VALUES = [
  ...[undefined, null, true, [], [[]], {}, { toString: 1, length: 1 }],
  ...[-1, 0, 0.0001, 100_000, 2 ** 31, 2 ** 63, 1e308],
  ...[
    '',
    ' ',
    '\0',
    'nul \0 text',
    'lone \ud800',
    'constructor',
    'x'.repeat(3000),
  ],
  ...['0000-01-01', '2027-02-30', '9999-12-31'],
  ...['0000-01-01T00:00:00.000Z', '2027-01-01T23:59:60Z'],
  ...['2000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
];

export const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);
const textArbitrary = fc.oneof(
  fc
    .constantFrom(...EDGE_VALUES.filter(value => typeof value !== 'object'))
    .map(String),
  fc.string({ unit: 'binary' }),
  fc.array(valueArbitrary, { maxLength: 4 }).map(encodeCursor),
);
export const urlTextArbitrary = fc.oneof(
  textArbitrary.map(text => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%zz', '%ff', '%ed%a0%80'),
);

/** Returns copies of `value`, with each nested value replaced by each edge value. */
export function listEdgeVariants(value) {
  return listValuePaths(value).flatMap(path =>
    EDGE_VALUES.map(edgeValue => replaceValueAtPath(value, path, edgeValue)),
  );
}
