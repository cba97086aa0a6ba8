import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startSimulationServer } from '../simulation/SimulatedBackend.js';
import { REQUIRED_FAULTS, REQUIRED_VARIANTS } from '../simulation/coverage.js';
import { MUTATIONS, readEditedSource } from '../simulation/mutations.js';
import {
  formatViolations,
  runSimulation,
} from '../simulation/runSimulation.js';
import { addStatistics, createStatistics } from '../simulation/statistics.js';

const RUN_DEFAULTS = { maxSavesPerStep: 8, largeImportIndex: null };
const RUNS = [
  { seed: 1, isTruthful: true, isConcurrent: false },
  { seed: 2, isTruthful: true, isConcurrent: false },
  { seed: 3, isTruthful: true, isConcurrent: false, maxSavesPerStep: 24 },
  { seed: 4, isTruthful: false, isConcurrent: false, doesDeskPost: true },
  { seed: 5, isTruthful: false, isConcurrent: false, doesDeskPost: false },
  { seed: 6, isTruthful: false, isConcurrent: false, largeImportIndex: 340 },
  { seed: 7, isTruthful: true, isConcurrent: true },
  { seed: 8, isTruthful: false, isConcurrent: true },
];

const server = await startSimulationServer();
after(server.stop);

/** Coverage counts only the serial runs, because those are deterministic. */
const serialStatistics = createStatistics();

for (const { seed, ...overrides } of RUNS) {
  test(`every invariant holds for seed ${seed}`, async () => {
    const { violations, statistics } = await runSimulation(server, seed, {
      ...RUN_DEFAULTS,
      ...overrides,
    });
    if (!overrides.isConcurrent) {
      addStatistics(serialStatistics, statistics);
    }
    assert.equal(violations.length, 0, formatViolations(violations));
  });
}

function listMissingNames(requiredNames, tally) {
  return Array.from(requiredNames).filter(name => !tally.has(name));
}

test('the server applied every command, argument, kind and action', () => {
  const { variantTally } = serialStatistics;
  assert.deepEqual(listMissingNames(REQUIRED_VARIANTS, variantTally), []);
});

test('every fault was injected', () => {
  const { faultTally } = serialStatistics;
  assert.deepEqual(listMissingNames(REQUIRED_FAULTS, faultTally), []);
});

test('truthful runs compared most levels with the physical stock', () => {
  const { totals } = serialStatistics;
  assert.ok(
    totals.getCount('levelsCompared') > totals.getCount('levelsUnknown'),
  );
});

test('every mutation still applies to the source', async () => {
  const edits = MUTATIONS.flatMap(mutation => mutation.edits);
  await assert.doesNotReject(Promise.all(edits.map(readEditedSource)));
});
