import {
  MAX_QUANTITY,
  addQuantities,
  changeLevel,
  formatQuantity,
  isDecimalUnit,
  listLevelQueries,
  subtractQuantities,
} from '@brimful/rules';
import { IS_OWN_MOVEMENT_SQL } from '../posting.js';
import { applyInBatches, loadRows } from './rowChanges.js';

/*
 * Who owns a level. A figure is `{ rowNumber, location, item, quantity? }`, and
 * `cursor` is the last movement that the figures include, or null if unknown.
 */

/** Above this, loading a whole location is cheaper than listing its items. */
const MAX_LISTED_ITEM_COUNT = 200;

const OWN_MOVEMENTS_SQL = `
  SELECT item_id AS "itemId", sum(delta) AS total FROM movements
  WHERE company_id = $1 AND location_id = $2 AND id > $3
    AND ${IS_OWN_MOVEMENT_SQL}
  GROUP BY item_id`;

const MOVEMENTS_SINCE_IMPORT_SQL = `
  SELECT item_id AS "itemId", (
    SELECT sum(delta) FROM movements
    WHERE company_id = $1 AND location_id = $2 AND item_id = stock_levels.item_id
      AND at > coalesce(imported_at, '-infinity') AND ${IS_OWN_MOVEMENT_SQL}
  ) AS total
  FROM stock_levels
  WHERE company_id = $1 AND location_id = $2
    AND updated_at > coalesce(imported_at, '-infinity')`;

async function fetchTotalsByItemId(client, sql, values) {
  const { rows } = await client.query(sql, values);
  return new Map(rows.map(({ itemId, total }) => [itemId, total]));
}

/**
 * Totals of Brimful's own movements at one location, each by item id:
 * `unposted` are added to the figures, `replaced` are lost to them, and
 * `movedInVan` keep the figures out.
 */
async function fetchMovementTotals(location, cursor, { client, company }) {
  const fetchTotals = (sql, ...values) =>
    fetchTotalsByItemId(client, sql, [company.id, location.id, ...values]);
  const isVan = location.kind === 'van';
  return {
    unposted:
      cursor === null
        ? new Map()
        : await fetchTotals(OWN_MOVEMENTS_SQL, cursor),
    replaced:
      cursor === null && !isVan
        ? await fetchTotals(MOVEMENTS_SINCE_IMPORT_SQL)
        : new Map(),
    movedInVan: isVan ? await fetchTotals(OWN_MOVEMENTS_SQL, 0) : new Map(),
  };
}

/** Returns why the level cannot become `newQuantity`, or null. */
function findReasonToKeepLevel({ item, quantity }, newQuantity, totals) {
  if (totals.movedInVan.has(item.id)) {
    return 'Brimful owns a van level once the item has moved in that van';
  }
  if (quantity > MAX_QUANTITY) {
    return `the most that can be entered is ${formatQuantity(MAX_QUANTITY)}`;
  }
  if (!Number.isInteger(newQuantity) && !isDecimalUnit(item.unit)) {
    return `an item in "${item.unit}" takes whole numbers`;
  }
  return null;
}

function reportFigure(report, figure, consequence) {
  const { item, location, quantity } = figure;
  report.addWarning(
    figure,
    'quantity',
    `${item.sku} at ${location.name} is ${formatQuantity(quantity)} in the file${consequence}.`,
  );
}

function applyFigure(rows, figure, { cursor, totals, context }) {
  const { location, item, quantity } = figure;
  const { now, importId, report } = context;
  if (quantity === undefined) {
    return 'unchanged';
  }
  const key = { locationId: location.id, itemId: item.id };
  const level = rows.get('stockLevels', key);
  const oldQuantity = level?.quantity ?? 0;
  const newQuantity = Math.max(
    0,
    addQuantities(quantity, totals.unposted.get(item.id) ?? 0),
  );
  const isUnchanged = level !== undefined && newQuantity === oldQuantity;

  const reasonToKeep =
    !isUnchanged && findReasonToKeepLevel(figure, newQuantity, totals);
  if (reasonToKeep) {
    reportFigure(
      report,
      figure,
      `, but stays at ${formatQuantity(oldQuantity)}: ${reasonToKeep}`,
    );
    return 'unchanged';
  }
  if (quantity < 0) {
    reportFigure(
      report,
      figure,
      `: negative at the desk. Its level is ${formatQuantity(newQuantity)}`,
    );
  }
  if (isUnchanged) {
    return 'unchanged';
  }
  const replacedTotal = totals.replaced.get(item.id);
  if (replacedTotal) {
    reportFigure(
      report,
      figure,
      `. That replaces ${formatQuantity(oldQuantity)}, which included movements of ${formatQuantity(replacedTotal)} made in Brimful`,
    );
  }

  // A movement made offline before this import, and synced after it, still
  // counts on top of a delta. An absolute figure would override it.
  const isAbsolute = cursor === null && location.kind !== 'van';
  changeLevel(rows, {
    locationId: location.id,
    itemId: item.id,
    setTo: isAbsolute ? newQuantity : null,
    delta: isAbsolute ? null : subtractQuantities(newQuantity, oldQuantity),
    reason: 'import',
    userId: null,
    at: now,
    sourceId: importId,
  });
  return level ? 'changed' : 'added';
}

function groupByLocation(figures) {
  const figuresByLocation = new Map();
  for (const figure of figures) {
    if (!figuresByLocation.has(figure.location)) {
      figuresByLocation.set(figure.location, []);
    }
    figuresByLocation.get(figure.location).push(figure);
  }
  return figuresByLocation;
}

export async function applyDeskFigures(figures, cursor, context) {
  for (const [location, records] of groupByLocation(figures)) {
    const itemIds =
      records.length <= MAX_LISTED_ITEM_COUNT
        ? records.map(figure => figure.item.id)
        : undefined;
    const storedRows = await loadRows(
      context,
      listLevelQueries({
        locationIds: [location.id],
        itemIds,
        since: context.now,
      }),
    );
    const totals = await fetchMovementTotals(location, cursor, context);
    await applyInBatches(context, {
      records,
      storedRows,
      applyRecord: (rows, figure) =>
        context.report.countRow(
          applyFigure(rows, figure, { cursor, totals, context }),
        ),
    });
  }
}
