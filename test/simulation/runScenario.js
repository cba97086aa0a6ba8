import { MAX_RETRY_DELAY_MS } from '../../src/sync/queue/retryPolicy.js';
import { Simulation } from './Simulation.js';
import { createStepRandom } from './createStepRandom.js';
import { findViolations } from './invariants/findViolations.js';
import { findViewErrors } from './invariants/phones.js';
import { STEPS, importLargeCatalogue } from './steps.js';

/** The time between two steps. Each phone's clock error is far less than half. */
const STEP_INTERVAL_MS = 4000;
const NETWORK_LATENCY_MS = 1000;
const MAX_MICROTASK_COUNT = 60;
const MAX_SYNC_COUNT = 5;

/** Lets a response be partly processed when the user's next action starts. */
async function yieldMicrotasks(count) {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

async function runStep(simulation, performStep, { phoneIndex, seed }) {
  const { clock, network, phones } = simulation;
  const phone = phones[phoneIndex % phones.length];
  const random = createStepRandom(seed);
  await clock.advanceTime(STEP_INTERVAL_MS - NETWORK_LATENCY_MS);
  if (phone.isKilled) {
    await phone.launchApp();
  }
  network.releaseResponses(random.isOneIn(2) ? phone : null);
  await yieldMicrotasks(random.pickInteger(0, MAX_MICROTASK_COUNT));
  await performStep({ simulation, phone, random });
  await clock.advanceTime(NETWORK_LATENCY_MS);
  // Otherwise the requests stay in flight during the next step.
  if (random.isOneIn(3)) {
    await network.deliverRequests(random);
  }
}

/** Signs `user` in on `phone`, and syncs until nothing of theirs is queued. */
async function drainQueue(simulation, phone, user, random) {
  await simulation.repairPhone(phone, random);
  for (let syncCount = 0; syncCount < MAX_SYNC_COUNT; syncCount += 1) {
    if (phone.engine?.userId !== user.id) {
      await simulation.startSignIn(phone, user);
    }
    await simulation.syncPhone(phone, random);
    const status = phone.engine?.getStatus();
    if (phone.isReady() && status.queueCount === 0 && !status.error) {
      break;
    }
  }
  simulation.readRefusals(phone);
}

/** Ends every fault, and lets every user collect what they left on any phone. */
async function settleSimulation(simulation, random) {
  const { backend, clock, firm, phones } = simulation;
  await backend.clearFailingChanges();
  phones.forEach(phone => phone.clearFaults());
  await clock.advanceTime(MAX_RETRY_DELAY_MS);
  for (const phone of phones) {
    await simulation.syncPhone(phone, random);
    if (phone.isReady()) {
      simulation.readRefusals(phone);
    }
    for (const user of firm.users) {
      if (phone.findStorageKeys(`${user.id}|queue/`).length > 0) {
        await drainQueue(simulation, phone, user, random);
      }
    }
  }
  for (const phone of phones) {
    const user = firm.users.find(({ id }) => id === phone.engine?.userId);
    await drainQueue(simulation, phone, user ?? phone.usualUser, random);
  }
}

/**
 * Runs one scenario in a new company, adding to `statistics`. Resolves to its
 * violations, each `{ invariant, message }`.
 */
export async function runScenario(server, scenario, statistics) {
  const simulation = await Simulation.create(server, scenario, statistics);
  const { steps, largeImportIndex } = scenario;
  const random = createStepRandom(steps[0].seed);
  await simulation.importOpeningStock();
  for (const phone of simulation.phones) {
    await phone.launchApp();
    await simulation.startSignIn(phone, phone.usualUser);
  }
  await simulation.network.deliverRequests(random);

  const viewErrors = new Set();
  for (const [index, step] of steps.entries()) {
    const [, performStep] = STEPS[step.name];
    await runStep(
      simulation,
      index === largeImportIndex ? importLargeCatalogue : performStep,
      step,
    );
    findViewErrors(simulation).forEach(message => viewErrors.add(message));
  }
  await settleSimulation(simulation, random);
  return findViolations(simulation, Array.from(viewErrors));
}
