import { RowStore, applyDiff, compareTimes, runChange } from '@brimful/rules';
import { TIME_ZONE, createCalendar } from './calendar.js';
import { createRandom } from './random.js';

export const SAMPLE_COMPANY = {
  id: '7d1c52b4-63e0-4f0a-8a35-b90e4c27d6f1',
  name: 'Wrenfield Plumbing & Heating',
  timeZone: TIME_ZONE,
};

const HISTORY_WORKDAY_COUNT = 10;

const RANDOM_SEED = 1974;

/** Collects a firm's rows, and runs its scheduled history in time order. */
export class FirmBuilder {
  rows = new RowStore();
  random = createRandom(RANDOM_SEED);
  scheduledSteps = [];

  constructor(now) {
    this.calendar = createCalendar(now, HISTORY_WORKDAY_COUNT);
    this.setupTime = this.calendar.getTime(HISTORY_WORKDAY_COUNT, '06:30');
    this.rows.put('companies', SAMPLE_COMPANY);
  }

  addRow(table, fields) {
    const row = { id: this.random.createUuid(), ...fields };
    this.rows.put(table, row);
    return row;
  }

  getItemId(sku) {
    const [item] = this.rows.select({ table: 'items', where: { sku } });
    return item.id;
  }

  /**
   * Schedules `runStep(saveChange)`. `saveChange(command, args)` runs a command
   * as `user` at that time and returns its result; `args.id` defaults to a new id.
   */
  scheduleStep([workdaysAgo, timeOfDay], user, runStep) {
    const at = this.calendar.getTime(workdaysAgo, timeOfDay);
    this.scheduledSteps.push({ at, user, runStep });
  }

  scheduleChange(time, user, command, args) {
    this.scheduleStep(time, user, saveChange => saveChange(command, args));
  }

  runSchedule() {
    this.scheduledSteps
      .map((step, index) => ({ ...step, index }))
      .sort((a, b) => compareTimes(a.at, b.at) || a.index - b.index)
      .forEach(({ at, user, runStep }) =>
        runStep((command, args) =>
          this.saveChange({ command, args, user, at }),
        ),
      );
  }

  saveChange({ command, args, user, at }) {
    const id = this.random.createUuid();
    const { result, diff, problem } = runChange(
      this.rows,
      { id, command, args: { id, ...args } },
      { user, company: SAMPLE_COMPANY, now: at },
    );
    if (problem) {
      throw new Error(
        `Sample ${command} at ${at} was refused: ${problem.detail}`,
      );
    }
    applyDiff(this.rows, diff);
    return result;
  }
}
