import { z } from 'zod';
import { refuseConflict } from '../commands/Refusal.js';
import { describeItemQuantity } from '../commands/descriptions.js';
import { idSchema } from '../commands/fields.js';
import { requireRow } from '../commands/guards.js';
import {
  positiveQuantitySchema,
  requireQuantityFitsUnit,
} from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { listLevelQueries } from '../stock/changeLevel.js';
import { listStepsSince } from '../stock/ledger.js';
import {
  applyReorderRule,
  getOrderPosition,
  replayDeliveries,
} from '../stock/reorders.js';
import { getVanItemOrderingKey } from './vanEvents.js';

function getQuantityOrdered(rows, entry, args) {
  return args.qtyOrdered ?? getOrderPosition(rows, entry).toOrder;
}

export const markReorderOrdered = {
  route: { method: 'PATCH', path: '/reorders/:id' },
  table: 'reorders',
  roles: AREA_ROLES.manage,
  schema: z.object({
    id: idSchema,
    status: z.literal('ordered', 'The status must be ordered.'),
    qtyOrdered: positiveQuantitySchema.optional(),
  }),

  listQueries(rows, { id }, { at }) {
    const entryQuery = queryByIds('reorders', id);
    const entry = rows.get('reorders', id);
    if (!entry) {
      return [entryQuery];
    }
    return [
      entryQuery,
      queryByIds('items', entry.itemId),
      ...listLevelQueries({
        locationIds: [entry.vanId],
        itemIds: [entry.itemId],
        since: at,
      }),
    ];
  },

  applyRule(rows, args, { user, at }) {
    const entry = requireRow(rows, 'reorders', args.id);
    const { id, vanId, itemId } = entry;
    const qtyOrdered = getQuantityOrdered(rows, entry, args);
    if (entry.status === 'ordered' || qtyOrdered === 0) {
      refuseConflict(
        'already_ordered',
        'This has already been marked as ordered.',
      );
    }
    requireQuantityFitsUnit(
      'qtyOrdered',
      qtyOrdered,
      requireRow(rows, 'items', itemId),
    );
    rows.put('reorders', {
      ...entry,
      status: 'ordered',
      qtyOrdered,
      orderedAt: at,
      orderedBy: user.id,
    });

    // An order marked with no signal may reach the server after its delivery.
    const steps = listStepsSince(rows, {
      locationId: vanId,
      itemId,
      at,
    });
    replayDeliveries(rows, { vanId, itemId, since: at, steps });

    // More may have been used than the screen showed: the rest stays listed.
    if (getOrderPosition(rows, entry).toOrder > 0) {
      applyReorderRule(rows, { vanId, itemId, at, causeId: id });
    }
    return rows.get('reorders', id);
  },

  listOrderingKeys(rows, { id }) {
    const { vanId, itemId } = rows.get('reorders', id);
    return [getVanItemOrderingKey(vanId, itemId)];
  },

  describeChange(rows, args) {
    const entry = rows.get('reorders', args.id);
    const parts = describeItemQuantity(
      rows.get('items', entry.itemId),
      getQuantityOrdered(rows, entry, args),
    );
    return `Mark ${parts} as ordered for ${rows.get('vans', entry.vanId).reg}`;
  },
};
