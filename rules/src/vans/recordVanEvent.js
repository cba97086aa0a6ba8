import { z } from 'zod';
import { refuseInvalid } from '../commands/Refusal.js';
import { describeItemQuantity } from '../commands/descriptions.js';
import {
  idSchema,
  itemIdSchema,
  locationIdSchema,
  vanIdSchema,
} from '../commands/fields.js';
import { requireRow, requireUnusedId } from '../commands/guards.js';
import {
  positiveQuantitySchema,
  requireQuantityFitsUnit,
} from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { listLevelQueries } from '../stock/changeLevel.js';
import { addPartsToJob, jobRefSchema, queryJobs } from './jobs.js';
import {
  createVanEvent,
  getReceivingEventId,
  getVanItemOrderingKey,
  moveEventStock,
  requireQuantityInBox,
} from './vanEvents.js';

const eventSchema = z.object({
  id: idSchema,
  vanId: vanIdSchema,
  itemId: itemIdSchema,
  qty: positiveQuantitySchema,
});

function requireOtherLocation(rows, args) {
  for (const field of ['fromLocationId', 'toLocationId']) {
    if (
      args[field] &&
      requireRow(rows, 'locations', args[field]).kind === 'van'
    ) {
      refuseInvalid(field, 'Choose a shop or a yard.');
    }
  }
  if (
    args.toVanId &&
    requireRow(rows, 'vans', args.toVanId).id === args.vanId
  ) {
    refuseInvalid('toVanId', 'Choose a different van.');
  }
}

export const recordVanEvent = {
  route: { method: 'POST', path: '/van-events' },
  table: 'vanEvents',
  roles: AREA_ROLES.van,
  schema: z.discriminatedUnion(
    'kind',
    [
      eventSchema.extend({ kind: z.literal('use'), jobRef: jobRefSchema }),
      eventSchema.extend({
        kind: z.literal('load'),
        fromLocationId: locationIdSchema.nullish(),
      }),
      eventSchema.extend({
        kind: z.literal('return'),
        toLocationId: locationIdSchema,
      }),
      eventSchema.extend({ kind: z.literal('give'), toVanId: vanIdSchema }),
    ],
    'The kind must be use, load, return or give.',
  ),

  listQueries(_rows, args, { at }) {
    const otherLocationId = args.fromLocationId ?? args.toLocationId;
    return [
      queryByIds('vans', args.vanId, args.toVanId),
      queryByIds('items', args.itemId),
      queryByIds('locations', otherLocationId),
      queryByIds('vanEvents', args.id),
      queryJobs(args.jobRef),
      ...listLevelQueries({
        locationIds: [args.vanId, args.toVanId, otherLocationId],
        itemIds: [args.itemId],
        since: at,
      }),
    ];
  },

  applyRule(rows, args, { user, at }) {
    const { toVanId, ...fields } = args;
    const { vanId, itemId, kind, qty } = args;
    requireRow(rows, 'vans', vanId);
    requireQuantityFitsUnit('qty', qty, requireRow(rows, 'items', itemId));
    requireOtherLocation(rows, args);
    requireUnusedId(rows, 'vanEvents', args.id);

    const toLocationId = args.toLocationId ?? toVanId ?? null;
    const fromLocationId = args.fromLocationId ?? null;
    const event = createVanEvent({
      ...fields,
      fromLocationId,
      toLocationId,
      userId: user.id,
      at,
    });
    if (kind !== 'load') {
      requireQuantityInBox(rows, event, qty);
    }
    rows.put('vanEvents', event);
    moveEventStock(rows, event, { qty, reason: kind, userId: user.id });

    if (kind === 'use') {
      addPartsToJob(rows, event);
    }
    if (kind === 'give') {
      rows.put('vanEvents', {
        ...event,
        id: getReceivingEventId(event.id),
        kind: 'receive',
        vanId: toVanId,
        fromLocationId: vanId,
        toLocationId: null,
      });
    }
    return event;
  },

  listOrderingKeys(_rows, { vanId, toVanId, itemId }) {
    return [vanId, toVanId]
      .filter(Boolean)
      .map(id => getVanItemOrderingKey(id, itemId));
  },

  describeChange(rows, args) {
    const parts = describeItemQuantity(
      rows.get('items', args.itemId),
      args.qty,
    );
    switch (args.kind) {
      case 'use':
        return `Use ${parts} on job ${args.jobRef}`;
      case 'load':
        return `Load ${parts} into ${rows.get('vans', args.vanId).reg}`;
      case 'return':
        return `Return ${parts} to ${rows.get('locations', args.toLocationId).name}`;
      default:
        return `Give ${parts} to ${rows.get('vans', args.toVanId).reg}`;
    }
  },
};
