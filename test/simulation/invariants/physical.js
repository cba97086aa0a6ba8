import { selectMovements, sumThousandths } from './stock.js';

/** Half the interval between steps: whatever a step did is dated within this. */
const TOLERANCE_MS = 2000;

/** Returns the times at which stock moved and the records do not say so. */
function listMisrecordedTimes({ history }, { simulation, eventsById }) {
  const { quantitiesByEventId } = simulation.physicalStock;
  return history
    .filter(
      ({ isUnrecorded, eventId }) =>
        isUnrecorded ||
        eventsById.get(eventId)?.qty !== quantitiesByEventId.get(eventId),
    )
    .map(({ atMs }) => atMs);
}

/**
 * An event that was refused, discarded or left mistyped makes a level unknown
 * until its next count. At all other times it has to be right.
 */
function findLevelMismatch(level, state) {
  const { clock, statistics } = state.simulation;
  const movements = selectMovements(state.rows, level).map(movement => ({
    ...movement,
    // Compares as the time of the step that made it, or up to one step less.
    atMs: Date.parse(movement.at) - TOLERANCE_MS,
  }));
  const misrecordedTimes = listMisrecordedTimes(level, state);
  const thousandthsByTime = new Map([
    ...level.history.map(({ atMs, thousandths }) => [atMs, thousandths]),
    [clock.nowMs, level.thousandths],
  ]);
  for (const [sampleMs, expected] of thousandthsByTime) {
    const earlierMovements = movements.filter(({ atMs }) => atMs <= sampleMs);
    const lastErrorMs = misrecordedTimes.findLast(atMs => atMs <= sampleMs);
    const isKnown =
      lastErrorMs === undefined ||
      earlierMovements.some(
        ({ reason, atMs }) => reason === 'count' && atMs > lastErrorMs,
      );
    statistics.totals.addCount(isKnown ? 'levelsCompared' : 'levelsUnknown');
    const actual = sumThousandths(earlierMovements, 'delta');
    if (isKnown && actual !== expected) {
      const lastMovements = earlierMovements
        .sort((a, b) => a.atMs - b.atMs || a.sequence - b.sequence)
        .slice(-8)
        .map(
          each => `#${each.sequence} ${each.at} ${each.reason} ${each.delta}`,
        );
      return `Item ${level.itemId} at ${level.locationId} was ${actual / 1000} at ${new Date(sampleMs).toISOString()}, expected ${expected / 1000}. Last movements: ${lastMovements.join('; ')}`;
    }
  }
  return null;
}

/** In a truthful run, each level's whole history equals the physical stock's. */
export function findPhysicalMismatches(state) {
  const { isTruthful, physicalStock } = state.simulation;
  const levels = isTruthful ? physicalStock.levelsByKey.values() : [];
  return Array.from(levels).flatMap(
    level => findLevelMismatch(level, state) ?? [],
  );
}
