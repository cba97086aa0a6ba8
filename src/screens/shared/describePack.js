import { formatQuantity, isDecimalUnit } from '@brimful/rules';

/** Returns "Pack of 10", or "Pack of 3 m". */
export function describePack(packSize, unit) {
  return `Pack of ${formatQuantity(packSize, isDecimalUnit(unit) ? unit : '')}`;
}
