import {
  canCorrectEvent,
  getCorrectedValues,
  getLevelQuantity,
  getVanListTime,
} from '@brimful/rules';

const MAX_EVENT_QUANTITY = 5;
const JOB_REFS = [
  'J-1042',
  'j-1042 ',
  'J-7',
  'Flat 2  Mill Rd',
  'flat 2 mill rd',
];

function buildVanEvent(context, originId, fields) {
  const { rows, firm, van, random, physicalStock, isTruthful } = context;
  const item = random.pickElement(firm.items);
  const maxQuantity = Math.min(
    MAX_EVENT_QUANTITY,
    originId === van.id ? getLevelQuantity(rows, van.id, item.id) : Infinity,
    isTruthful && originId
      ? physicalStock.getQuantity(originId, item.id)
      : Infinity,
  );
  if (maxQuantity === 0) {
    return [];
  }
  const movedQuantity = random.pickQuantity(item, maxQuantity);
  const isMistyped = random.isOneIn(25);
  const args = {
    id: context.createId(),
    vanId: van.id,
    itemId: item.id,
    qty: isMistyped ? random.pickQuantity(item, 12) : movedQuantity,
    ...fields,
  };
  return [{ command: 'recordVanEvent', args, movedQuantity }];
}

export function buildUse(context) {
  const { van, random } = context;
  const jobRef = random.pickElement(JOB_REFS);
  return buildVanEvent(context, van.id, { kind: 'use', jobRef });
}

export function buildLoad(context) {
  const { firm, random } = context;
  const fromLocationId = random.pickElement([firm.shop.id, firm.yard.id, null]);
  const fields = { kind: 'load', fromLocationId };
  return buildVanEvent(context, fromLocationId, fields);
}

export function buildReturn(context) {
  const { van, firm, random } = context;
  const toLocationId = random.pickElement([firm.shop.id, firm.yard.id]);
  return buildVanEvent(context, van.id, { kind: 'return', toLocationId });
}

export function buildGive(context) {
  const { van, firm } = context;
  const toVanId = firm.vans.find(other => other !== van).id;
  return buildVanEvent(context, van.id, { kind: 'give', toVanId });
}

export function buildCorrection(context) {
  const { rows, user, van, random, physicalStock, isTruthful } = context;
  const getMovedQuantity = ({ id }) =>
    physicalStock.quantitiesByEventId.get(id);
  const events = rows
    .select({ table: 'vanEvents', where: { vanId: van.id } })
    .filter(event => canCorrectEvent(user, event));
  const incorrectEvents = events.filter(
    event => getCorrectedValues(event).qty !== getMovedQuantity(event),
  );
  const event = random.pickRow(
    isTruthful && incorrectEvents.length > 0 ? incorrectEvents : events,
  );
  if (!event) {
    return [];
  }
  const args = {
    id: context.createId(),
    eventId: event.id,
    qty: isTruthful ? getMovedQuantity(event) : random.pickInteger(0, 6),
    jobRef: event.kind === 'use' ? random.pickElement(JOB_REFS) : undefined,
  };
  return [{ command: 'correctVanEvent', args }];
}

function buildCheckLine({ van, random, countStock }, item, fullQty) {
  const present = countStock(van.id, item);
  if (random.isOneIn(4)) {
    return { itemId: item.id, present: fullQty, assumed: true };
  }
  return present >= fullQty && random.isOneIn(2)
    ? { itemId: item.id, present: fullQty, ticked: true }
    : { itemId: item.id, present };
}

export function buildVanCheck(context) {
  const { rows, firm, van } = context;
  const lines = firm.items.flatMap(item => {
    const listed = rows.get('vanListItems', { vanId: van.id, itemId: item.id });
    return listed ? [buildCheckLine(context, item, listed.fullQty)] : [];
  });
  const listAsOf = getVanListTime(rows, van.id);
  const args = { id: context.createId(), vanId: van.id, lines, listAsOf };
  return [{ command: 'submitVanCheck', args }];
}

export function buildMatchedVanCheck(context) {
  const [check] = buildVanCheck(context);
  return [check, { command: 'matchBoxToCheck', args: { id: check.args.id } }];
}

export function buildMatch({ rows, van, random }) {
  const check = random.pickRow(
    rows.select({ table: 'vanChecks', where: { vanId: van.id } }),
  );
  return check ? [{ command: 'matchBoxToCheck', args: { id: check.id } }] : [];
}

export function buildMarkOrdered({ rows, firm, van, random }) {
  const entries = firm.items.flatMap(item =>
    rows.select({
      table: 'reorders',
      where: { vanId: van.id, itemId: item.id, status: 'open' },
    }),
  );
  const entry = random.pickElement(entries);
  if (!entry) {
    return [];
  }
  const qtyOrdered = random.pickElement([entry.qtyNeeded, 1, undefined]);
  const args = { id: entry.id, status: 'ordered', qtyOrdered };
  return [{ command: 'markReorderOrdered', args }];
}

export function buildVanListEdit({ firm, van, random }) {
  const item = random.pickElement([firm.item, firm.decimalItem]);
  const fullQty = random.isOneIn(6) ? 0 : random.pickQuantity(item, 15);
  const args = { vanId: van.id, itemId: item.id, fullQty };
  return [{ command: 'setVanListItem', args }];
}

export function buildVanUpdate({ van, random }) {
  const args = { id: van.id, loadingEnabled: random.isOneIn(2) };
  return [{ command: 'updateVan', args }];
}

export function buildVanAssignment({ firm, van, random }) {
  const args = {
    id: random.pickElement(firm.users).id,
    vanId: random.pickElement([van.id, null]),
  };
  return [{ command: 'assignVan', args }];
}

export function buildVanChoice({ van, random }) {
  const args = { vanId: random.pickElement([van.id, null]) };
  return [{ command: 'chooseVanForToday', args }];
}
