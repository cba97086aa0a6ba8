export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Building a DateTimeFormat costs far more than using one.
const dateFormatsByTimeZone = new Map();

function getDateFormat(timeZone) {
  if (!dateFormatsByTimeZone.has(timeZone)) {
    dateFormatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-GB', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
      }),
    );
  }
  return dateFormatsByTimeZone.get(timeZone);
}

/** Returns the YYYY-MM-DD date that `time` falls on in `timeZone`. */
export function getLocalDate(time, timeZone) {
  const [day, month, year] = getDateFormat(timeZone)
    .format(new Date(time))
    .match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** Returns the later of two times. `first` may be null. */
export function getLaterTime(first, second) {
  return first !== null && first > second ? first : second;
}

export function compareTimes(first, second) {
  return Number(first > second) - Number(first < second);
}
