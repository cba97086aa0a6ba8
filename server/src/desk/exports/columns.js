/**
 * @typedef {object} ExportColumn
 * @property {string} heading
 * @property {'text' | 'number' | 'date' | 'time'} type
 * @property {string} sql The expression that selects its value.
 * @property {number} width In characters, for a workbook.
 */

export function defineText(heading, sql, width = 18) {
  return { heading, type: 'text', sql, width };
}

export function defineLongText(heading, sql) {
  return defineText(heading, sql, 40);
}

export function defineFlag(heading, sql) {
  return defineText(
    heading,
    `CASE (${sql}) WHEN true THEN 'yes' WHEN false THEN 'no' END`,
    8,
  );
}

export function defineNumber(heading, sql) {
  return { heading, type: 'number', sql, width: 12 };
}

// The export's transaction runs in the company's time zone, so these are local.

export function defineDate(heading, sql) {
  return {
    heading,
    type: 'date',
    sql: `to_char(${sql}, 'YYYY-MM-DD')`,
    width: 12,
  };
}

export function defineTime(heading, sql) {
  return {
    heading,
    type: 'time',
    sql: `to_char(${sql}, 'YYYY-MM-DD HH24:MI')`,
    width: 18,
  };
}

export const ITEM_COLUMNS = [
  defineText('SKU', 'items.sku'),
  defineLongText('Name', 'items.name'),
  defineText('Unit', 'items.unit', 8),
];

/** Joins the row of `table` whose id is `idSql`, within the company `$1`. */
export function joinById(table, idSql, alias = table) {
  return `LEFT JOIN ${table} AS ${alias}
    ON ${alias}.company_id = $1 AND ${alias}.id = ${idSql}`;
}
