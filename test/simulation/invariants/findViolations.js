import { listChangeVariants } from '../coverage.js';
import { findIncorrectCounts, findUnappliedCounts } from './counts.js';
import { findUnexpectedRows } from './expectedRows.js';
import {
  findLostChanges,
  findMisattributedChanges,
  findMisreportedChanges,
  isAccepted,
} from './outcomes.js';
import { findPhoneMismatches } from './phones.js';
import { findPhysicalMismatches } from './physical.js';
import {
  findIncorrectEventMovements,
  findJobTotalErrors,
  findLevelSumErrors,
  findNegativePrefixSums,
  findReorderErrors,
  indexCorrectedEvents,
} from './stock.js';
import { findToolHolderErrors } from './tools.js';

/** Each takes the settled state, and returns a message per violation. */
export const INVARIANTS = {
  nothingLost: findLostChanges,
  appliedOnce: state => [
    ...findMisreportedChanges(state),
    ...findUnexpectedRows(state),
    ...findIncorrectEventMovements(state),
    ...findUnappliedCounts(state),
  ],
  countsKept: findIncorrectCounts,
  authorKept: findMisattributedChanges,
  viewsConsistent: ({ viewErrors }) => viewErrors,
  phonesMatchServer: findPhoneMismatches,
  levelsMatchMovements: findLevelSumErrors,
  levelsNeverNegative: findNegativePrefixSums,
  levelsMatchPhysicalStock: findPhysicalMismatches,
  jobsMatchUses: findJobTotalErrors,
  reordersMatchRule: findReorderErrors,
  oneHolderPerTool: findToolHolderErrors,
  noServerErrors: ({ simulation }) => simulation.backend.unexpectedErrors,
};

function recordStatistics({ simulation, entries, acceptedEntries }) {
  const { totals, variantTally } = simulation.statistics;
  totals.addCount('runs');
  totals.addCount('requests', simulation.backend.requestCount);
  for (const { outcome } of entries) {
    totals.addCount(outcome);
  }
  for (const variant of acceptedEntries.flatMap(listChangeVariants)) {
    variantTally.addCount(variant);
  }
}

/** Resolves to `{ invariant, message }` for each violation in a settled run. */
export async function findViolations(simulation, viewErrors) {
  const { backend, journal } = simulation;
  const receiptsById = await backend.fetchReceiptsById();
  const entries = Array.from(journal.values(), entry => ({
    ...entry,
    receipt: receiptsById.get(entry.id),
  }));
  const acceptedEntries = entries
    .filter(isAccepted)
    .sort((a, b) => a.receipt.insertIndex - b.receipt.insertIndex);
  const state = {
    simulation,
    viewErrors,
    entries,
    acceptedEntries,
    eventsById: indexCorrectedEvents(acceptedEntries),
    rows: await backend.fetchRows(),
  };
  recordStatistics(state);
  return Object.entries(INVARIANTS).flatMap(([invariant, findMessages]) =>
    findMessages(state).map(message => ({ invariant, message })),
  );
}
