import {
  ABSENCE_TIMEOUT_MS,
  createSightingFilter,
} from '../../../src/device/sightingFilter.js';

const FRAME_INTERVAL_MS = 33;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function filterFrames(filter, frames) {
  return frames.flatMap(codes => {
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    return filter.filterCodes(codes);
  });
}

test('a label held in view is reported once', () => {
  const frames = Array(300).fill(['A']);
  expect(filterFrames(createSightingFilter(), frames)).toEqual(['A']);
});

test('a label that leaves and returns is reported again', () => {
  const filter = createSightingFilter();
  filter.filterCodes(['A']);
  jest.advanceTimersByTime(ABSENCE_TIMEOUT_MS);
  expect(filter.filterCodes(['A'])).toEqual(['A']);
});

test('two labels read in alternate frames are each reported once', () => {
  const frames = [['A'], ['B'], ['A'], ['B'], ['A', 'B']];
  expect(filterFrames(createSightingFilter(), frames)).toEqual(['A', 'B']);
});

test('requiredReadCount discards a misread in a single frame', () => {
  const filter = createSightingFilter({ requiredReadCount: 2 });
  expect(filterFrames(filter, [['A'], ['X', 'X'], ['A'], ['A']])).toEqual([
    'A',
  ]);
});

test('a label still in view after a pause is not reported again', () => {
  const filter = createSightingFilter();
  filter.filterCodes(['A']);
  jest.advanceTimersByTime(10 * ABSENCE_TIMEOUT_MS);
  filter.extendSightings();
  expect(filterFrames(filter, [['A']])).toEqual([]);
});
