import { Tally } from './Tally.js';

const QUEUED_OUTCOMES = ['saved', 'refused', 'discarded', 'interrupted'];

/**
 * - `totals`: journal outcomes, runs, requests and compared levels.
 * - `faultTally`: injected faults, by the names in REQUIRED_FAULTS.
 * - `variantTally`: accepted changes, by the names in REQUIRED_VARIANTS.
 */
export function createStatistics() {
  return {
    totals: new Tally(),
    faultTally: new Tally(),
    variantTally: new Tally(),
  };
}

export function addStatistics(statistics, addition) {
  for (const [name, tally] of Object.entries(statistics)) {
    tally.addCounts(addition[name]);
  }
}

/** Returns the number of changes that entered a phone's queue. */
export function countChanges({ totals }) {
  return QUEUED_OUTCOMES.reduce((sum, name) => sum + totals.getCount(name), 0);
}
