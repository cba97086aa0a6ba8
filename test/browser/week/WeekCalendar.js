import { DAY_MS } from '@brimful/rules';
import { formatISO } from 'date-fns/formatISO';
import { nextMonday } from 'date-fns/nextMonday';
import {
  requestPull,
  waitForEmptyQueue,
} from '../../support/browser/actions.js';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

/** Resolves once `page` has received a pull that the server dated `time` or later. */
function pullServerTime(page, time) {
  return Promise.all([
    page.waitForResponse(
      async response =>
        response.request().method() === 'GET' &&
        new URL(response.url()).pathname === '/sync' &&
        (await response.json()).serverTime >= time,
    ),
    requestPull(page),
  ]);
}

/**
 * Moves a firm through next week. The server's time is never before the
 * company's last write, and a phone adopts the server's time when it pulls.
 */
export class WeekCalendar {
  mondayDate = formatISO(nextMonday(Date.now() + DAY_MS), {
    representation: 'date',
  });

  constructor(firm, pages) {
    this.firm = firm;
    this.pages = pages;
  }

  /** Returns the YYYY-MM-DD date of `dayName`. */
  getDate(dayName) {
    const timeMs =
      Date.parse(this.mondayDate) + DAY_NAMES.indexOf(dayName) * DAY_MS;
    return new Date(timeMs).toISOString().slice(0, 10);
  }

  /** Syncs `onlinePages` before and after the jump. `clockTime` is HH:MM in UTC. */
  async advanceTime(dayName, clockTime, onlinePages = this.pages) {
    const time = `${this.getDate(dayName)}T${clockTime}:00.000Z`;
    await Promise.all(onlinePages.map(page => waitForEmptyQueue(page)));
    await this.firm.pool.query(
      'UPDATE companies SET last_write_at = $2 WHERE id = $1',
      [this.firm.company.id, time],
    );
    await Promise.all(onlinePages.map(page => pullServerTime(page, time)));
  }
}
