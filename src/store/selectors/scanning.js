import { findBarcodeMatches, normalizeBarcode } from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';

const BARCODE_DIGITS = /^\d{8,}$/;
const TRAILING_GTIN_FORMS = [/\d{14}$/, /\d{13}$/, /\d{12}$/, /\d{8}$/];
const GTIN_14 = /^\d{14}$/;

/** A shelf label often carries the SKU, in either case. */
function findSkuMatches(rows, code) {
  const text = normalizeBarcode(code);
  const sku = [code.trim(), text, text.toLowerCase()];
  return rows
    .select({ table: 'items', where: { sku } })
    .map(item => ({ item, packSize: 1 }));
}

/**
 * Returns `{ item, packSize }` for each item that a scanned `code` identifies.
 * Retired items are returned only if no active item has the code.
 */
export function selectScannedItems(rows, code) {
  const barcodeMatches = findBarcodeMatches(rows, code).map(
    ({ itemId, packSize }) => ({ item: rows.get('items', itemId), packSize }),
  );
  const matches =
    barcodeMatches.length > 0 ? barcodeMatches : findSkuMatches(rows, code);
  const activeMatches = matches.filter(({ item }) => item.active);
  return (activeMatches.length > 0 ? activeMatches : matches).sort((a, b) =>
    compareText(a.item.name, b.item.name),
  );
}

/** Returns the tool whose asset tag is `code`, or undefined. */
export function selectScannedTool(rows, code) {
  const assetTag = normalizeBarcode(code);
  return rows
    .select({ table: 'tools' })
    .find(tool => normalizeBarcode(tool.assetTag) === assetTag);
}

/** Returns a string shared by all codes for the same pack or tool, or null if `code` is unknown. */
export function getCodeIdentity(rows, code) {
  const itemKeys = selectScannedItems(rows, code).map(
    ({ item, packSize }) => `${item.id}:${packSize}`,
  );
  return itemKeys.join() || (selectScannedTool(rows, code)?.id ?? null);
}

function isKnownCode(rows, code) {
  return getCodeIdentity(rows, code) !== null;
}

/**
 * Returns the code in text submitted from a search field, or null for an
 * ordinary search. A keyboard-wedge scanner appends to any text already there.
 */
export function findSubmittedCode(rows, submittedText) {
  const text = submittedText.trim();
  if (text === '') {
    return null;
  }
  const barcode = normalizeBarcode(text);
  if (GTIN_14.test(barcode) || isKnownCode(rows, text)) {
    return text;
  }
  const appendedCode = TRAILING_GTIN_FORMS.map(
    form => form.exec(text)?.[0],
  ).find(digits => digits && isKnownCode(rows, digits));
  return appendedCode ?? (BARCODE_DIGITS.test(barcode) ? text : null);
}
