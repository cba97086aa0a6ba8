import {
  REQUEST_TRANSITIONS,
  compareTimes,
  getLevelQuantity,
  sumQuantities,
} from '@brimful/rules';

const STATUS_ORDER = Object.keys(REQUEST_TRANSITIONS);
const LAST_DATE = '9999-12-31';

export function isRequestOpen(request) {
  return request.closedAt === null;
}

function getRaisedTime(request) {
  return request.timeline[0].at;
}

/** The requests that the user may see: open ones first, each group newest first. */
export function selectRequests(rows) {
  const getSortTime = request => request.closedAt ?? getRaisedTime(request);
  return rows
    .select({ table: 'requests' })
    .sort(
      (first, second) =>
        Number(isRequestOpen(second)) - Number(isRequestOpen(first)) ||
        compareTimes(getSortTime(second), getSortTime(first)),
    );
}

/** The open requests that the user may see, by status and then by urgency. */
export function selectOpenRequests(rows) {
  return rows
    .select({ table: 'requests', where: { closedAt: null } })
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) -
          STATUS_ORDER.indexOf(second.status) ||
        compareTimes(
          first.neededBy ?? LAST_DATE,
          second.neededBy ?? LAST_DATE,
        ) ||
        compareTimes(getRaisedTime(first), getRaisedTime(second)),
    );
}

/** The quantity that a request can be picked from: shops and yards, not vans. */
export function selectQuantityInStores(rows, itemId) {
  const locations = rows.select({
    table: 'locations',
    where: { kind: ['shop', 'yard'], active: true },
  });
  return sumQuantities(
    locations.map(({ id }) => getLevelQuantity(rows, id, itemId)),
  );
}

/** Returns `{ status, displayName, at }` for each status that `request` has had. */
export function selectTimelineEntries(rows, request) {
  return request.timeline.map(({ status, userId, at }) => ({
    status,
    displayName: rows.get('users', userId).displayName,
    at,
  }));
}
