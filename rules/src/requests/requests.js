import { z } from 'zod';
import {
  refuseConflict,
  refuseForbidden,
  refuseInvalid,
} from '../commands/Refusal.js';
import { describeItemQuantity } from '../commands/descriptions.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  itemIdSchema,
} from '../commands/fields.js';
import {
  requireManager,
  requireRow,
  requireUnusedId,
} from '../commands/guards.js';
import {
  positiveQuantitySchema,
  requireQuantityFitsUnit,
} from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { getLaterTime } from '../time.js';

const MAX_REQUEST_NOTE_LENGTH = 500;

/** Each status, and the statuses that a manager can move it to. */
export const REQUEST_TRANSITIONS = {
  raised: ['approved', 'rejected'],
  approved: ['picked'],
  picked: ['fulfilled'],
  fulfilled: [],
  rejected: [],
};

const editableFieldsSchema = z.object({
  itemId: itemIdSchema,
  qty: positiveQuantitySchema,
  neededBy: dateSchema.nullish(),
  note: createTextSchema({
    max: MAX_REQUEST_NOTE_LENGTH,
    label: 'The note',
  }).nullish(),
});

export function canEditRequest(user, request) {
  return request.userId === user.id && request.status === 'raised';
}

function listRequestOrderingKeys(_rows, { id }) {
  return [`request:${id}`];
}

function pickEdits(args) {
  const editedFields = Object.keys(editableFieldsSchema.shape).filter(
    field => args[field] !== undefined,
  );
  return Object.fromEntries(editedFields.map(field => [field, args[field]]));
}

function applyEdits(rows, request, edits) {
  const edited = { ...request, ...edits };
  requireQuantityFitsUnit(
    'qty',
    edited.qty,
    requireRow(rows, 'items', edited.itemId),
  );
  return { ...edited, note: edited.note || null };
}

function editRequest(rows, request, edits, user) {
  if (request.userId !== user.id) {
    refuseForbidden('Only the person who raised this request can edit it.');
  }
  if (!canEditRequest(user, request)) {
    refuseConflict(
      'request_locked',
      `This request has been ${request.status}, so it cannot be edited.`,
    );
  }
  return {
    ...applyEdits(rows, request, edits),
    revision: request.revision + 1,
  };
}

function changeRequestStatus(request, { status, revision }, user) {
  requireManager(user);
  if (!REQUEST_TRANSITIONS[request.status].includes(status)) {
    refuseConflict(
      'invalid_transition',
      `This request is ${request.status}, so it cannot be marked ${status}.`,
    );
  }
  if (revision !== undefined && revision !== request.revision) {
    refuseConflict(
      'request_changed',
      'This request has been edited since you saw it. Look at it again.',
    );
  }
  const at = request.updatedAt;
  return {
    ...request,
    status,
    timeline: [...request.timeline, { status, userId: user.id, at }],
    closedAt: REQUEST_TRANSITIONS[status].length === 0 ? at : null,
  };
}

function describeRequest(rows, { itemId, qty, note }) {
  const parts = describeItemQuantity(rows.get('items', itemId), qty);
  return note ? `${parts} (${note})` : parts;
}

export const raiseRequest = {
  route: { method: 'POST', path: '/requests' },
  table: 'requests',
  roles: AREA_ROLES.requests,
  schema: editableFieldsSchema.extend({ id: idSchema }),

  listQueries(_rows, { id, itemId }) {
    return [queryByIds('requests', id), queryByIds('items', itemId)];
  },

  applyRule(rows, args, { user, at }) {
    requireUnusedId(rows, 'requests', args.id);
    const emptyRequest = {
      id: args.id,
      userId: user.id,
      neededBy: null,
      status: 'raised',
      revision: 1,
      timeline: [{ status: 'raised', userId: user.id, at }],
      updatedAt: at,
      closedAt: null,
    };
    const request = applyEdits(rows, emptyRequest, pickEdits(args));
    rows.put('requests', request);
    return request;
  },

  listOrderingKeys: listRequestOrderingKeys,

  describeChange(rows, args) {
    return `Request ${describeRequest(rows, args)}`;
  },
};

export const updateRequest = {
  route: { method: 'PATCH', path: '/requests/:id' },
  table: 'requests',
  roles: AREA_ROLES.requests,
  schema: editableFieldsSchema.partial().extend({
    id: idSchema,
    status: z
      .enum(Object.keys(REQUEST_TRANSITIONS), 'That is not a request status.')
      .optional(),
    revision: z.int('The revision must be a whole number.').optional(),
  }),

  listQueries(rows, { id, itemId }) {
    return [
      queryByIds('requests', id),
      queryByIds('items', itemId ?? rows.get('requests', id)?.itemId),
    ];
  },

  applyRule(rows, args, { user, at }) {
    const storedRequest = requireRow(rows, 'requests', args.id);
    const edits = pickEdits(args);
    const hasEdits = Object.keys(edits).length > 0;
    if (hasEdits === Boolean(args.status)) {
      refuseInvalid(
        'status',
        'Change either the status or the details of the request.',
      );
    }
    const dated = {
      ...storedRequest,
      updatedAt: getLaterTime(storedRequest.updatedAt, at),
    };
    const request = hasEdits
      ? editRequest(rows, dated, edits, user)
      : changeRequestStatus(dated, args, user);
    rows.put('requests', request);
    return request;
  },

  listOrderingKeys: listRequestOrderingKeys,

  describeChange(rows, args) {
    const summary = describeRequest(rows, {
      ...rows.get('requests', args.id),
      ...pickEdits(args),
    });
    return args.status
      ? `Mark the request for ${summary} as ${args.status}`
      : `Change a request to ${summary}`;
  },
};
