import { DAY_MS, MINUTE_MS, getLocalDate } from '@brimful/rules';

export const TIME_ZONE = 'Europe/London';

const HOUR_MS = 60 * MINUTE_MS;
const WEEKEND_DAYS = [0, 6];

// Every event of today is scheduled before this time of day.
const TODAY_SCHEDULE_END_MS = 10 * HOUR_MS;

function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

function getPreviousWorkday(date) {
  const previous = addDays(date, -1);
  return WEEKEND_DAYS.includes(new Date(previous).getUTCDay())
    ? getPreviousWorkday(previous)
    : previous;
}

function getLocalMidnightMs(date) {
  const utcMidnightMs = Date.parse(date);
  const isSummerTime = getLocalDate(utcMidnightMs - 1, TIME_ZONE) === date;
  return isSummerTime ? utcMidnightMs - HOUR_MS : utcMidnightMs;
}

/** Dates and times for today and the `workdayCount` weekdays before `now`. */
export function createCalendar(now, workdayCount) {
  const today = getLocalDate(now, TIME_ZONE);
  const dates = [today];
  while (dates.length <= workdayCount) {
    dates.push(getPreviousWorkday(dates[dates.length - 1]));
  }
  const midnightsMs = dates.map(getLocalMidnightMs);

  // Early in the day, today's schedule is compressed so that it ends by `now`.
  const elapsedTodayMs = new Date(now).getTime() - midnightsMs[0];
  const todayScale = Math.min(1, elapsedTodayMs / TODAY_SCHEDULE_END_MS);

  return {
    getDate: daysFromToday => addDays(today, daysFromToday),

    /** `timeOfDay` is HH:MM. A `workdaysAgo` of 0 is today. */
    getTime(workdaysAgo, timeOfDay) {
      const [hours, minutes] = timeOfDay.split(':').map(Number);
      const offsetMs = hours * HOUR_MS + minutes * MINUTE_MS;
      const scale = workdaysAgo === 0 ? todayScale : 1;
      return new Date(
        midnightsMs[workdaysAgo] + offsetMs * scale,
      ).toISOString();
    },
  };
}
