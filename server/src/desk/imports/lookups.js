/** Codes that differ only in letter case are the same code. */
export function getCodeKey(code) {
  return code.toLowerCase();
}

/** Location names and registrations also ignore spaces: YK71PLB is YK71 PLB. */
export function getLocationKey(name) {
  return name.toLowerCase().replaceAll(' ', '');
}

export function removeLeadingZeros(code) {
  return code.replace(/^0+(?=\d+$)/, '');
}

/** Maps 781 to the row whose `codeField` is 00781, as a spreadsheet saves it. */
export function indexByUnpaddedCode(rows, codeField) {
  return new Map(
    rows
      .filter(row => /^0\d+$/.test(row[codeField]))
      .map(row => [removeLeadingZeros(row[codeField]), row]),
  );
}

export function describeDroppedZeros(code, paddedCode) {
  return `${code} looks like ${paddedCode} with its zeros dropped by a spreadsheet. Export it again, or format the column as text.`;
}

/** Returns a function that finds one of `locations` by its name. */
export function createLocationFinder(locations) {
  const locationsByKey = new Map(
    locations.map(location => [getLocationKey(location.name), location]),
  );
  return name => locationsByKey.get(getLocationKey(name));
}

/** Returns the location of the record's `van`, or adds a problem. */
export function requireVanLocation(record, { findLocation, report }) {
  const location = findLocation(record.van);
  if (location?.kind === 'van') {
    return location;
  }
  report.addProblem(
    record,
    'van',
    `There is no van ${record.van}. Import the vans first.`,
  );
  return undefined;
}

/** A company's items by SKU. */
export class ItemLookup {
  constructor(items) {
    this.itemsBySku = new Map(items.map(item => [getCodeKey(item.sku), item]));
    this.itemsByUnpaddedSku = indexByUnpaddedCode(items, 'sku');
  }

  findItem(sku) {
    return this.itemsBySku.get(getCodeKey(sku));
  }

  findZeroPaddedItem(sku) {
    return this.itemsByUnpaddedSku.get(sku);
  }

  /** Returns the item of the record's `sku`, or adds a problem. */
  requireItem(record, report) {
    const { sku } = record;
    const item = this.findItem(sku);
    if (!item) {
      const paddedItem = this.findZeroPaddedItem(sku);
      report.addProblem(
        record,
        'sku',
        paddedItem
          ? describeDroppedZeros(sku, paddedItem.sku)
          : `There is no item ${sku}. Import the items first.`,
      );
    }
    return item;
  }
}
