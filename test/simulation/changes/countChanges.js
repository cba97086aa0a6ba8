import { hasCountConflict, listUncountedItemIds } from '@brimful/rules';

const MAX_OPEN_TAKE_COUNT = 3;
const MAX_ENTRY_AGE_MS = 60_000;

function listOpenTakes(rows) {
  return rows.select({ table: 'stockTakes', where: { status: 'open' } });
}

function getLine(rows, take, item) {
  return rows.get('countLines', { stockTakeId: take.id, itemId: item.id });
}

function buildCountRequest({ rows, createId }, take, item, fields) {
  const line = getLine(rows, take, item);
  return {
    command: 'saveCount',
    args: {
      id: createId(),
      stockTakeId: take.id,
      itemId: item.id,
      replaces: line?.counts.map(({ id }) => id) ?? null,
      ...fields,
    },
  };
}

export function buildTakeStart({ rows, firm, random, createId }) {
  const openTakes = listOpenTakes(rows);
  if (openTakes.length >= MAX_OPEN_TAKE_COUNT) {
    return [];
  }
  const overlappedTake = random.isOneIn(3) ? random.pickRow(openTakes) : null;
  const args = {
    id: createId(),
    locationId:
      overlappedTake?.locationId ?? random.pickElement(firm.locations).id,
    kind: random.pickElement(['full', 'full', 'spot']),
    blind: random.isOneIn(2),
  };
  return [{ command: 'startStockTake', args }];
}

export function buildCount(context) {
  const { rows, firm, random, countStock, isTruthful, now } = context;
  const take = random.pickRow(listOpenTakes(rows));
  if (!take) {
    return [];
  }
  const item = random.pickElement(firm.items);
  const entryTimeMs = Date.parse(now) - random.pickInteger(0, MAX_ENTRY_AGE_MS);
  return [
    buildCountRequest(context, take, item, {
      counted: random.isOneIn(10) ? null : countStock(take.locationId, item),
      countedAt: isTruthful ? null : new Date(entryTimeMs).toISOString(),
    }),
  ];
}

/** Chooses one figure of each line that has several. */
function buildResolutions(context, take) {
  return context.firm.items.flatMap(item => {
    const line = getLine(context.rows, take, item);
    if (!line || !hasCountConflict(line)) {
      return [];
    }
    const { counted, countedAt } = context.random.pickElement(line.counts);
    return [buildCountRequest(context, take, item, { counted, countedAt })];
  });
}

/** A truthful user confirms an uncounted item as 0 only if none is there. */
export function buildTakeCompletion(context) {
  const { rows, firm, random, countStock, isTruthful } = context;
  const take = random.pickRow(listOpenTakes(rows));
  if (!take) {
    return [];
  }
  const requests = buildResolutions(context, take);
  const uncountedIds = listUncountedItemIds(rows, take);
  const confirmedUncounted = [];
  for (const item of firm.items.filter(({ id }) => uncountedIds.includes(id))) {
    const counted = countStock(take.locationId, item);
    if (isTruthful && counted > 0) {
      requests.push(buildCountRequest(context, take, item, { counted }));
    } else {
      confirmedUncounted.push(item.id);
    }
  }
  const args = { id: take.id, confirmedUncounted };
  return [...requests, { command: 'completeStockTake', args }];
}

export function buildTakeDiscard({ rows, random }) {
  const take = random.pickRow(listOpenTakes(rows));
  return take ? [{ command: 'discardStockTake', args: { id: take.id } }] : [];
}

export function buildBarcodeEdit({ rows, firm, random }) {
  const barcode = `BOX-${random.pickInteger(1, 4)}`;
  if (rows.get('itemBarcodes', barcode)) {
    return [{ command: 'unlinkBarcode', args: { barcode } }];
  }
  const item = random.pickElement(firm.items);
  const packSize = random.pickQuantity(item, 25);
  const args = { barcode, itemId: item.id, packSize };
  return [{ command: 'linkBarcode', args }];
}
