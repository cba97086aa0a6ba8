import { formatQuantity, isDecimalUnit } from '@brimful/rules';

/** Returns "4", or "4.5 m": only a measured item shows its unit. */
export function formatItemQuantity(item, quantity) {
  return formatQuantity(quantity, isDecimalUnit(item.unit) ? item.unit : null);
}

/** Returns "4 of 6" for a box line, or "4" for an item off the van list. */
export function formatBoxQuantity({ item, inBox, fullQty }) {
  return fullQty === null
    ? formatItemQuantity(item, inBox)
    : `${formatQuantity(inBox)} of ${formatItemQuantity(item, fullQty)}`;
}

/** Returns "4 of 6 in box". A no-break space keeps the last two words together. */
export function describeBoxQuantity(line) {
  return `${formatBoxQuantity(line)} in\u00a0box`;
}
