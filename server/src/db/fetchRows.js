import {
  SELECT_LISTS,
  STORED_TABLES,
  getCompanyColumn,
  getSqlType,
  toSqlName,
} from './schema.js';
import { ParameterList, queryPrepared } from './statements.js';

/**
 * @typedef {object} ServerQuery A rules Query, with one more optional property.
 * @property {Function} [buildConditions] `(parameters)`: further SQL conditions.
 */

function buildFieldCondition(parameters, table, field, valueOrValues) {
  const column = toSqlName(field);
  const sqlType = getSqlType(table, field);
  if (valueOrValues === null) {
    return `${column} IS NULL`;
  }
  const values = [valueOrValues].flat();
  return values.length === 1
    ? `${column} = ${parameters.add(values[0], sqlType)}`
    : `${column} = ANY(${parameters.add(values, `${sqlType}[]`)})`;
}

/** Returns the SQL conditions of a ServerQuery, scoped to one company. */
export function buildQueryConditions(parameters, companyId, query) {
  const { table, where = {}, since, buildConditions } = query;
  const conditions = [
    `${getCompanyColumn(table)} = ${parameters.add(companyId, 'uuid')}`,
    ...Object.entries(where).map(([field, valueOrValues]) =>
      buildFieldCondition(parameters, table, field, valueOrValues),
    ),
    ...(buildConditions?.(parameters) ?? []),
  ];
  if (since) {
    const { fields, retention } = STORED_TABLES[table];
    const column = toSqlName(retention.field);
    const isRecent = `${column} >= ${parameters.add(since, 'timestamptz')}`;
    const isNullable = fields[retention.field].endsWith('?');
    conditions.push(
      isNullable ? `(${column} IS NULL OR ${isRecent})` : isRecent,
    );
  }
  return conditions;
}

/**
 * Resolves to one array of rows per rules Query, read by one statement and so
 * from one snapshot. `database` is a pool or a client.
 */
export async function fetchCompanyRows(database, companyId, queries) {
  const parameters = new ParameterList();
  const subqueries = queries.map((query, index) => {
    const conditions = buildQueryConditions(parameters, companyId, query);
    return `(SELECT json_agg(matches) FROM (
      SELECT ${SELECT_LISTS[query.table]} FROM ${toSqlName(query.table)}
      WHERE ${conditions.join(' AND ')}) matches) AS "${index}"`;
  });
  const { rows } = await queryPrepared(
    database,
    `SELECT ${subqueries.join(', ')}`,
    parameters.values,
  );
  return queries.map((_query, index) => rows[0][index] ?? []);
}
