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
 * A step is one event or count: the movements that share a sourceId, which
 * are the original entry, its corrections and its balancing.
 */

const BALANCING_REASONS = ['balance', 'import_balance'];

export function getLevelQuantity(rows, locationId, itemId) {
  return rows.get('stockLevels', { locationId, itemId })?.quantity ?? 0;
}

/**
 * Whether a desk figure changed the level after `at`. No count dated `at` may
 * then be applied or undone: a figure stored as a delta would be added to it.
 */
export function hasLaterDeskFigure(rows, { locationId, itemId, at }) {
  const level = rows.get('stockLevels', { locationId, itemId });
  return Boolean(level?.importedAt) && level.importedAt > at;
}

function addMovementToStep(step, movement) {
  step.recordedDelta = addQuantities(step.recordedDelta, movement.delta);
  if (movement.reason === 'zeroed_undone') {
    step.setTo = null;
  } else if (movement.reason === 'ticked') {
    step.lowerBound = movement.setTo;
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
        lowerBound: null,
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
      step.setTo ??
      Math.max(step.lowerBound ?? 0, addQuantities(before, step.physicalDelta));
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
 * entry short. A later count or tick saw what was really there, so it limits
 * how far the levels after it would fall.
 */
export function getAvailableQuantity(rows, { locationId, itemId, at }) {
  let available = getQuantityAt(rows, { locationId, itemId, at });
  const laterSteps = listStepsSince(rows, { locationId, itemId, at }).filter(
    step => step.at > at,
  );
  let maxDecrease = Infinity;
  for (const step of laterSteps) {
    const observedQuantity = step.setTo ?? step.lowerBound;
    if (observedQuantity !== null) {
      const surplus = subtractQuantities(step.after, observedQuantity);
      maxDecrease = Math.min(maxDecrease, surplus);
    }
    if (step.after < maxDecrease) {
      available = Math.min(available, step.after);
    }
  }
  return available;
}
