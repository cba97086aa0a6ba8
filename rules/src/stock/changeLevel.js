import { subtractQuantities } from '../quantities.js';
import { getLaterTime } from '../time.js';
import {
  getQuantityAt,
  groupIntoSteps,
  readLedgerSince,
  replaySteps,
} from './ledger.js';
import { applyReorderRule, replayDeliveries } from './reorders.js';

const COUNT_REASONS = ['count', 'zeroed'];

/**
 * The queries for every row that changeLevel reads, for entries dated `since`
 * or later. Without `itemIds` they cover every item at the locations.
 */
export function listLevelQueries({ locationIds, itemIds, since }) {
  const locationId = locationIds.filter(Boolean);
  const ofItems = itemIds ? { itemId: itemIds } : {};
  const atLocation = { ...ofItems, locationId };
  const inVan = { ...ofItems, vanId: locationId };
  return [
    { table: 'stockLevels', where: atLocation },
    { table: 'movements', where: atLocation, since },
    { table: 'vanListItems', where: inVan },
    { table: 'reorders', where: inVan, since },
  ];
}

function createEmptyLevel({ locationId, itemId, at }) {
  return {
    locationId,
    itemId,
    quantity: 0,
    movementCount: 0,
    updatedAt: at,
    countedAt: null,
    importedAt: null,
  };
}

/** The movements that make each step's recorded delta match its true effect. */
function listBalancingMovements(steps, cause) {
  return steps
    .map(step => ({
      delta: subtractQuantities(
        subtractQuantities(step.after, step.before),
        step.recordedDelta,
      ),
      reason: step.reason === 'import' ? 'import_balance' : 'balance',
      at: step.at,
      sourceId: step.sourceId,
    }))
    .filter(({ delta }) => delta !== 0)
    .map((fields, index) => ({
      ...cause,
      ...fields,
      setTo: null,
      sequence: cause.sequence + index + 1,
    }));
}

/**
 * The only function that changes a level. It appends the entry's movement and
 * any balancing movements, then applies the reorder rule.
 *
 * The entry has either `delta` (stock moved) or `setTo` (a count or a desk
 * figure). With the reason 'ticked' it has both, and `setTo` is a lower bound.
 * To amend an earlier entry, pass its `at` and `sourceId`, and the id of the
 * amendment as `causeId`.
 *
 * @returns the entry's movement.
 */
export function changeLevel(rows, entry) {
  const {
    locationId,
    itemId,
    reason,
    userId,
    at,
    sourceId,
    setTo = null,
  } = entry;
  const level = rows.get('stockLevels', entry) ?? createEmptyLevel(entry);
  const delta =
    entry.delta ?? subtractQuantities(setTo, getQuantityAt(rows, entry));
  const sequence = level.movementCount + 1;
  const movement = {
    locationId,
    itemId,
    sequence,
    delta,
    setTo,
    reason,
    userId,
    at,
    sourceId,
  };

  const { movements, openingQuantity } = readLedgerSince(rows, entry);
  const steps = replaySteps(
    openingQuantity,
    groupIntoSteps([...movements, movement]),
  );
  const newMovements = [movement, ...listBalancingMovements(steps, movement)];
  newMovements.forEach(newMovement => rows.put('movements', newMovement));

  const updatedAt = getLaterTime(level.updatedAt, at);
  rows.put('stockLevels', {
    locationId,
    itemId,
    quantity: steps[steps.length - 1].after,
    movementCount: level.movementCount + newMovements.length,
    updatedAt,
    countedAt: COUNT_REASONS.includes(reason)
      ? getLaterTime(level.countedAt, at)
      : level.countedAt,
    importedAt: reason === 'import' ? at : level.importedAt,
  });

  if (rows.get('vanListItems', { vanId: locationId, itemId })) {
    replayDeliveries(rows, { vanId: locationId, itemId, since: at, steps });
    applyReorderRule(rows, {
      vanId: locationId,
      itemId,
      at: updatedAt,
      causeId: entry.causeId ?? sourceId,
    });
  }
  return movement;
}
