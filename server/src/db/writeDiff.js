import { STORED_TABLES, getSqlType, toSqlName } from './schema.js';
import { queryPrepared } from './statements.js';

// Parameters: $1 is the company id, $2 the version, the rest JSON row arrays.
const FIRST_ROWS_PARAMETER = 3;

const statementsByShape = new Map();

function buildRecordset(table, fields, placeholder) {
  const columns = fields.map(field => `"${field}" ${getSqlType(table, field)}`);
  return `json_to_recordset(${placeholder}::json) AS input(${columns.join(', ')})`;
}

function buildKeyMatch(table) {
  const matches = STORED_TABLES[table].key.map(
    field => `stored.${toSqlName(field)} = input."${field}"`,
  );
  return ['stored.company_id = $1', ...matches].join(' AND ');
}

function buildDelete(table, placeholder) {
  return `DELETE FROM ${toSqlName(table)} stored
    USING ${buildRecordset(table, STORED_TABLES[table].key, placeholder)}
    WHERE ${buildKeyMatch(table)}`;
}

function buildCompanyUpdate(placeholder) {
  const fields = Object.keys(STORED_TABLES.companies.fields);
  const assignments = fields
    .filter(field => field !== 'id')
    .map(field => `${toSqlName(field)} = input."${field}"`);
  return `UPDATE companies SET version = $2, ${assignments.join(', ')}
    FROM ${buildRecordset('companies', fields, placeholder)}
    WHERE companies.id = $1 AND input.id = $1`;
}

function buildUpsert(table, placeholder) {
  if (table === 'companies') {
    return buildCompanyUpdate(placeholder);
  }
  const definition = STORED_TABLES[table];
  const { key, privateFields = {}, generatedField } = definition;
  const fields = Object.keys({ ...definition.fields, ...privateFields }).filter(
    field => field !== generatedField,
  );
  const values = fields.map(field =>
    field in privateFields
      ? `coalesce(input."${field}", (SELECT ${toSqlName(field)}
          FROM ${toSqlName(table)} stored WHERE ${buildKeyMatch(table)}))`
      : `input."${field}"`,
  );
  const insert = `INSERT INTO ${toSqlName(table)}
    (company_id, version, ${fields.map(toSqlName).join(', ')})
    SELECT $1, $2, ${values.join(', ')}
    FROM ${buildRecordset(table, fields, placeholder)}`;
  if (definition.isAppendOnly) {
    return insert;
  }
  const assignments = ['version', ...fields]
    .filter(field => !key.includes(field))
    .map(field => `${toSqlName(field)} = excluded.${toSqlName(field)}`);
  return `${insert} ON CONFLICT (company_id, ${key.map(toSqlName).join(', ')})
    DO UPDATE SET ${assignments.join(', ')}`;
}

function getStatement(writes) {
  const shape = writes.map(({ kind, table }) => `${kind} ${table}`).join();
  if (!statementsByShape.has(shape)) {
    const steps = writes.map(({ kind, table }, index) => {
      const buildStep = kind === 'delete' ? buildDelete : buildUpsert;
      const placeholder = `$${FIRST_ROWS_PARAMETER + index}`;
      return `step_${index} AS (${buildStep(table, placeholder)})`;
    });
    statementsByShape.set(
      shape,
      `WITH parameter_types AS (SELECT $1::uuid, $2::bigint), ${steps.join(', ')} SELECT`,
    );
  }
  return statementsByShape.get(shape);
}

function pickKeyFields(table, row) {
  return Object.fromEntries(
    STORED_TABLES[table].key.map(field => [field, row[field]]),
  );
}

function listWrites(kind, rowsByTable) {
  return Object.keys(rowsByTable)
    .sort()
    .map(table => ({ kind, table, rows: rowsByTable[table] }))
    .filter(({ rows }) => rows.length > 0);
}

/**
 * Writes a rules diff, and a tombstone per deleted row, in one statement. A key
 * may appear in the diff only once.
 *
 * A diff that cannot be sent throws synchronously, so that a caller that does
 * not await the write cannot commit without it.
 */
export function writeCompanyDiff(client, { companyId, version }, diff) {
  const { upserts = {}, deletes = {} } = diff;
  const tombstones = Object.entries(deletes).flatMap(([tableName, rows]) =>
    rows.map(row => ({ tableName, rowKey: pickKeyFields(tableName, row) })),
  );
  const writes = [
    ...listWrites('delete', deletes),
    ...listWrites('upsert', { ...upserts, tombstones }),
  ];
  if (writes.length === 0) {
    return Promise.resolve();
  }
  return queryPrepared(client, getStatement(writes), [
    companyId,
    version,
    ...writes.map(({ rows }) => JSON.stringify(rows)),
  ]);
}
