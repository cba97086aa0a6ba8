import { formatQuantity, getCorrectedValues } from '@brimful/rules';

const COUNT_REASONS = ['count', 'ticked', 'zeroed', 'zeroed_undone'];

function describeUse({ event }) {
  return {
    title: event
      ? `Used on job ${getCorrectedValues(event).jobRef}`
      : 'Used on a job',
  };
}

function describeLoad({ delta, otherLocation }) {
  if (delta < 0) {
    return { title: `Loaded into ${otherLocation?.name ?? 'a van'}` };
  }
  return {
    title: otherLocation ? `Loaded from ${otherLocation.name}` : 'Loaded',
  };
}

function describeReturn({ delta, otherLocation }) {
  return {
    title:
      delta < 0
        ? `Returned to ${otherLocation?.name ?? 'stores'}`
        : `Returned from ${otherLocation?.name ?? 'a van'}`,
  };
}

function describeGive({ delta, otherLocation }) {
  const vanName = otherLocation?.name ?? 'another van';
  return {
    title: delta < 0 ? `Given to ${vanName}` : `Received from ${vanName}`,
  };
}

function explainBalance({ delta, causeReason }) {
  if (!causeReason) {
    return undefined;
  }
  if (COUNT_REASONS.includes(causeReason)) {
    return 'Keeps the level in line with what was counted.';
  }
  return delta > 0
    ? 'More was taken than the records showed, and a level can’t go below 0.'
    : 'Takes back an adjustment that is no longer needed.';
}

const DESCRIBERS_BY_REASON = {
  use: describeUse,
  load: describeLoad,
  return: describeReturn,
  give: describeGive,
  correction: () => ({
    title: 'Correction',
    note: 'Puts right the quantity that was first entered.',
  }),
  count: ({ setTo }) => ({ title: `Counted as ${formatQuantity(setTo)}` }),
  ticked: ({ setTo }) => ({
    title: 'Ticked in a van check',
    note: `At least ${formatQuantity(setTo)} on the van.`,
  }),
  zeroed: () => ({
    title: 'Set to 0',
    note: 'Left uncounted in a stock take.',
  }),
  zeroed_undone: () => ({
    title: 'Set to 0 undone',
    note: 'It was counted in another stock take.',
  }),
  balance: details => ({ title: 'Adjustment', note: explainBalance(details) }),
  import: ({ setTo }) => ({
    title: `Set to ${formatQuantity(setTo)} from the desk system`,
  }),
  import_balance: () => ({
    title: 'Adjustment',
    note: 'Keeps the level in line with the desk system’s figure.',
  }),
};

/**
 * Returns `{ title, note? }` in the user's words. `context` is the result of
 * selectMovementContext, with the `causeReason` of the entry that a balancing
 * movement belongs to, if that entry has been loaded.
 */
export function describeMovement(movement, context) {
  const describe = DESCRIBERS_BY_REASON[movement.reason];
  // A newer server can send reasons that this release does not have.
  return describe?.({ ...movement, ...context }) ?? { title: 'Level changed' };
}

/** Returns the reason of each original entry in `movements`, by `sourceId`. */
export function indexCauseReasons(movements) {
  return new Map(
    movements
      .filter(({ reason }) => reason !== 'balance')
      .map(({ sourceId, reason }) => [sourceId, reason]),
  );
}
