import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RowStore, applyDiff } from '@brimful/rules';
import {
  selectOpenRequests,
  selectQuantityInStores,
  selectRequests,
} from '../../src/store/selectors/requests.js';

const toTime = day => `2027-01-0${day}T09:00:00.000Z`;
const listIds = requests => requests.map(({ id }) => id);

function createRequest(id, { raisedDay, ...fields }) {
  return {
    id,
    status: 'raised',
    neededBy: null,
    timeline: [{ at: toTime(raisedDay) }],
    closedAt: null,
    ...fields,
  };
}

function createRows(upserts) {
  const rows = new RowStore();
  applyDiff(rows, { upserts });
  return rows;
}

const REQUESTS = [
  createRequest('approved', { raisedDay: 1, status: 'approved' }),
  createRequest('undated', { raisedDay: 2 }),
  createRequest('urgent', { raisedDay: 3, neededBy: '2027-01-09' }),
  createRequest('later', { raisedDay: 4, neededBy: '2027-02-01' }),
  createRequest('closed', {
    raisedDay: 5,
    status: 'rejected',
    closedAt: toTime(6),
  }),
];

test('requests are listed open first, then newest first', () => {
  const requests = selectRequests(createRows({ requests: REQUESTS }));
  assert.deepEqual(listIds(requests), [
    'later',
    'urgent',
    'undated',
    'approved',
    'closed',
  ]);
});

test('open requests are ordered by status, then by needed-by date', () => {
  const requests = selectOpenRequests(createRows({ requests: REQUESTS }));
  assert.deepEqual(listIds(requests), [
    'urgent',
    'later',
    'undated',
    'approved',
  ]);
});

test('the quantity in stores adds shops and yards but not vans', () => {
  const rows = createRows({
    locations: ['shop', 'yard', 'van'].map(kind => ({
      id: kind,
      kind,
      active: true,
    })),
    stockLevels: [
      { locationId: 'shop', itemId: 'pipe', quantity: 0.1 },
      { locationId: 'yard', itemId: 'pipe', quantity: 0.2 },
      { locationId: 'van', itemId: 'pipe', quantity: 5 },
    ],
  });
  assert.equal(selectQuantityInStores(rows, 'pipe'), 0.3);
});
