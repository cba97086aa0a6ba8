import { z } from 'zod';
import {
  refuseConflict,
  refuseForbidden,
  refuseInvalid,
} from '../commands/Refusal.js';
import { describeItemQuantity } from '../commands/descriptions.js';
import { idSchema } from '../commands/fields.js';
import { requireRow, requireUnusedId } from '../commands/guards.js';
import {
  quantitySchema,
  requireQuantityFitsUnit,
  subtractQuantities,
} from '../quantities.js';
import { AREA_ROLES, isOwnerOrManager } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { listLevelQueries } from '../stock/changeLevel.js';
import { addPartsToJob, jobRefSchema, queryJobs } from './jobs.js';
import {
  createVanEvent,
  getCorrectedValues,
  getReceivingEventId,
  getVanItemOrderingKey,
  moveEventStock,
  requireQuantityInBox,
} from './vanEvents.js';

const CORRECTABLE_KINDS = ['use', 'load', 'return', 'give'];

export function canCorrectEvent(user, event) {
  return (
    CORRECTABLE_KINDS.includes(event.kind) &&
    isOwnerOrManager(user, event.userId)
  );
}

function getNewValues(original, args) {
  const current = getCorrectedValues(original);
  return {
    qty: args.qty ?? current.qty,
    jobRef: args.jobRef ?? current.jobRef,
  };
}

function requireValidCorrection(rows, original, args, user) {
  if (!CORRECTABLE_KINDS.includes(original.kind)) {
    refuseConflict(
      'not_correctable',
      'Only a use, load, return or give can be corrected.',
    );
  }
  if (!canCorrectEvent(user, original)) {
    refuseForbidden(
      'Only the person who made this entry, or a manager, can correct it.',
    );
  }
  if (args.jobRef && original.kind !== 'use') {
    refuseInvalid('jobRef', 'Only a used part has a job reference.');
  }
  const current = getCorrectedValues(original);
  const { qty, jobRef } = getNewValues(original, args);
  if (qty === current.qty && jobRef === current.jobRef) {
    refuseInvalid('qty', 'That is what the entry already says.');
  }
  requireQuantityFitsUnit(
    'qty',
    qty,
    requireRow(rows, 'items', original.itemId),
  );
  if (original.kind !== 'load') {
    requireQuantityInBox(rows, original, subtractQuantities(qty, current.qty));
  }
}

/** Adds the linked entry to the original's van history, and marks the original. */
function putCorrectionEvent(rows, original, fields) {
  const correction = createVanEvent({
    ...fields,
    kind: 'correction',
    vanId: original.vanId,
    itemId: original.itemId,
    correctsId: original.id,
    previousQty: getCorrectedValues(original).qty,
  });
  rows.put('vanEvents', correction);
  rows.put('vanEvents', {
    ...original,
    correctedQty: fields.qty,
    correctedJobRef: fields.jobRef,
  });
  return correction;
}

export const correctVanEvent = {
  route: { method: 'POST', path: '/van-events/:eventId/corrections' },
  table: 'vanEvents',
  roles: AREA_ROLES.van,
  schema: z.object({
    id: idSchema,
    eventId: idSchema,
    qty: quantitySchema.optional(),
    jobRef: jobRefSchema.optional(),
  }),

  listQueries(rows, { id, eventId, jobRef }) {
    const eventQuery = queryByIds(
      'vanEvents',
      id,
      eventId,
      getReceivingEventId(eventId),
    );
    const original = rows.get('vanEvents', eventId);
    if (!original) {
      return [eventQuery];
    }
    return [
      eventQuery,
      queryByIds('items', original.itemId),
      queryJobs(getCorrectedValues(original).jobRef, jobRef),
      ...listLevelQueries({
        locationIds: [
          original.vanId,
          original.fromLocationId,
          original.toLocationId,
        ],
        itemIds: [original.itemId],
        since: original.at,
      }),
    ];
  },

  applyRule(rows, args, { user, at }) {
    const original = requireRow(rows, 'vanEvents', args.eventId);
    requireUnusedId(rows, 'vanEvents', args.id);
    requireValidCorrection(rows, original, args, user);

    const current = getCorrectedValues(original);
    const corrected = getNewValues(original, args);
    const difference = subtractQuantities(corrected.qty, current.qty);
    if (difference !== 0) {
      moveEventStock(rows, original, {
        qty: difference,
        reason: 'correction',
        userId: user.id,
        causeId: args.id,
      });
    }
    if (original.kind === 'use') {
      addPartsToJob(rows, {
        ...original,
        jobRef: current.jobRef,
        qty: -current.qty,
      });
      addPartsToJob(rows, { ...original, ...corrected });
    }

    const fields = { ...corrected, userId: user.id, at };
    if (original.kind === 'give') {
      const received = requireRow(
        rows,
        'vanEvents',
        getReceivingEventId(original.id),
      );
      putCorrectionEvent(rows, received, {
        ...fields,
        id: getReceivingEventId(args.id),
      });
    }
    return putCorrectionEvent(rows, original, { ...fields, id: args.id });
  },

  listOrderingKeys(rows, { eventId }) {
    const { kind, vanId, toLocationId, itemId } = rows.get(
      'vanEvents',
      eventId,
    );
    const vanIds = kind === 'give' ? [vanId, toLocationId] : [vanId];
    return vanIds.map(id => getVanItemOrderingKey(id, itemId));
  },

  describeChange(rows, args) {
    const original = rows.get('vanEvents', args.eventId);
    const { qty, jobRef } = getNewValues(original, args);
    const parts = describeItemQuantity(rows.get('items', original.itemId), qty);
    return jobRef
      ? `Correct an entry to ${parts} on job ${jobRef}`
      : `Correct an entry to ${parts}`;
  },
};
