import fc from 'fast-check';
import { Tally } from './Tally.js';
import { runScenario } from './runScenario.js';
import { createStatistics } from './statistics.js';
import { STEPS } from './steps.js';

const STEP_COUNT = 400;
const MAX_PHONE_COUNT = 5;
/** A multiple of every phone count, so that each phone is equally likely. */
const PHONE_INDEX_COUNT = 60;
const MAX_MESSAGES_PER_INVARIANT = 3;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  phoneIndex: fc.nat(PHONE_INDEX_COUNT - 1),
  seed: fc.nat(),
});

const scenarioArbitrary = fc.record({
  phoneCount: fc.integer({ min: 3, max: MAX_PHONE_COUNT }),
  /** Whether counts, ticks and corrections report the physical stock. */
  isTruthful: fc.boolean(),
  /** Whether requests race on real sockets. Without that, a run is deterministic. */
  isConcurrent: fc.boolean(),
  doesDeskPost: fc.boolean(),
  maxSavesPerStep: fc.constantFrom(8, 24, 60),
  /** The step that imports a large catalogue. Most runs end before it. */
  largeImportIndex: fc.nat(8 * STEP_COUNT),
  steps: fc.array(stepArbitrary, {
    minLength: STEP_COUNT,
    maxLength: STEP_COUNT,
  }),
});

/**
 * Runs the scenario that `seed` generates, with any field replaced by
 * `overrides`. Resolves to `{ seed, violations, statistics }`. A failing
 * scenario is not shrunk, because each attempt takes seconds.
 */
export async function runSimulation(server, seed, overrides) {
  const statistics = createStatistics();
  let violations;
  const property = fc.asyncProperty(scenarioArbitrary, async generated => {
    const scenario = { ...generated, ...overrides };
    violations = await runScenario(server, scenario, statistics);
    return violations.length === 0;
  });
  const { errorInstance: cause } = await fc.check(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
    // The default generator's first values are alike for consecutive seeds.
    randomType: 'mersenne',
  });
  if (!violations) {
    throw new Error(`The run with seed ${seed} threw`, { cause });
  }
  return { seed, violations, statistics };
}

export function formatViolations(violations) {
  const messageCounts = new Tally();
  return violations
    .filter(({ invariant }) => {
      messageCounts.addCount(invariant);
      return messageCounts.get(invariant) <= MAX_MESSAGES_PER_INVARIANT;
    })
    .map(({ invariant, message }) => `${invariant}: ${message}`)
    .join('\n');
}
