import {
  REQUEST_TRANSITIONS,
  RowStore,
  TABLES,
  applyDiff,
  getOrderPosition,
  idSchema,
} from '@brimful/rules';
import { z } from 'zod';
import { fetchCompanyRows } from '../db/fetchRows.js';
import { runSnapshotRead } from '../db/transaction.js';
import { getVisibilityFilter } from '../sync/pullQueries.js';
import { createRowSchema } from './openApi.js';
import {
  MAX_PAGE_LIMIT,
  createPageQuerySchema,
  describePageResponses,
  fetchListPage,
} from './paging.js';

function createStatusSchema(statuses) {
  return z.enum(statuses, `The status must be one of ${statuses.join(', ')}.`);
}

async function addOrderPositions(client, companyId, reorders) {
  const vanIds = Array.from(new Set(reorders.map(({ vanId }) => vanId)));
  const [unsettledOrders] = await fetchCompanyRows(client, companyId, [
    {
      table: 'reorders',
      where: { vanId: vanIds, status: 'ordered', settledAt: null },
    },
  ]);
  const rows = new RowStore();
  applyDiff(rows, { upserts: { reorders: unsettledOrders } });
  return reorders.map(entry =>
    entry.status === 'open'
      ? { ...entry, ...getOrderPosition(rows, entry) }
      : entry,
  );
}

/**
 * `filters` are query parameters, each matched against the field of its name.
 * `extendRows` adds `extraFields` to a page's rows.
 */
const LISTS = {
  '/catalogue': { table: 'items' },
  '/locations': { table: 'locations' },
  '/vans': { table: 'vans' },
  '/stock-levels': {
    table: 'stockLevels',
    filters: { locationId: idSchema, itemId: idSchema },
  },
  '/tools': {
    table: 'tools',
    filters: {
      status: createStatusSchema(['available', 'out', 'out_of_service']),
    },
  },
  '/requests': {
    table: 'requests',
    filters: { status: createStatusSchema(Object.keys(REQUEST_TRANSITIONS)) },
  },
  '/stock-takes': {
    table: 'stockTakes',
    filters: { status: createStatusSchema(['open', 'completed']) },
  },
  '/reorders': {
    table: 'reorders',
    filters: {
      vanId: idSchema,
      status: createStatusSchema(['open', 'ordered']),
    },
    extraFields: {
      onOrder: z.number().optional(),
      toOrder: z.number().optional(),
    },
    extendRows: addOrderPositions,
  },
};

async function readList(client, { table, extendRows }, request) {
  const { user, company } = request.session;
  const { after, limit, ...filters } = request.query;
  const where = { ...filters, ...getVisibilityFilter(table, user) };
  const { rows, next } = await fetchListPage(
    client,
    company.id,
    { table, where },
    { orderBy: TABLES[table].key, after, limit },
  );
  return {
    rows: extendRows ? await extendRows(client, company.id, rows) : rows,
    next,
  };
}

export async function addListRoutes(app, { pool }) {
  for (const [path, list] of Object.entries(LISTS)) {
    const { table, filters = {}, extraFields = {} } = list;
    const { key, roles } = TABLES[table];
    app.get(path, {
      config: { roles },
      schema: {
        querystring: createPageQuerySchema({
          table,
          orderBy: key,
          defaultLimit: MAX_PAGE_LIMIT,
        }).extend(z.object(filters).partial().shape),
        response: describePageResponses(
          createRowSchema(table).extend(extraFields),
        ),
      },
      handler: request =>
        runSnapshotRead(pool, client => readList(client, list, request)),
    });
  }
}
