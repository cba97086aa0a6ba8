import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCount, getInitials } from '../../src/utils/formatText.js';
import { formatDateTime } from '../../src/utils/formatTime.js';

const NOW = '2027-01-08T12:00:00.000Z';

for (const [time, timeZone, expected] of [
  ['2027-01-08T09:14:00Z', 'Europe/London', 'Today 09:14'],
  ['2027-01-07T23:59:00Z', 'Europe/London', 'Yesterday 23:59'],
  ['2027-01-04T16:00:00Z', 'Europe/London', 'Mon 4 Jan 16:00'],
  ['2026-06-30T23:05:00Z', 'Europe/London', 'Wed 1 Jul 2026 00:05'],
  ['2027-01-08T09:14:00Z', 'Pacific/Auckland', 'Yesterday 22:14'],
]) {
  test(`${time} in ${timeZone} is "${expected}"`, () => {
    assert.equal(formatDateTime(time, timeZone, NOW), expected);
  });
}

test('only a count of 1 takes the singular', () => {
  assert.deepEqual(
    [0, 1, 1200].map(count => formatCount(count, 'item')),
    ['0 items', '1 item', '1,200 items'],
  );
});

test('initials come from the first and last words', () => {
  assert.deepEqual(['Sam', ' éva van der Berg '].map(getInitials), ['S', 'ÉB']);
});
