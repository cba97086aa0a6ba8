import { formatQuantity } from '../quantities.js';
import { isDecimalUnit } from '../units.js';

/** Returns "2 × 15mm Elbow", or "1.5 m of 15mm Copper Tube". */
export function describeItemQuantity(item, quantity) {
  return isDecimalUnit(item.unit)
    ? `${formatQuantity(quantity, item.unit)} of ${item.name}`
    : `${formatQuantity(quantity)} × ${item.name}`;
}
