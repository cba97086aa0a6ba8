import { formatQuantity } from '@brimful/rules';

export const TAKE_KIND_LABELS = { full: 'Stock take', spot: 'Spot count' };

/** "stock take" or "spot count", for use within a sentence. */
export function getTakeNoun(take) {
  return TAKE_KIND_LABELS[take.kind].toLowerCase();
}

export function describeTakeKind(take) {
  return `${TAKE_KIND_LABELS[take.kind]}${take.blind ? ' · Blind' : ''}`;
}

/** Formats `variance` with its sign: "+2", "−4.5" or "0". */
export function formatVariance(variance) {
  return `${variance > 0 ? '+' : ''}${formatQuantity(variance)}`;
}

export function getVarianceTone(variance) {
  return variance < 0 ? 'danger' : 'info';
}
