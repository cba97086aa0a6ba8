import { ROLES, canAccessArea } from '@brimful/rules';
import * as counts from './countChanges.js';
import * as requests from './requestChanges.js';
import * as tools from './toolChanges.js';
import * as vans from './vanChanges.js';

/** `[weight, builder]` pairs. A builder returns the requests of one save. */
const BUILDERS_BY_AREA = {
  van: [
    [10, vans.buildUse],
    [10, vans.buildLoad],
    [2, vans.buildReturn],
    [2, vans.buildGive],
    [4, vans.buildCorrection],
    [1, vans.buildVanCheck],
    [2, vans.buildMatchedVanCheck],
    [1, vans.buildMatch],
    [1, vans.buildVanChoice],
  ],
  tools: [
    [6, tools.buildToolTransition],
    [1, tools.buildToolFlag],
  ],
  requests: [
    [1, requests.buildStockRequest],
    [1, requests.buildRequestEdit],
  ],
  counts: [
    [5, counts.buildTakeStart],
    [12, counts.buildCount],
    [3, counts.buildTakeCompletion],
    [1, counts.buildTakeDiscard],
    [1, counts.buildBarcodeEdit],
  ],
  manage: [
    [4, vans.buildMarkOrdered],
    [3, vans.buildVanListEdit],
    [1, vans.buildVanUpdate],
    [1, vans.buildVanAssignment],
    [1, tools.buildFlagClearance],
    [1, tools.buildDueDateEdit],
    [5, requests.buildRequestTransition],
  ],
};

function listWeightedBuilders(role) {
  return Object.entries(BUILDERS_BY_AREA)
    .filter(([area]) => canAccessArea(role, area))
    .flatMap(([, builders]) => builders)
    .flatMap(([weight, builder]) => Array(weight).fill(builder));
}

const BUILDERS_BY_ROLE = Object.fromEntries(
  ROLES.map(role => [role, listWeightedBuilders(role)]),
);

/** Returns one save's requests, chosen from what `engine` shows its user. */
export function buildRequests(simulation, engine, random) {
  const { firm, physicalStock, isTruthful } = simulation;
  const { rows } = engine;
  const user = rows.get('users', engine.userId);
  const buildSave = random.pickElement(BUILDERS_BY_ROLE[user.role]);
  return buildSave({
    rows,
    user,
    firm,
    random,
    physicalStock,
    isTruthful,
    now: engine.getNow(),
    van: random.pickElement(firm.vans),
    createId: () => simulation.createId(),
    countStock: (locationId, item) =>
      isTruthful
        ? physicalStock.getQuantity(locationId, item.id)
        : random.pickInteger(0, 12),
  });
}
