import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { REQUIRED_FAULTS, REQUIRED_VARIANTS } from './coverage.js';
import { INVARIANTS } from './invariants/findViolations.js';
import { formatViolations } from './runSimulation.js';
import { startSimulationWorker } from './startSimulationWorker.js';
import { addStatistics, countChanges, createStatistics } from './statistics.js';

const DEFAULT_OPTIONS = {
  seed: randomInt(1, 1_000_000_000),
  changes: 100_000,
  // Each worker has its own database and up to 10 connections.
  workers: Math.min(4, availableParallelism()),
};

const TOTAL_LABELS = {
  saved: 'Changes applied',
  refused: 'Changes shown as refused',
  discarded: 'Changes discarded by their author',
  interrupted: 'Changes stored as the app was killed',
  runs: 'Runs',
  requests: 'Requests that reached the server',
  levelsCompared: 'Levels compared with physical stock',
  levelsUnknown: 'Levels skipped as misrecorded',
};

function parseOptions() {
  const options = Object.fromEntries(
    Object.entries(DEFAULT_OPTIONS).map(([name, value]) => [
      name,
      { type: 'string', default: String(value) },
    ]),
  );
  return Object.fromEntries(
    Object.entries(parseArgs({ options }).values).map(([name, text]) => {
      if (!/^[1-9]\d{0,8}$/.test(text)) {
        throw new Error(`--${name} is "${text}", expected 1 to 999999999`);
      }
      return [name, Number(text)];
    }),
  );
}

function printSection(title, entries) {
  console.log(`\n${title}`);
  for (const [label, value] of entries) {
    const text = value.toLocaleString('en-GB');
    console.log(`  ${label.padEnd(40)}${text.padStart(12)}`);
  }
}

const options = parseOptions();
const statistics = createStatistics();
const violations = [];
let nextSeed = options.seed;

function recordResult(result) {
  addStatistics(statistics, result.statistics);
  violations.push(...result.violations);
  console.log(
    `Seed ${result.seed}: ${countChanges(statistics)} changes so far`,
  );
  if (result.violations.length > 0) {
    process.exitCode = 1;
    console.error(formatViolations(result.violations));
    console.error(
      `To repeat: npm run soak -- --seed ${result.seed} --changes 1 --workers 1`,
    );
  }
}

async function runWorker() {
  const worker = startSimulationWorker();
  try {
    while (!process.exitCode && countChanges(statistics) < options.changes) {
      const seed = nextSeed;
      nextSeed += 1;
      recordResult(await worker.runSeed(seed));
    }
    await worker.stop();
  } catch (error) {
    process.exitCode = 1;
    console.error(error);
  }
}

// Lets the current runs end, so that their databases are dropped.
process.on('SIGINT', () => {
  process.exitCode = 130;
});
await Promise.all(Array.from({ length: options.workers }, runWorker));

printSection(`Seeds ${options.seed} to ${nextSeed - 1}`, [
  ['Changes', countChanges(statistics)],
  ...Object.entries(TOTAL_LABELS).map(([name, label]) => [
    label,
    statistics.totals.getCount(name),
  ]),
  [
    'Command variants applied',
    `${statistics.variantTally.size} of ${REQUIRED_VARIANTS.size}`,
  ],
  ['Seconds', Math.round(process.uptime())],
]);
printSection(
  'Faults',
  REQUIRED_FAULTS.map(name => [name, statistics.faultTally.getCount(name)]),
);
printSection(
  'Violations',
  Object.keys(INVARIANTS).map(name => [
    name,
    violations.filter(({ invariant }) => invariant === name).length,
  ]),
);
