import { addQuantities, parseTypedQuantity } from '@brimful/rules';

/**
 * One line of a load, or of the parts used on a job.
 *
 * @typedef {object} PartLine
 * @property {string} itemId
 * @property {string} text The quantity as typed.
 */

export function createPartLine(itemId, quantity) {
  return { itemId, text: String(quantity) };
}

/** Returns 0 if `item` has no line, or its quantity is blank or unreadable. */
function getLineQuantity(partLines, item) {
  const line = partLines.find(({ itemId }) => itemId === item.id);
  return parseTypedQuantity(line?.text ?? '', item.unit).quantity ?? 0;
}

export function removePartLine(partLines, itemId) {
  return partLines.filter(line => line.itemId !== itemId);
}

export function setPartLineText(partLines, itemId, text) {
  return partLines.map(line =>
    line.itemId === itemId ? { itemId, text } : line,
  );
}

/** Adds `quantity` to the line of `item`, and puts that line first. */
export function addPart(partLines, item, quantity) {
  const total = addQuantities(getLineQuantity(partLines, item), quantity);
  return [
    createPartLine(item.id, total),
    ...removePartLine(partLines, item.id),
  ];
}

/** Returns the box lines that loading `partLines` would leave below full. */
export function listUnfilledLines(partLines, boxLines) {
  return boxLines.filter(
    ({ item, shortfall }) =>
      shortfall > 0 && getLineQuantity(partLines, item) < shortfall,
  );
}

/** Raises each short item's line to its shortfall. No line is lowered. */
export function fillToFull(partLines, boxLines) {
  const unfilledLines = listUnfilledLines(partLines, boxLines);
  const unfilledIds = new Set(unfilledLines.map(line => line.id));
  return [
    ...partLines.filter(line => !unfilledIds.has(line.itemId)),
    ...unfilledLines.map(line => createPartLine(line.id, line.shortfall)),
  ];
}
