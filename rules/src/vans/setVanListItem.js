import { z } from 'zod';
import { itemIdSchema, vanIdSchema } from '../commands/fields.js';
import { requireRow } from '../commands/guards.js';
import { deriveChangeRowId } from '../commands/ids.js';
import {
  formatQuantity,
  quantitySchema,
  requireQuantityFitsUnit,
} from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { listLevelQueries } from '../stock/changeLevel.js';
import { applyReorderRule } from '../stock/reorders.js';
import { getVanItemOrderingKey } from './vanEvents.js';

/** Sets an item's full level and applies the reorder rule. 0 unlists the item. */
export function setFullQuantity(
  rows,
  { vanId, itemId, fullQty, now, causeId },
) {
  if (fullQty === 0) {
    rows.remove('vanListItems', { vanId, itemId });
  } else {
    const addedAt = rows.get('vanListItems', { vanId, itemId })?.addedAt ?? now;
    rows.put('vanListItems', { vanId, itemId, fullQty, addedAt });
  }
  applyReorderRule(rows, { vanId, itemId, at: now, causeId });
}

export const setVanListItem = {
  route: { method: 'PATCH', path: '/vans/:vanId/list/:itemId' },
  table: 'vanListItems',
  roles: AREA_ROLES.manage,
  schema: z.object({
    vanId: vanIdSchema,
    itemId: itemIdSchema,
    fullQty: quantitySchema,
  }),

  listQueries(_rows, { vanId, itemId }, { now }) {
    return [
      queryByIds('vans', vanId),
      queryByIds('items', itemId),
      ...listLevelQueries({
        locationIds: [vanId],
        itemIds: [itemId],
        since: now,
      }),
    ];
  },

  applyRule(rows, args, context) {
    requireRow(rows, 'vans', args.vanId);
    requireQuantityFitsUnit(
      'fullQty',
      args.fullQty,
      requireRow(rows, 'items', args.itemId),
    );
    // Dated on arrival, so that no check made before then needs the new line.
    setFullQuantity(rows, {
      ...args,
      now: context.now,
      causeId: deriveChangeRowId(context),
    });
    return args;
  },

  listOrderingKeys(_rows, { vanId, itemId }) {
    return [getVanItemOrderingKey(vanId, itemId), `van-check:${vanId}`];
  },

  describeChange(rows, { vanId, itemId, fullQty }) {
    const { name } = rows.get('items', itemId);
    const { reg } = rows.get('vans', vanId);
    return fullQty === 0
      ? `Take ${name} off the van list of ${reg}`
      : `Set the full level of ${name} in ${reg} to ${formatQuantity(fullQty)}`;
  },
};
