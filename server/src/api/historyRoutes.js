import {
  HISTORY_FEEDS,
  TABLES,
  createTextSchema,
  idSchema,
  queryByIds,
  refuseMissingRow,
} from '@brimful/rules';
import { z } from 'zod';
import { fetchCompanyRows } from '../db/fetchRows.js';
import { toSqlName } from '../db/schema.js';
import { getVisibilityFilter } from '../sync/pullQueries.js';
import { createRowSchema } from './openApi.js';
import {
  createPageQuerySchema,
  describePageResponses,
  fetchListPage,
} from './paging.js';

const DEFAULT_LIMIT = 50;

const searchSchema = createTextSchema({ max: 200, label: 'The search' });

function getHistoryOrder(table) {
  return [TABLES[table].retention.field, ...TABLES[table].key];
}

async function requireParentRow(pool, companyId, table, id) {
  const [parents] = await fetchCompanyRows(pool, companyId, [
    queryByIds(table, id),
  ]);
  if (parents.length === 0) {
    refuseMissingRow(table);
  }
}

async function readHistory(pool, feed, { session, params, query: options }) {
  const { table, parentTable, parentField, searchField, filterField } = feed;
  const { user, company } = session;
  const { search, after, limit } = options;
  const query = { table, where: getVisibilityFilter(table, user) };
  if (parentTable) {
    await requireParentRow(pool, company.id, parentTable, params.id);
    query.where[parentField] = params.id;
  }
  if (filterField && options[filterField]) {
    query.where[filterField] = options[filterField];
  }
  if (search) {
    // A searchField is stored in upper case.
    query.buildConditions = parameters => [
      `strpos(${toSqlName(searchField)}, ${parameters.add(search.toUpperCase(), 'text')}) > 0`,
    ];
  }
  return fetchListPage(pool, company.id, query, {
    orderBy: getHistoryOrder(table),
    isDescending: true,
    after,
    limit,
  });
}

/** Adds a route for each of the rules' HISTORY_FEEDS. */
export async function addHistoryRoutes(app, { pool }) {
  for (const feed of Object.values(HISTORY_FEEDS)) {
    const { path, table, parentTable, searchField, filterField } = feed;
    app.get(path, {
      config: { roles: TABLES[table].roles },
      schema: {
        ...(parentTable && { params: z.object({ id: idSchema }) }),
        querystring: createPageQuerySchema({
          table,
          orderBy: getHistoryOrder(table),
          defaultLimit: DEFAULT_LIMIT,
        }).extend({
          ...(searchField && { search: searchSchema.optional() }),
          ...(filterField && { [filterField]: idSchema.optional() }),
        }),
        response: describePageResponses(createRowSchema(table)),
      },
      handler: request => readHistory(pool, feed, request),
    });
  }
}
