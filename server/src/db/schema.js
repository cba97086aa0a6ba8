import { TABLES } from '@brimful/rules';

/**
 * TABLES, plus what only the server stores.
 *
 * - `isAppendOnly`: writing an existing key is an error, not an update.
 * - `privateFields`: written if a row has them, else kept; never selected.
 * - `generatedField`: selected, but assigned by PostgreSQL.
 */
export const STORED_TABLES = {
  ...TABLES,
  users: { ...TABLES.users, privateFields: { email: 'text' } },
  movements: { ...TABLES.movements, isAppendOnly: true },
  receipts: {
    key: ['id'],
    isAppendOnly: true,
    fields: {
      id: 'uuid',
      userId: 'uuid',
      fingerprint: 'text',
      status: 'integer',
      body: 'json',
    },
  },
  tombstones: {
    key: ['id'],
    isAppendOnly: true,
    generatedField: 'id',
    fields: { id: 'bigint', tableName: 'text', rowKey: 'json' },
  },
};

const SQL_TYPES = {
  bigint: 'bigint',
  boolean: 'boolean',
  date: 'date',
  integer: 'integer',
  json: 'jsonb',
  quantity: 'numeric',
  text: 'text',
  time: 'timestamptz',
  uuid: 'uuid',
};

/** Returns the quoted snake_case identifier of a table or field name. */
export function toSqlName(name) {
  return `"${name.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
}

export function getSqlType(table, field) {
  const { fields, privateFields } = STORED_TABLES[table];
  const type =
    field === 'version' ? 'bigint' : (fields[field] ?? privateFields?.[field]);
  if (!type) {
    throw new Error(`Table "${table}" has no field "${field}".`);
  }
  return SQL_TYPES[type.replace('?', '')];
}

export function getCompanyColumn(table) {
  return table === 'companies' ? 'id' : 'company_id';
}

function buildSelectList(table) {
  return Object.keys(STORED_TABLES[table].fields)
    .map(field => {
      const column = toSqlName(field);
      const value =
        getSqlType(table, field) === 'timestamptz'
          ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
          : column;
      return `${value} AS "${field}"`;
    })
    .join(', ');
}

/** For each table, the SELECT list that yields rows as the rules define them. */
export const SELECT_LISTS = Object.fromEntries(
  Object.keys(STORED_TABLES).map(table => [table, buildSelectList(table)]),
);
