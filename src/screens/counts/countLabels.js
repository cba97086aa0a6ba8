export const TAKE_KIND_LABELS = { full: 'Stock take', spot: 'Spot count' };

/** "stock take" or "spot count", for use within a sentence. */
export function getTakeNoun(take) {
  return TAKE_KIND_LABELS[take.kind].toLowerCase();
}

export function describeTakeKind(take) {
  return `${TAKE_KIND_LABELS[take.kind]}${take.blind ? ' · Blind' : ''}`;
}

export function getVarianceTone(variance) {
  return variance < 0 ? 'danger' : 'info';
}
