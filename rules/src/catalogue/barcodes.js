const GTIN = /^(\d{8}|\d{12,14})$/;
const GTIN_LENGTH = 14;

// An AIM symbology identifier such as "]C1", or a leading FNC1 separator.
// eslint-disable-next-line no-control-regex
const SCANNER_PREFIX = /^(\][A-Za-z]\d)?\x1d?/;

// GS1 application identifier 01: bracketed, bare, or in a Digital Link URL.
const GS1_GTIN_FORMS = [
  /^\(01\)\s*(\d{14})/,
  /^01(\d{14})/,
  /^https?:\/\/.+?\/01\/(\d{8}|\d{12,14})(?:[/?]|$)/i,
];

/** Returns one string for every form of a code: a GTIN-14 where it has one. */
export function normalizeBarcode(code) {
  const text = code.trim().replace(SCANNER_PREFIX, '');
  const gs1Gtin = GS1_GTIN_FORMS.map(form => form.exec(text)?.[1]).find(
    Boolean,
  );
  const digits = gs1Gtin ?? text.replace(/ /g, '');
  return GTIN.test(digits)
    ? digits.padStart(GTIN_LENGTH, '0')
    : text.toUpperCase();
}

/** Returns a normalised barcode as its label prints it, without GTIN-14 padding. */
export function formatBarcode(barcode) {
  return GTIN.test(barcode) ? barcode.replace(/^(0{6}|0{1,2})/, '') : barcode;
}

/** Items keep a barcode as the desk wrote it, so look up each spelling. */
export function listBarcodeSpellings(code) {
  const barcode = normalizeBarcode(code);
  if (!GTIN.test(barcode)) {
    return [barcode, barcode.toLowerCase(), code.trim()];
  }
  const shorterForms = [13, 12, 8]
    .map(length => barcode.slice(-length))
    .filter(digits => digits.padStart(GTIN_LENGTH, '0') === barcode);
  return [barcode, ...shorterForms, `01${barcode}`, `(01)${barcode}`];
}

export function listBarcodeQueries(code) {
  return [
    { table: 'items', where: { barcode: listBarcodeSpellings(code) } },
    { table: 'itemBarcodes', where: { barcode: normalizeBarcode(code) } },
  ];
}

/** Returns `{ itemId, packSize }` for each item that has this barcode. */
export function findBarcodeMatches(rows, code) {
  const [items, links] = listBarcodeQueries(code).map(query =>
    rows.select(query),
  );
  const packSizesByItemId = new Map([
    ...items.map(item => [item.id, 1]),
    ...links.map(link => [link.itemId, link.packSize]),
  ]);
  return Array.from(packSizesByItemId, ([itemId, packSize]) => ({
    itemId,
    packSize,
  }));
}
