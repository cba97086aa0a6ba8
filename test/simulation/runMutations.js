import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';
import { Tally } from './Tally.js';
import { MUTATIONS, readEditedSource } from './mutations.js';
import { startSimulationWorker } from './startSimulationWorker.js';

const COPIED_PATHS = ['package.json', 'dev', 'server', 'src', 'test'];
const MAX_SEED = 40;
const OVERRIDES = { isConcurrent: true, maxSavesPerStep: 8 };

async function copySource(directory, edits) {
  for (const path of COPIED_PATHS) {
    await cp(join(PROJECT_ROOT, path), join(directory, path), {
      recursive: true,
    });
  }
  await symlink(
    join(PROJECT_ROOT, 'node_modules'),
    join(directory, 'node_modules'),
    'junction',
  );
  for (const edit of edits) {
    await writeFile(join(directory, edit.path), await readEditedSource(edit));
  }
}

/** Resolves to null if the run threw, as the rules may on rows that it corrupted. */
async function runMutatedSeed(directory, seed) {
  const worker = startSimulationWorker(directory);
  try {
    const result = await worker.runSeed(seed, OVERRIDES);
    await worker.stop();
    return result;
  } catch (error) {
    console.log(`Seed ${seed} ended early: ${error.cause ?? error}`);
    return null;
  }
}

/** Resolves to the first run's result that violates `invariant`, or null. */
async function findViolatingRun(directory, invariant) {
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const result = await runMutatedSeed(directory, seed);
    if (result?.violations.some(each => each.invariant === invariant)) {
      return result;
    }
  }
  return null;
}

async function runMutation({ invariant, edits }) {
  const directory = await mkdtemp(join(tmpdir(), 'brimful-mutation-'));
  try {
    await copySource(directory, edits);
    return await findViolatingRun(directory, invariant);
  } finally {
    await rm(directory, { recursive: true });
  }
}

function summarizeViolations(violations) {
  const tally = new Tally();
  violations.forEach(({ invariant }) => tally.addCount(invariant));
  return Array.from(tally, ([name, count]) => `${name} ${count}`).join(', ');
}

for (const mutation of MUTATIONS) {
  const result = await runMutation(mutation);
  if (result) {
    const summary = summarizeViolations(result.violations);
    console.log(`${mutation.name}: caught by seed ${result.seed} (${summary})`);
  } else {
    process.exitCode = 1;
    console.error(
      `${mutation.name}: ${mutation.invariant} held for seeds 1 to ${MAX_SEED}`,
    );
  }
}
