import { REQUEST_TRANSITIONS, canEditRequest } from '@brimful/rules';

function pickDetails({ firm, random }) {
  const item = random.pickElement(firm.items);
  return {
    itemId: item.id,
    qty: random.pickQuantity(item, 30),
    neededBy: random.pickElement(['2090-05-01', null]),
    note: random.pickElement(['¾" only,\n\tnot "22" \\ 🔧', null]),
  };
}

function pickRequest({ rows, random }, predicate) {
  return random.pickRow(rows.select({ table: 'requests' }).filter(predicate));
}

export function buildStockRequest(context) {
  const args = { id: context.createId(), ...pickDetails(context) };
  return [{ command: 'raiseRequest', args }];
}

export function buildRequestEdit(context) {
  const request = pickRequest(context, row =>
    canEditRequest(context.user, row),
  );
  if (!request) {
    return [];
  }
  const args = { id: request.id, ...pickDetails(context) };
  return [{ command: 'updateRequest', args }];
}

export function buildRequestTransition(context) {
  const request = pickRequest(context, ({ closedAt }) => closedAt === null);
  if (!request) {
    return [];
  }
  const { id, revision } = request;
  const status = context.random.pickElement(
    REQUEST_TRANSITIONS[request.status],
  );
  return [{ command: 'updateRequest', args: { id, status, revision } }];
}
