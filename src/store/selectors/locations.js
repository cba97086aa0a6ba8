import { compareText } from '../../utils/compareText.js';

const KIND_RANKS = { shop: 0, yard: 1, van: 2 };

export const LOCATION_KIND_LABELS = { shop: 'Shop', yard: 'Yard', van: 'Van' };

/** Shops, then yards, then vans, each by name. */
export function compareLocations(first, second) {
  return (
    KIND_RANKS[first.kind] - KIND_RANKS[second.kind] ||
    compareText(first.name, second.name)
  );
}

export function selectActiveLocations(rows) {
  return rows
    .select({ table: 'locations', where: { active: true } })
    .sort(compareLocations);
}
