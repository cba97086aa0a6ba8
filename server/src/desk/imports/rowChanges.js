import {
  RowOverlay,
  RowStore,
  listLevelQueries,
  setFullQuantity,
} from '@brimful/rules';

/** Bounds the size of each write statement, and the rows held for it. */
const BATCH_ROW_COUNT = 5000;

/** Resolves to a RowStore of the rows that `queries` select. */
export async function loadRows({ fetchRows }, queries) {
  const rows = new RowStore();
  const results = await fetchRows(queries);
  queries.forEach(({ table }, index) =>
    results[index].forEach(row => rows.put(table, row)),
  );
  return rows;
}

/**
 * Calls `applyRecord(rows, record)` for each record, on an overlay of
 * `storedRows`, and writes the changes in batches. A record must not depend on
 * another's changes.
 */
export async function applyInBatches(
  context,
  { records, storedRows = new RowStore(), applyRecord },
) {
  for (let start = 0; start < records.length; start += BATCH_ROW_COUNT) {
    const rows = new RowOverlay(storedRows);
    for (const record of records.slice(start, start + BATCH_ROW_COUNT)) {
      applyRecord(rows, record);
    }
    await context.writeDiff(rows.toDiff());
  }
}

/** Returns `base` with those of `values` that are not undefined. */
export function mergeValues(base, values) {
  const definedEntries = Object.entries(values).filter(
    ([, value]) => value !== undefined,
  );
  return { ...base, ...Object.fromEntries(definedEntries) };
}

/** Puts `row` unless it equals `storedRow`, and returns the outcome. */
export function putChangedRow(rows, table, { storedRow, row }) {
  if (storedRow && Object.keys(row).every(key => row[key] === storedRow[key])) {
    return 'unchanged';
  }
  rows.put(table, row);
  return storedRow ? 'changed' : 'added';
}

/** Resolves to the rows that setFullQuantity reads for these vans. */
export function loadVanRows(context, vanIds) {
  return loadRows(
    context,
    listLevelQueries({
      locationIds: Array.from(new Set(vanIds)),
      since: context.now,
    }),
  );
}

/** Takes `lines` off their van lists, which also closes their reorders. */
export async function removeVanListLines(context, lines) {
  if (lines.length === 0) {
    return;
  }
  const { now, importId } = context;
  await applyInBatches(context, {
    records: lines,
    storedRows: await loadVanRows(
      context,
      lines.map(line => line.vanId),
    ),
    applyRecord: (rows, line) =>
      setFullQuantity(rows, { ...line, fullQty: 0, now, causeId: importId }),
  });
}
