import { TABLES } from '@brimful/rules';

/*
 * A row is stored as one line: a JSON array of its values, key fields first,
 * with a tab after the key and times as epoch milliseconds. JSON escapes tabs
 * and line breaks inside strings, so a line and its key can be found in a chunk
 * without parsing anything.
 *
 * A table with a composite key is partitioned by the first key field, which its
 * lines leave out. Any other table has a single partition.
 */

const SINGLE_PARTITION_ID = 'all';
export const KEY_TERMINATOR = '\t';

function buildLayout({ key, fields }) {
  const keyFields = key.length > 1 ? key.slice(1) : key;
  const valueFields = Object.keys(fields).filter(field => !key.includes(field));
  return {
    partitionField: key.length > 1 ? key[0] : null,
    keyFields,
    valueFields,
    lineFields: [...keyFields, ...valueFields],
    timeFields: valueFields.filter(field => fields[field].startsWith('time')),
  };
}

const LAYOUTS = Object.fromEntries(
  Object.entries(TABLES).map(([table, definition]) => [
    table,
    buildLayout(definition),
  ]),
);

/** Lines that were written with another signature cannot be decoded. */
export const LAYOUT_SIGNATURE = Object.entries(LAYOUTS)
  .map(([table, { lineFields }]) => `${table}(${lineFields})`)
  .join();

export function getPartitionField(table) {
  return LAYOUTS[table].partitionField;
}

export function getPartitionId(table, row) {
  const { partitionField } = LAYOUTS[table];
  return partitionField ? row[partitionField] : SINGLE_PARTITION_ID;
}

/** Returns the part of the row's line before the tab. */
export function encodeKey(table, row) {
  const values = LAYOUTS[table].keyFields.map(field => row[field]);
  return `${JSON.stringify(values).slice(0, -1)},`;
}

export function encodeRow(table, row) {
  const { valueFields, timeFields } = LAYOUTS[table];
  const values = valueFields.map(field =>
    row[field] && timeFields.includes(field)
      ? Date.parse(row[field])
      : row[field],
  );
  return [encodeKey(table, row), JSON.stringify(values).slice(1)].join(
    KEY_TERMINATOR,
  );
}

/** Accepts a whole line, or an encoded key alone. */
export function getEncodedKey(line) {
  const keyLength = line.indexOf(KEY_TERMINATOR);
  return keyLength === -1 ? line : line.slice(0, keyLength);
}

function buildRow(table, partitionId, fields, values) {
  if (values.length !== fields.length) {
    throw new Error(
      `A line of ${table} has ${values.length} values, expected ${fields.length}`,
    );
  }
  const { partitionField } = LAYOUTS[table];
  const row = {};
  if (partitionField) {
    row[partitionField] = partitionId;
  }
  for (let index = 0; index < fields.length; index += 1) {
    row[fields[index]] = values[index];
  }
  return row;
}

/** Returns an object with the key fields of the row. */
export function decodeKey(table, partitionId, encodedKey) {
  const values = JSON.parse(`${encodedKey.slice(0, -1)}]`);
  return buildRow(table, partitionId, LAYOUTS[table].keyFields, values);
}

let lastDecodedTime = {};

/** An import gives thousands of levels one time, and they then share its string. */
function decodeTime(timeMs) {
  if (timeMs !== lastDecodedTime.timeMs) {
    lastDecodedTime = { timeMs, text: new Date(timeMs).toISOString() };
  }
  return lastDecodedTime.text;
}

/** Throws if `line` is damaged. */
export function decodeRow(table, partitionId, line) {
  const { lineFields, timeFields } = LAYOUTS[table];
  const row = buildRow(table, partitionId, lineFields, JSON.parse(line));
  for (const field of timeFields) {
    if (row[field] !== null) {
      row[field] = decodeTime(row[field]);
    }
  }
  return row;
}

/** The inverse of getRowKey. An object is returned as it is. */
export function toKeyFields(table, keyOrFields) {
  if (typeof keyOrFields === 'object') {
    return keyOrFields;
  }
  const { key, fields } = TABLES[table];
  const parts = key.length === 1 ? [keyOrFields] : keyOrFields.split(':');
  return Object.fromEntries(
    key.map((field, index) => [
      field,
      fields[field] === 'integer' ? Number(parts[index]) : parts[index],
    ]),
  );
}
