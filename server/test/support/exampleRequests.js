import { randomUUID } from 'node:crypto';
import { createFirmClients, createVanChange } from './apiClient.js';

/** Resolves to createFirmClients' result, with `records` made in every area. */
export async function createActiveFirm(server) {
  const clients = await createFirmClients(server);
  const { firm, engineer, stores, manager } = clients;
  const itemId = firm.item.id;
  const saveNewRow = (client, command, args) =>
    client.saveChange(command, { id: randomUUID(), ...args });

  const event = await engineer.fetchBody(createVanChange(firm, 'use', 2));
  const take = await saveNewRow(stores, 'startStockTake', {
    locationId: firm.shop.id,
  });
  await saveNewRow(stores, 'saveCount', {
    stockTakeId: take.id,
    itemId,
    counted: 48,
  });
  await stores.saveChange('linkBarcode', { barcode: 'BOX-1', itemId });
  const records = {
    event,
    take,
    reorder: (await manager.fetchBody('/reorders')).rows[0],
    check: await saveNewRow(engineer, 'submitVanCheck', {
      vanId: firm.van.id,
      lines: [{ itemId, present: 3 }],
    }),
    loan: await saveNewRow(engineer, 'bookToolOut', { toolId: firm.tool.id }),
    request: await saveNewRow(engineer, 'raiseRequest', { itemId, qty: 2 }),
  };
  return { ...clients, records };
}

function listVanExamples({ firm, records }) {
  const vanId = firm.van.id;
  const itemId = firm.item.id;
  const createEvent = fields => ({
    id: randomUUID(),
    vanId,
    itemId,
    qty: 1,
    ...fields,
  });
  return {
    recordVanEvent: [
      createEvent({ kind: 'use', jobRef: 'J-7' }),
      createEvent({ kind: 'load', fromLocationId: firm.shop.id }),
      createEvent({ kind: 'return', toLocationId: firm.yard.id }),
      createEvent({ kind: 'give', toVanId: firm.otherVan.id }),
    ],
    correctVanEvent: [
      { id: randomUUID(), eventId: records.event.id, qty: 1, jobRef: 'J-8' },
    ],
    submitVanCheck: [
      {
        id: randomUUID(),
        vanId,
        lines: [{ itemId, present: 6, assumed: false }],
        listAsOf: records.check.at,
      },
    ],
    matchBoxToCheck: [{ id: records.check.id }],
    markReorderOrdered: [
      { id: records.reorder.id, status: 'ordered', qtyOrdered: 1 },
    ],
    setVanListItem: [
      { vanId, itemId, fullQty: 8 },
      { vanId, itemId, fullQty: 0 },
    ],
    updateVan: [{ id: vanId, loadingEnabled: false }],
    assignVan: [{ id: firm.otherEngineer.id, vanId }],
    chooseVanForToday: [{ vanId: firm.otherVan.id }],
  };
}

function listCountExamples({ firm, records: { take } }) {
  const itemId = firm.otherItem.id;
  return {
    startStockTake: [
      { id: randomUUID(), locationId: firm.yard.id, kind: 'spot', blind: true },
    ],
    saveCount: [
      {
        id: randomUUID(),
        stockTakeId: take.id,
        itemId,
        counted: 5,
        replaces: null,
      },
    ],
    completeStockTake: [
      { id: take.id, confirmedUncounted: [itemId, firm.decimalItem.id] },
    ],
    discardStockTake: [{ id: take.id }],
    linkBarcode: [{ barcode: 'BOX-2', itemId, packSize: 10 }],
    unlinkBarcode: [{ barcode: 'BOX-1' }],
  };
}

function listToolAndRequestExamples({ firm, records: { loan, request } }) {
  const { id } = firm.tool;
  const details = {
    itemId: firm.otherItem.id,
    qty: 3,
    neededBy: '2030-01-31',
    note: 'For the boiler job',
  };
  return {
    bookToolOut: [{ id: randomUUID(), toolId: firm.otherTool.id }],
    updateTool: [
      {
        id,
        action: 'book_in',
        loanId: loan.id,
        usable: false,
        fault: 'Chuck slipping',
      },
      {
        id,
        action: 'hand_over',
        loanId: loan.id,
        newLoanId: randomUUID(),
        toUserId: firm.otherEngineer.id,
      },
      { id, action: 'flag', note: 'Battery is weak' },
      { id, action: 'set_due_date', dueDate: '2030-01-31' },
    ],
    raiseRequest: [{ id: randomUUID(), ...details }],
    updateRequest: [
      { id: request.id, ...details },
      { id: request.id, status: 'approved', revision: 1 },
    ],
  };
}

/**
 * Returns `{ command, args, role }` for each form of each command. Each is
 * accepted from `role` if it is the first change to an active firm.
 */
export function listExampleChanges(activeFirm) {
  const argsByCommand = {
    ...listVanExamples(activeFirm),
    ...listCountExamples(activeFirm),
    ...listToolAndRequestExamples(activeFirm),
  };
  return Object.entries(argsByCommand).flatMap(([command, examples]) =>
    examples.map(args => {
      const isRequestEdit = command === 'updateRequest' && !args.status;
      return { command, args, role: isRequestEdit ? 'engineer' : 'manager' };
    }),
  );
}

/** Fills the `:id` of a read route with a row of the active firm. */
export function getExamplePath(routeUrl, { firm, records }) {
  const rowsByCollection = {
    catalogue: firm.item,
    'stock-takes': records.take,
    tools: firm.tool,
    vans: firm.van,
  };
  return routeUrl.replace(
    ':id',
    () => rowsByCollection[routeUrl.split('/')[1]].id,
  );
}

/** Returns the path, as a list of keys, of every value nested in `value`. */
export function listValuePaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.keys(value).flatMap(key => [
    [key],
    ...listValuePaths(value[key]).map(path => [key, ...path]),
  ]);
}

export function getValueAtPath(value, path) {
  return path.reduce((parent, key) => parent[key], value);
}

export function replaceValueAtPath(value, path, replacement) {
  const copy = structuredClone(value);
  getValueAtPath(copy, path.slice(0, -1))[path.at(-1)] = replacement;
  return copy;
}
