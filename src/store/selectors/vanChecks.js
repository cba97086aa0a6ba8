import {
  getQuantityAt,
  listCheckDifferences,
  listShortLines,
} from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';

export function selectVanCheck(rows, vanId, date) {
  return rows.get('vanChecks', { vanId, date });
}

function joinItems(rows, checkLines) {
  return checkLines
    .map(line => ({
      ...line,
      id: line.itemId,
      item: rows.get('items', line.itemId),
    }))
    .filter(line => line.item)
    .sort((a, b) => compareText(a.item.name, b.item.name));
}

export function selectShortages(rows, check) {
  return joinItems(rows, listShortLines(check.lines));
}

/** Returns the lines that "Correct box to match" would change. */
export function selectUnmatchedLines(rows, check) {
  return check.matchedAt
    ? []
    : joinItems(rows, listCheckDifferences(rows, check));
}

/** Returns the lines of `check`, each with `inBox` as it was at the check. */
export function selectCheckedLines(rows, check) {
  const { vanId: locationId, at } = check;
  return check.lines.map(line => ({
    ...line,
    inBox: getQuantityAt(rows, { locationId, itemId: line.itemId, at }),
  }));
}
