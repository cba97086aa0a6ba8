import { DAY_MS, ROLES } from '@brimful/rules';
import { MAX_RETRY_DELAY_MS } from '../../src/sync/queue/retryPolicy.js';
import { flushPromises } from '../support/FakeClock.js';
import { buildRequests } from './changes/buildRequests.js';

const OUTAGE_ATTEMPT_COUNT = 11;

/** A phone knows the true time only after a prompt pull on its current clock. */
async function calibrateClock({ simulation, phone, random }) {
  const { linkQuality } = phone;
  await simulation.syncPhone(phone, random);
  phone.linkQuality = linkQuality;
  phone.calibratedUserId = phone.engine?.userId;
}

async function saveChanges(step) {
  const { simulation, phone, random } = step;
  if (!phone.engine) {
    return simulation.startSignIn(phone, phone.usualUser);
  }
  if (simulation.isTruthful && phone.calibratedUserId !== phone.engine.userId) {
    await calibrateClock(step);
  }
  const saveCount = random.pickInteger(1, simulation.maxSavesPerStep);
  for (let index = 0; index < saveCount && phone.isReady(); index += 1) {
    const requests = buildRequests(simulation, phone.engine, random);
    if (requests.length > 0) {
      await simulation.saveRequests(phone, requests);
    }
  }
}

async function dismissRefusals({ simulation, phone }) {
  if (phone.isReady()) {
    const { engine } = phone;
    for (const { id } of simulation.readRefusals(phone)) {
      await engine.dismissRefusal(id);
    }
  }
}

async function discardChange({ simulation, phone, random }) {
  // The user reads the dependants after any pull in progress has been shown.
  await flushPromises();
  const { engine } = phone;
  const change =
    phone.isReady() && random.pickElement(engine.listQueuedChanges());
  if (!change) {
    return;
  }
  const namedChanges = [change, ...engine.listDependants(change.id)];
  const { problem } = await engine.discardChange(change.id);
  for (const { id } of problem ? [] : namedChanges) {
    simulation.journal.get(id).outcome = 'discarded';
  }
}

function retryQueue({ phone }) {
  phone.engine?.retryNow();
}

function changeConnection({ phone, random }) {
  phone.connection.setState(!random.isOneIn(2));
}

function changeLinkQuality({ phone, random }) {
  const qualities = ['good', 'good', 'good', 'poor', 'captivePortal', 'dead'];
  phone.linkQuality = random.pickElement(qualities);
}

function changeAppState({ phone, random }) {
  phone.foreground.setState(random.isOneIn(2));
}

/** Every queue is sent at once, which in a concurrent run makes them race. */
function reconnectAllPhones({ simulation }) {
  for (const phone of simulation.phones) {
    phone.linkQuality = 'good';
    phone.connection.setState(true);
    phone.engine?.refresh();
  }
}

/** Long enough without a response for the phone's changes to be marked failed. */
async function runOutage(step) {
  const { simulation, phone, random } = step;
  const { clock, network, faultTally } = simulation;
  await saveChanges(step);
  phone.linkQuality = 'dead';
  for (let attempt = 0; attempt < OUTAGE_ATTEMPT_COUNT; attempt += 1) {
    network.releaseResponses(phone);
    await clock.advanceTime(MAX_RETRY_DELAY_MS);
    await network.deliverRequests(random);
  }
  phone.linkQuality = 'good';
  if (phone.engine?.getStatus().failedCount > 0) {
    faultTally.addCount('tenFailedAttempts');
  }
}

async function failQueuedChange({ simulation, phone, random }) {
  const change = random.pickElement(phone.engine?.listQueuedChanges() ?? []);
  if (change) {
    await simulation.backend.failChange(change.id);
  }
}

function clearFailingChanges({ simulation }) {
  return simulation.backend.clearFailingChanges();
}

async function expireAccessTokens({ simulation, phone, random }) {
  simulation.faultTally.addCount('expiredAccessToken');
  phone.linkQuality = random.pickElement(['good', 'poor', 'noRefresh']);
  await simulation.backend.expireAccessTokens(phone.usualUser);
}

async function expireSessions({ simulation, phone }) {
  simulation.faultTally.addCount('expiredSession');
  await simulation.backend.expireGrants(phone.usualUser);
}

