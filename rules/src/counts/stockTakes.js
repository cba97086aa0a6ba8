import { z } from 'zod';
import { refuseConflict, refuseForbidden } from '../commands/Refusal.js';
import { idSchema, locationIdSchema } from '../commands/fields.js';
import { requireRow, requireUnusedId } from '../commands/guards.js';
import { AREA_ROLES, isOwnerOrManager } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { queryCountLines } from './countSheet.js';

export function requireOpenTake(rows, id) {
  const take = requireRow(rows, 'stockTakes', id);
  if (take.status !== 'open') {
    refuseConflict(
      'take_completed',
      'This stock take has been completed, so it cannot be changed.',
    );
  }
  return take;
}

export function getTakeOrderingKey(stockTakeId) {
  return `stock-take:${stockTakeId}`;
}

export function getTakeLocationName(rows, stockTakeId) {
  return rows.get('locations', rows.get('stockTakes', stockTakeId).locationId)
    .name;
}

export function canDiscardTake(user, take) {
  return take.status === 'open' && isOwnerOrManager(user, take.startedBy);
}

export const startStockTake = {
  route: { method: 'POST', path: '/stock-takes' },
  table: 'stockTakes',
  roles: AREA_ROLES.counts,
  schema: z.object({
    id: idSchema,
    locationId: locationIdSchema,
    kind: z
      .enum(['full', 'spot'], 'The kind must be full or spot.')
      .default('full'),
    blind: z.boolean('Say whether the count is blind.').default(false),
  }),

  listQueries(_rows, { id, locationId }) {
    return [queryByIds('stockTakes', id), queryByIds('locations', locationId)];
  },

  applyRule(rows, args, { user, at }) {
    requireRow(rows, 'locations', args.locationId);
    requireUnusedId(rows, 'stockTakes', args.id);
    const take = {
      ...args,
      status: 'open',
      startedBy: user.id,
      startedAt: at,
      completedBy: null,
      completedAt: null,
    };
    rows.put('stockTakes', take);
    return take;
  },

  listOrderingKeys(_rows, { id }) {
    return [getTakeOrderingKey(id)];
  },

  describeChange(rows, { locationId, kind }) {
    const { name } = rows.get('locations', locationId);
    return `Start a ${kind === 'spot' ? 'spot count' : 'stock take'} at ${name}`;
  },
};

export const discardStockTake = {
  route: { method: 'POST', path: '/stock-takes/:id/discard' },
  table: 'stockTakes',
  roles: AREA_ROLES.counts,
  schema: z.object({ id: idSchema }),

  listQueries(_rows, { id }) {
    return [queryByIds('stockTakes', id), queryCountLines(id)];
  },

  applyRule(rows, { id }, { user }) {
    const take = requireOpenTake(rows, id);
    if (!canDiscardTake(user, take)) {
      refuseForbidden(
        'Only the person who started this stock take, or a manager, can discard it.',
      );
    }
    rows
      .select(queryCountLines(id))
      .forEach(line => rows.remove('countLines', line));
    rows.remove('stockTakes', id);
    return { id };
  },

  listOrderingKeys(_rows, { id }) {
    return [getTakeOrderingKey(id)];
  },

  describeChange(rows, { id }) {
    return `Discard the stock take at ${getTakeLocationName(rows, id)}`;
  },
};
