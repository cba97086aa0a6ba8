import { DAY_MS, getLocalDate } from '@brimful/rules';

// Intl's short names and punctuation differ between iOS and Android versions.
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

const clockFormatsByTimeZone = new Map();

function getClockFormat(timeZone) {
  if (!clockFormatsByTimeZone.has(timeZone)) {
    clockFormatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-GB', {
        timeZone,
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
      }),
    );
  }
  return clockFormatsByTimeZone.get(timeZone);
}

/** Formats a YYYY-MM-DD `date` as "Mon". */
export function formatWeekday(date) {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()];
}

/**
 * Formats a YYYY-MM-DD `date` as "Mon 4 Jan 2027". The year is omitted when
 * `today` (YYYY-MM-DD) is given and falls in it.
 */
export function formatDate(date, today) {
  const [year, month, day] = date.split('-');
  const text = `${formatWeekday(date)} ${Number(day)} ${MONTH_NAMES[Number(month) - 1]}`;
  return today?.startsWith(year) ? text : `${text} ${year}`;
}

/** As formatDate, but "Yesterday", "Today" or "Tomorrow" where one applies. */
export function formatRelativeDate(date, today) {
  const dayOffset = (Date.parse(date) - Date.parse(today)) / DAY_MS;
  return DAY_NAMES_BY_OFFSET.get(dayOffset) ?? formatDate(date, today);
}

/** Formats `time` as "09:14" in `timeZone`. */
export function formatClockTime(time, timeZone) {
  return getClockFormat(timeZone).format(new Date(time));
}

/** Formats `time` as "Today 09:14" or "Mon 4 Jan 09:14" in `timeZone`. */
export function formatDateTime(time, timeZone, now = Date.now()) {
  const day = formatRelativeDate(
    getLocalDate(time, timeZone),
    getLocalDate(now, timeZone),
  );
  return `${day} ${formatClockTime(time, timeZone)}`;
}