function pickKill(random, { method, maxCallCount }) {
  return {
    method,
    remainingCallCount: random.pickInteger(1, maxCallCount),
    isAfterCall: random.isOneIn(2),
  };
}

function scheduleKill({ phone, random }) {
  phone.scheduledKill = pickKill(random, { maxCallCount: 12 });
}

/** The new process may itself be killed while it starts. */
async function restartApp({ phone, random }) {
  const killRange = random.pickElement([
    { method: 'getAllKeys', maxCallCount: 3 },
    { maxCallCount: 12 },
    null,
  ]);
  phone.killApp();
  await phone.launchApp({
    scheduledKill: killRange && pickKill(random, killRange),
  });
}

function changeDiskSpace({ phone, random }) {
  phone.isDiskFull = !phone.isDiskFull && random.isOneIn(4);
}

function changeClock({ simulation, phone, random }) {
  const maxSkewMs = random.pickElement([60_000, DAY_MS / 8, 10 * DAY_MS]);
  simulation.faultTally.addCount('wrongClock');
  phone.clockSkewMs = random.pickInteger(-maxSkewMs, maxSkewMs);
  phone.calibratedUserId = null;
}

function skipTime({ simulation, random }) {
  const maxDurationMs = random.pickElement([DAY_MS / 24, DAY_MS, 10 * DAY_MS]);
  return simulation.clock.advanceTime(random.pickInteger(0, maxDurationMs));
}

async function changeUser(step) {
  const { simulation, phone, random } = step;
  const user = random.pickElement(simulation.firm.users);
  const { engine } = phone;
  if (engine?.getStatus().queueCount > 0 && engine.userId !== user.id) {
    simulation.faultTally.addCount('changedUserWithQueue');
  }
  if (random.isOneIn(4)) {
    scheduleKill(step);
  }
  await simulation.startSignIn(phone, user);
}

/** Returns a step that runs `importFile`, racing the phones in a concurrent run. */
function createImportStep(faultName, importFile) {
  return async function runImport({ simulation, random }) {
    const { backend, network, faultTally } = simulation;
    faultTally.addCount(faultName);
    await backend.updateServerTime();
    await Promise.all([
      importFile(simulation, random),
      network.isConcurrent && network.deliverRequests(random),
    ]);
  };
}

async function importLevels({ desk, firm, doesDeskPost }, random) {
  if (doesDeskPost && (!desk.hasPosted || random.isOneIn(2))) {
    await desk.postMovements();
  }
  desk.tradeAtShop(random.pickElement(firm.items), random.pickInteger(-8, 12));
  await desk.importLevels();
}

function importVanList({ desk, firm }, random) {
  const van = random.pickElement(firm.vans);
  return desk.importVanList(van, random.pickInteger(0, 12));
}

function importRole({ desk, firm }, random) {
  return desk.importRole(firm.otherEngineer, random.pickElement(ROLES));
}

export const importLargeCatalogue = createImportStep(
  'importedLargeCatalogue',
  ({ desk }) => desk.importLargeCatalogue(),
);

/** `[weight, step]` by name. A step takes `{ simulation, phone, random }`. */
export const STEPS = {
  saveChanges: [140, saveChanges],
  dismissRefusals: [4, dismissRefusals],
  discardChange: [2, discardChange],
  retryQueue: [4, retryQueue],
  changeConnection: [24, changeConnection],
  changeLinkQuality: [12, changeLinkQuality],
  changeAppState: [10, changeAppState],
  reconnectAllPhones: [4, reconnectAllPhones],
  runOutage: [1, runOutage],
  failQueuedChange: [3, failQueuedChange],
  clearFailingChanges: [6, clearFailingChanges],
  expireAccessTokens: [4, expireAccessTokens],
  expireSessions: [1, expireSessions],
  scheduleKill: [10, scheduleKill],
  restartApp: [6, restartApp],
  changeDiskSpace: [14, changeDiskSpace],
  changeClock: [4, changeClock],
  skipTime: [3, skipTime],
  changeUser: [3, changeUser],
  importLevels: [4, createImportStep('importedLevels', importLevels)],
  importVanList: [2, createImportStep('importedVanList', importVanList)],
  importRole: [1, createImportStep('importedRole', importRole)],
};
