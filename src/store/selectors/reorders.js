import {
  getOutstandingQuantity,
  splitQuantityNeeded,
  sumQuantities,
} from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';
import { groupBy } from '../../utils/groupBy.js';

/**
 * @typedef {object} ReorderLine
 * @property {object} entry The `reorders` row.
 * @property {number} quantity Left to order or, once ordered, to be loaded.
 * @property {number} [onOrder] On an open entry: what earlier orders cover.
 */

const VAN_GROUPING = {
  getId: line => line.van.id,
  getName: line => line.van.reg,
};
const ITEM_GROUPING = {
  getId: line => line.item.id,
  getName: line => line.item.name,
};

function getVanItemKey({ vanId, itemId }) {
  return `${vanId}:${itemId}`;
}

/** Every item below its full level has one: an open entry, an order, or both. */
export function selectUnsettledEntries(rows) {
  return rows.select({ table: 'reorders', where: { settledAt: null } });
}

/** Returns a ReorderLine for each open entry that earlier orders do not cover. */
export function selectLinesToOrder(rows) {
  const entries = selectUnsettledEntries(rows);
  const ordersByVanItem = groupBy(
    entries.filter(entry => entry.status === 'ordered'),
    getVanItemKey,
  );
  return entries
    .filter(entry => entry.status === 'open')
    .map(entry => {
      const { onOrder, toOrder } = splitQuantityNeeded(
        entry.qtyNeeded,
        ordersByVanItem.get(getVanItemKey(entry)) ?? [],
      );
      return { entry, quantity: toOrder, onOrder };
    })
    .filter(line => line.quantity > 0);
}

/** Returns a ReorderLine for each order that has not all been loaded. */
export function selectLinesOnOrder(rows) {
  return selectUnsettledEntries(rows)
    .filter(entry => entry.status === 'ordered')
    .map(entry => ({ entry, quantity: getOutstandingQuantity(entry) }));
}

/**
 * Adds `van` and `item` to each of `lines`, and returns them as sorted groups
 * of `{ id, name, lines }`. `grouping` is 'van' or 'item'.
 */
export function selectReorderGroups(rows, lines, grouping) {
  const [outer, inner] =
    grouping === 'van'
      ? [VAN_GROUPING, ITEM_GROUPING]
      : [ITEM_GROUPING, VAN_GROUPING];
  const joinedLines = lines.map(line => ({
    ...line,
    van: rows.get('vans', line.entry.vanId),
    item: rows.get('items', line.entry.itemId),
  }));
  return Array.from(groupBy(joinedLines, outer.getId), ([id, groupLines]) => ({
    id,
    name: outer.getName(groupLines[0]),
    lines: groupLines.sort((first, second) =>
      compareText(inner.getName(first), inner.getName(second)),
    ),
  })).sort((first, second) => compareText(first.name, second.name));
}

export function sumLineQuantities(lines) {
  return sumQuantities(lines.map(line => line.quantity));
}
