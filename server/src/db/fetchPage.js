import { buildQueryConditions } from './fetchRows.js';
import { SELECT_LISTS, getSqlType, toSqlName } from './schema.js';
import { ParameterList, queryPrepared } from './statements.js';

/**
 * Resolves to one keyset page of the rows that match a ServerQuery.
 *
 * @param {string[]} page.orderBy Fields that are unique together. If `version`
 *   is among them, the rows have it too.
 * @param {Array} [page.after] The `orderBy` values of the previous page's last row.
 */
export async function fetchPage(database, companyId, query, page) {
  const { table } = query;
  const { orderBy, isDescending = false, after, limit } = page;
  const parameters = new ParameterList();
  const conditions = buildQueryConditions(parameters, companyId, query);
  // Qualified, because ORDER BY would prefer an output column of the same name.
  const columns = orderBy.map(field => `stored.${toSqlName(field)}`);
  if (after) {
    const values = orderBy.map((field, index) =>
      parameters.add(after[index], getSqlType(table, field)),
    );
    conditions.push(`(${columns}) ${isDescending ? '<' : '>'} (${values})`);
  }
  const direction = isDescending ? 'DESC' : 'ASC';
  const { rows } = await queryPrepared(
    database,
    `SELECT ${SELECT_LISTS[table]} ${orderBy.includes('version') ? ', version' : ''}
     FROM ${toSqlName(table)} stored
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${columns.map(column => `${column} ${direction}`)}
     LIMIT ${parameters.add(limit, 'integer')}`,
    parameters.values,
  );
  return rows;
}

/** Resolves to the number of rows that match each ServerQuery. */
export async function countRows(database, companyId, queries) {
  const parameters = new ParameterList();
  const subqueries = queries.map(query => {
    const conditions = buildQueryConditions(parameters, companyId, query);
    return `(SELECT count(*)::integer FROM ${toSqlName(query.table)}
      WHERE ${conditions.join(' AND ')})`;
  });
  const { rows } = await queryPrepared(
    database,
    `SELECT ARRAY[${subqueries}] AS counts`,
    parameters.values,
  );
  return rows[0].counts;
}
