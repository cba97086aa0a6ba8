import { AREA_ROLES, ROLES } from '../roles.js';

/**
 * The rows that the rules read and write. Every field is always present; a
 * type ending in `?` may be null. A `time` is an ISO 8601 UTC string with
 * milliseconds, so times compare as strings.
 *
 * - `key`: the fields that identify a row within a company.
 * - `roles`: the roles that may read the table.
 * - `ownerField`: only that user and managers may read the row.
 * - `retention`: a phone keeps a row while `field` is null or under `days` old.
 * - `serverOnly`: rows whose `field` is one of `values` are not synced.
 */
export const TABLES = {
  companies: {
    key: ['id'],
    roles: ROLES,
    fields: { id: 'uuid', name: 'text', timeZone: 'text' },
  },
  users: {
    key: ['id'],
    roles: ROLES,
    fields: {
      id: 'uuid',
      displayName: 'text',
      role: 'text',
      vanId: 'uuid?',
      temporaryVanId: 'uuid?',
      temporaryVanDate: 'date?',
      active: 'boolean',
    },
  },
  locations: {
    key: ['id'],
    roles: ROLES,
    // kind: shop, yard or van. A van's location is active while the van is.
    fields: { id: 'uuid', name: 'text', kind: 'text', active: 'boolean' },
  },
  items: {
    key: ['id'],
    roles: ROLES,
    fields: {
      id: 'uuid',
      sku: 'text',
      barcode: 'text?',
      name: 'text',
      unit: 'text',
      active: 'boolean',
    },
  },
  itemBarcodes: {
    key: ['barcode'],
    roles: ROLES,
    fields: {
      barcode: 'text', // The result of normalizeBarcode.
      itemId: 'uuid',
      packSize: 'quantity',
    },
  },
  stockLevels: {
    key: ['locationId', 'itemId'],
    roles: ROLES,
    fields: {
      locationId: 'uuid',
      itemId: 'uuid',
      quantity: 'quantity',
      movementCount: 'integer',
      updatedAt: 'time',
      countedAt: 'time?',
      importedAt: 'time?', // When a desk figure last changed the level.
    },
  },
  movements: {
    key: ['locationId', 'itemId', 'sequence'],
    roles: ROLES,
    retention: { field: 'at', days: 14 },
    serverOnly: { field: 'reason', values: ['import', 'import_balance'] },
    fields: {
      locationId: 'uuid',
      itemId: 'uuid',
      sequence: 'integer', // Arrival order within one level, from 1.
      delta: 'quantity',
      setTo: 'quantity?', // The figure of a count, a tick or a desk import.
      // use, load, return, give, correction, count, ticked, zeroed,
      // zeroed_undone, balance, import or import_balance.
      reason: 'text',
      userId: 'uuid?',
      at: 'time',
      sourceId: 'uuid', // The van event, stock take, van check or import.
    },
  },
  vans: {
    key: ['id'],
    roles: AREA_ROLES.van,
    fields: {
      id: 'uuid',
      reg: 'text',
      locationId: 'uuid', // Equal to id: a van and its location share one.
      loadingEnabled: 'boolean',
      active: 'boolean',
    },
  },
  vanListItems: {
    key: ['vanId', 'itemId'],
    roles: AREA_ROLES.van,
    fields: {
      vanId: 'uuid',
      itemId: 'uuid',
      fullQty: 'quantity',
      addedAt: 'time',
    },
  },
  vanChecks: {
    key: ['vanId', 'date'],
    roles: AREA_ROLES.van,
    retention: { field: 'at', days: 4 },
    fields: {
      id: 'uuid',
      vanId: 'uuid',
      date: 'date',
      userId: 'uuid',
      at: 'time',
      lines: 'json', // [{ itemId, present, fullQty, assumed }]
      shortCount: 'integer',
      matchedAt: 'time?', // When the box was corrected to match.
    },
  },
  vanEvents: {
    key: ['id'],
    roles: AREA_ROLES.van,
    retention: { field: 'at', days: 30 },
    fields: {
      id: 'uuid',
      vanId: 'uuid',
      kind: 'text', // load, use, return, give, receive, correction or count.
      itemId: 'uuid',
      qty: 'quantity',
      jobRef: 'text?',
      userId: 'uuid',
      at: 'time',
      fromLocationId: 'uuid?', // On load and receive.
      toLocationId: 'uuid?', // On return and give.
      correctsId: 'uuid?', // On correction: the original event.
      previousQty: 'quantity?', // On correction and count.
      correctedQty: 'quantity?', // On a corrected event: its current values.
      correctedJobRef: 'text?',
    },
  },
  jobs: {
    key: ['jobKey'],
    roles: AREA_ROLES.manage,
    retention: { field: 'lastUsedAt', days: 30 },
    fields: {
      jobKey: 'text', // The result of getJobKey.
      jobRef: 'text',
      parts: 'json', // [{ itemId, qty }]: totals over the job's whole life.
      lastUsedAt: 'time',
    },
  },
  reorders: {
    key: ['id'],
    roles: AREA_ROLES.van,
    retention: { field: 'settledAt', days: 14 },
    fields: {
      id: 'uuid',
      vanId: 'uuid',
      itemId: 'uuid',
      qtyNeeded: 'quantity',
      status: 'text', // open or ordered.
      createdAt: 'time',
      qtyOrdered: 'quantity?',
      orderedAt: 'time?',
      orderedBy: 'uuid?',
      deliveries: 'json', // [{ at, qty }]: the loads set against the order.
      settledAt: 'time?', // When nothing was left on order.
    },
  },
  stockTakes: {
    key: ['id'],
    roles: AREA_ROLES.counts,
    retention: { field: 'completedAt', days: 30 },
    fields: {
      id: 'uuid',
      locationId: 'uuid',
      status: 'text', // open or completed.
      kind: 'text', // full or spot.
      blind: 'boolean',
      startedBy: 'uuid',
      startedAt: 'time',
      completedBy: 'uuid?',
      completedAt: 'time?',
    },
  },
  countLines: {
    key: ['stockTakeId', 'itemId'],
    roles: AREA_ROLES.counts,
    retention: { field: 'settledAt', days: 30 },
    fields: {
      id: 'uuid', // The id of its latest count.
      stockTakeId: 'uuid',
      itemId: 'uuid',
      counted: 'quantity',
      expected: 'quantity',
      countedBy: 'uuid',
      countedAt: 'time',
      // [{ id, counted, countedBy, countedAt, isOverlapping }]. Two or more
      // are a conflict.
      counts: 'json',
      // Set at completion: counted, zeroed, counted_elsewhere or desk_stands.
      outcome: 'text?',
      settledAt: 'time?',
    },
  },
  tools: {
    key: ['id'],
    roles: AREA_ROLES.tools,
    fields: {
      id: 'uuid',
      name: 'text',
      assetTag: 'text',
      status: 'text', // available, out or out_of_service.
      holderId: 'uuid?',
      loanId: 'uuid?', // The open loan.
      fault: 'text?',
      attentionNote: 'text?',
      dueDate: 'date?', // Next test or calibration.
      active: 'boolean',
    },
  },
  toolLoans: {
    key: ['id'],
    roles: AREA_ROLES.tools,
    retention: { field: 'inAt', days: 30 },
    fields: {
      id: 'uuid',
      toolId: 'uuid',
      userId: 'uuid',
      outAt: 'time',
      inAt: 'time?',
      usable: 'boolean?',
    },
  },
  toolEvents: {
    key: ['id'],
    roles: AREA_ROLES.tools,
    retention: { field: 'at', days: 30 },
    fields: {
      id: 'uuid',
      toolId: 'uuid',
      // book_out, book_in, hand_over, flag, clear_flag, clear_fault or
      // set_due_date.
      kind: 'text',
      userId: 'uuid',
      at: 'time',
      note: 'text?', // The fault, the flag's note or the due date.
      toUserId: 'uuid?', // On hand_over.
    },
  },
  requests: {
    key: ['id'],
    roles: AREA_ROLES.requests,
    ownerField: 'userId',
    retention: { field: 'closedAt', days: 90 },
    fields: {
      id: 'uuid',
      userId: 'uuid',
      itemId: 'uuid',
      qty: 'quantity',
      neededBy: 'date?',
      note: 'text?',
      status: 'text', // raised, approved, picked, fulfilled or rejected.
      revision: 'integer', // From 1; each edit adds 1.
      timeline: 'json', // [{ status, userId, at }]
      updatedAt: 'time',
      closedAt: 'time?',
    },
  },
};
