import {
  addQuantities,
  subtractQuantities,
  sumQuantities,
} from '../quantities.js';
import { compareTimes } from '../time.js';

/*
 * The ledger's invariant: for every time T, a level's movements dated up to T
 * sum to what the level was at T. So the level at any past time follows from
 * the current level and the later movements alone.
 *
 * A step is one thing that happened: the movements that share a sourceId, which
 * are the original entry, its corrections and its balancing.
 */

const BALANCING_REASONS = ['balance', 'import_balance'];

export function getLevelQuantity(rows, locationId, itemId) {
  return rows.get('stockLevels', { locationId, itemId })?.quantity ?? 0;
}

function addMovementToStep(step, movement) {
  step.recordedDelta = addQuantities(step.recordedDelta, movement.delta);
  if (movement.reason === 'zeroed_undone') {
    step.setTo = null;
  } else if (movement.setTo !== null) {
    step.setTo = movement.setTo;
  } else if (!BALANCING_REASONS.includes(movement.reason)) {
    step.physicalDelta = addQuantities(step.physicalDelta, movement.delta);
  }
}

/** Groups movements into steps, in the order in which they happened. */
export function groupIntoSteps(movements) {
  const stepsByKey = new Map();
  const sorted = [...movements].sort(
    (a, b) => compareTimes(a.at, b.at) || a.sequence - b.sequence,
  );
  for (const movement of sorted) {
    const { sourceId, at, reason } = movement;
    const stepKey = `${sourceId}:${at}`;
    if (!stepsByKey.has(stepKey)) {
      stepsByKey.set(stepKey, {
        sourceId,
        at,
        reason,
        setTo: null,
        physicalDelta: 0,
        recordedDelta: 0,
      });
    }
    addMovementToStep(stepsByKey.get(stepKey), movement);
  }
  return Array.from(stepsByKey.values());
}

/** Returns `steps`, each with the true level `before` and `after` it. */
export function replaySteps(openingQuantity, steps) {
  let quantity = openingQuantity;
  return steps.map(step => {
    const before = quantity;
    quantity =
      step.setTo ?? Math.max(0, addQuantities(before, step.physicalDelta));
    return { ...step, before, after: quantity };
  });
}

/** Returns the movements dated `at` or later, and the level before them. */
export function readLedgerSince(rows, { locationId, itemId, at }) {
  const level = rows.get('stockLevels', { locationId, itemId });
  // Most changes are newer than the whole ledger and need no movements.
  const movements =
    level && level.updatedAt >= at
      ? rows.select({
          table: 'movements',
          where: { itemId, locationId },
          since: at,
        })
      : [];
  const movedSince = sumQuantities(movements.map(movement => movement.delta));
  return {
    movements,
    openingQuantity: subtractQuantities(level?.quantity ?? 0, movedSince),
  };
}

/** Returns the level as it was at `at`, after any movement of that instant. */
export function getQuantityAt(rows, { locationId, itemId, at }) {
  const { movements, openingQuantity } = readLedgerSince(rows, {
    locationId,
    itemId,
    at,
  });
  const simultaneous = movements.filter(movement => movement.at === at);
  return sumQuantities([
    openingQuantity,
    ...simultaneous.map(movement => movement.delta),
  ]);
}

export function listStepsSince(rows, { locationId, itemId, at }) {
  const { movements, openingQuantity } = readLedgerSince(rows, {
    locationId,
    itemId,
    at,
  });
  return replaySteps(openingQuantity, groupIntoSteps(movements));
}

/**
 * Returns how much could have been taken out at `at` without leaving a later
 * entry short. A later count ends the search, as it saw what was really there.
 */
export function getAvailableQuantity(rows, { locationId, itemId, at }) {
  let available = getQuantityAt(rows, { locationId, itemId, at });
  const laterSteps = listStepsSince(rows, { locationId, itemId, at }).filter(
    step => step.at > at,
  );
  for (const step of laterSteps) {
    if (step.setTo !== null) {
      break;
    }
    available = Math.min(available, step.after);
  }
  return available;
}
