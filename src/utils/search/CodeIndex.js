import { listBarcodeSpellings, normalizeBarcode } from '@brimful/rules';

const CODE_PUNCTUATION = /[\s._/#‐-—-]/g;
const DIGITS_ONLY = /^\d*$/;

/** Codes that differ only in case or punctuation have one key. */
export function toCodeKey(code) {
  return code.toLowerCase().replace(CODE_PUNCTUATION, '');
}

function listPositionsOf(values, value) {
  const positions = [];
  let position = values.indexOf(value);
  while (position !== -1) {
    positions.push(position);
    position = values.indexOf(value, position + 1);
  }
  return positions;
}

/** Each record's code (a SKU or an asset tag) and barcode, by position. */
export class CodeIndex {
  keys = [];
  joinedKeys = null;
  barcodes = [];
  positionsByInitial = new Map();

  appendCodes(code, barcode) {
    const key = toCodeKey(code);
    const positions = this.positionsByInitial.get(key[0]);
    if (positions) {
      positions.push(this.keys.length);
    } else {
      this.positionsByInitial.set(key[0], [this.keys.length]);
    }
    this.keys.push(key);
    this.joinedKeys = null;
    // A lookup tries every all-digit spelling, so those need no normalising.
    this.barcodes.push(
      DIGITS_ONLY.test(barcode) ? barcode : normalizeBarcode(barcode),
    );
  }

  findByBarcode(text) {
    return Array.from(new Set(listBarcodeSpellings(text)))
      .filter(Boolean)
      .flatMap(spelling => listPositionsOf(this.barcodes, spelling));
  }

  findByKeyPrefix(prefix) {
    const { keys } = this;
    const positions = this.positionsByInitial.get(prefix[0]) ?? [];
    return prefix.length === 1
      ? positions
      : positions.filter(position => keys[position].startsWith(prefix));
  }

  findByKeySuffix(suffix) {
    // Most text ends no key, and one native search is far faster than the loop.
    this.joinedKeys ??= `${this.keys.join('\n')}\n`;
    if (!this.joinedKeys.includes(`${suffix}\n`)) {
      return [];
    }
    const positions = [];
    this.keys.forEach((key, position) => {
      if (key.endsWith(suffix)) {
        positions.push(position);
      }
    });
    return positions;
  }
}
