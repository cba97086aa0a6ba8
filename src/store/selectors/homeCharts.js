import {
  DAY_MS,
  getCorrectedValues,
  getLocalDate,
  queryCountLines,
} from '@brimful/rules';
import { formatWeekday } from '../../utils/formatTime.js';
import { groupBy } from '../../utils/groupBy.js';
import { selectLinesToOrder } from './reorders.js';

const WEEK_DAY_COUNT = 7;
const AGE_LABELS = ['Today', '1 day', '2 days', '3+'];
// Every time zone's offset is a multiple of this, so no interval spans two dates.
const QUARTER_HOUR_MS = 15 * 60 * 1000;

function subtractDays(date, dayCount) {
  return new Date(Date.parse(date) - dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/**
 * Returns how many of `times` are 0, 1 ... `maxAge` or more calendar days old.
 * Converting to a local date is slow, so it is done once per quarter hour.
 */
function countByAge(times, { today, timeZone, maxAge }) {
  const counts = Array(maxAge + 1).fill(0);
  const intervals = groupBy(times, time =>
    Math.floor(Date.parse(time) / QUARTER_HOUR_MS),
  );
  for (const intervalTimes of intervals.values()) {
    const date = getLocalDate(intervalTimes[0], timeZone);
    const age = (Date.parse(today) - Date.parse(date)) / DAY_MS;
    counts[Math.min(maxAge, Math.max(0, age))] += intervalTimes.length;
  }
  return counts;
}

function toWeekBars(times, today, timeZone) {
  return countByAge(times, { today, timeZone, maxAge: WEEK_DAY_COUNT })
    .slice(0, WEEK_DAY_COUNT)
    .map((value, age) => ({
      label: formatWeekday(subtractDays(today, age)),
      value,
    }))
    .reverse();
}

/** Counts uses and not their quantities, whose units differ. */
export function selectVanUseBars(rows, today, timeZone, vanId) {
  const times = rows
    .select({ table: 'vanEvents', where: { vanId, kind: 'use' } })
    .filter(event => getCorrectedValues(event).qty > 0)
    .map(event => event.at);
  return toWeekBars(times, today, timeZone);
}

/** A line that was set to 0 at completion has no counts, so adds nothing. */
export function selectCountBars(rows, today, timeZone) {
  const takeIds = rows
    .select({ table: 'stockTakes', since: subtractDays(today, WEEK_DAY_COUNT) })
    .map(take => take.id);
  const times = rows
    .select(queryCountLines(takeIds))
    .filter(line => line.counts.length > 0)
    .map(line => line.countedAt);
  return toWeekBars(times, today, timeZone);
}

export function selectReorderAgeBars(rows, today, timeZone) {
  const times = selectLinesToOrder(rows).map(line => line.entry.createdAt);
  return countByAge(times, {
    today,
    timeZone,
    maxAge: AGE_LABELS.length - 1,
  }).map((value, age) => ({ label: AGE_LABELS[age], value }));
}
