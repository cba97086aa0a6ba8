import {
  TABLES,
  getRetentionStart,
  idSchema,
  queryByIds,
  queryCountLines,
  queryLevelsAt,
  refuseMissingRow,
} from '@brimful/rules';
import { z } from 'zod';
import { fetchCompanyRows } from '../db/fetchRows.js';
import { createRowSchema, describeResponses } from './openApi.js';

/** `childTables` maps each property that the response adds to its table. */
function describeDetailRoute(table, childTables) {
  const childSchemas = Object.entries(childTables).map(
    ([property, childTable]) => [
      property,
      z.array(createRowSchema(childTable)),
    ],
  );
  return {
    config: { roles: TABLES[table].roles },
    schema: {
      params: z.object({ id: idSchema }),
      response: describeResponses(
        createRowSchema(table).extend(Object.fromEntries(childSchemas)),
      ),
    },
  };
}

export async function addDetailRoutes(app, { pool }) {
  app.get('/me', {
    schema: {
      response: describeResponses(
        createRowSchema('users').extend({
          company: createRowSchema('companies'),
        }),
      ),
    },
    handler: async ({ session }) => ({
      ...session.user,
      company: session.company,
    }),
  });

  app.get('/stock-takes/:id', {
    ...describeDetailRoute('stockTakes', { lines: 'countLines' }),
    async handler({ session, params }) {
      const [[take], lines] = await fetchCompanyRows(pool, session.company.id, [
        queryByIds('stockTakes', params.id),
        queryCountLines(params.id),
      ]);
      return take ? { ...take, lines } : refuseMissingRow('stockTakes');
    },
  });

  app.get('/vans/:id', {
    ...describeDetailRoute('vans', {
      list: 'vanListItems',
      levels: 'stockLevels',
      checks: 'vanChecks',
    }),
    async handler({ session, params }) {
      const where = { vanId: params.id };
      const since = getRetentionStart('vanChecks', new Date().toISOString());
      const [[van], list, levels, checks] = await fetchCompanyRows(
        pool,
        session.company.id,
        [
          queryByIds('vans', params.id),
          { table: 'vanListItems', where },
          queryLevelsAt(params.id),
          { table: 'vanChecks', where, since },
        ],
      );
      checks.sort((first, second) => second.date.localeCompare(first.date));
      return van ? { ...van, list, levels, checks } : refuseMissingRow('vans');
    },
  });
}
