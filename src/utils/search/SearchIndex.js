import { normalizeBarcode } from '@brimful/rules';
import { CodeIndex } from './CodeIndex.js';
import { NameIndex } from './NameIndex.js';
import { findApproximateMatches, findMatches } from './findMatches.js';
import { selectBest } from './selectBest.js';

const RECORDS_PER_SLICE = 1000;
export const DEFAULT_RESULT_LIMIT = 100;
const MAX_QUERY_LENGTH = 200;

/**
 * Searches immutable records that have an `id`, a `name`, a code in `codeField`
 * and, optionally, a `barcode`.
 *
 * The indexes are append-only. A removed record leaves null at its position,
 * and a record whose text changes is removed and appended.
 */
export class SearchIndex {
  linkedIdsByBarcode = new Map();
  sliceTimer = null;

  constructor({ codeField }) {
    this.codeField = codeField;
    this.clearRecords();
  }

  /** Replaces all records. Only those whose text has changed are indexed again. */
  setRecords(records) {
    records.forEach(record => this.putRecord(record));
    let removedIds = [];
    if (this.positionsById.size > records.length) {
      const ids = new Set(records.map(record => record.id));
      removedIds = Array.from(this.positionsById.keys()).filter(
        id => !ids.has(id),
      );
    }
    this.updateRecords({ removedIds });
  }

  updateRecords({ upserts = [], removedIds = [] }) {
    removedIds.forEach(id => this.removeRecord(id));
    upserts.forEach(record => this.putRecord(record));
    if (this.records.length > 2 * this.positionsById.size) {
      this.compactRecords();
    }
    this.indexInSlices();
  }

  /** Replaces the linked barcodes with `links`, which are itemBarcodes rows. */
  setLinkedBarcodes(links) {
    this.linkedIdsByBarcode = new Map(
      links.map(({ barcode, itemId }) => [barcode, itemId]),
    );
  }

  /**
   * Returns the matching records, best first. Blank text matches none.
   *
   * @param {Set<string>} [options.ids] Restricts the search to these records.
   * @param {Function} [options.filter] Restricts it to the records it accepts.
   */
  search(text, { limit = DEFAULT_RESULT_LIMIT, ids, filter } = {}) {
    const query = text.trim().slice(0, MAX_QUERY_LENGTH);
    if (query === '') {
      return [];
    }
    this.indexRecords(Infinity);

    const isAllowed = record =>
      record !== null &&
      (!ids || ids.has(record.id)) &&
      (!filter || filter(record));
    const selectRecords = matches =>
      selectBest(this.records, matches, { limit, isAllowed });
    const results = selectRecords(findMatches(this, query));
    return results.length > 0
      ? results
      : selectRecords(findApproximateMatches(this, query));
  }

  /** Stops background indexing. */
  dispose() {
    clearTimeout(this.sliceTimer);
  }

  get isIndexing() {
    return this.names.nameCount < this.records.length;
  }

  getLowerCaseCode(position) {
    return this.records[position]?.[this.codeField].toLowerCase();
  }

  findBarcodePositions(text) {
    const positions = new Set(this.codes.findByBarcode(text));
    const linkedId = this.linkedIdsByBarcode.get(normalizeBarcode(text));
    if (this.positionsById.has(linkedId)) {
      positions.add(this.positionsById.get(linkedId));
    }
    return positions;
  }

  clearRecords() {
    this.records = [];
    this.positionsById = new Map();
    this.names = new NameIndex();
    this.codes = new CodeIndex();
  }

  compactRecords() {
    const records = this.records.filter(Boolean);
    this.clearRecords();
    records.forEach(record => this.putRecord(record));
  }

  hasSameText(first, second) {
    return (
      first.name === second.name &&
      first.barcode === second.barcode &&
      first[this.codeField] === second[this.codeField]
    );
  }

  putRecord(record) {
    const { records, positionsById } = this;
    const position = positionsById.get(record.id);
    if (position !== undefined) {
      if (
        records[position] === record ||
        this.hasSameText(records[position], record)
      ) {
        records[position] = record;
        return;
      }
      records[position] = null;
    }
    positionsById.set(record.id, records.length);
    records.push(record);
  }

  removeRecord(id) {
    if (this.positionsById.has(id)) {
      this.records[this.positionsById.get(id)] = null;
      this.positionsById.delete(id);
    }
  }

  indexRecords(maxCount) {
    const { records, names, codes, codeField } = this;
    const end = Math.min(records.length, names.nameCount + maxCount);
    for (let position = names.nameCount; position < end; position++) {
      const record = records[position];
      names.appendName(record?.name ?? '');
      codes.appendCodes(record?.[codeField] ?? '', record?.barcode ?? '');
    }
  }

  indexInSlices() {
    clearTimeout(this.sliceTimer);
    this.indexRecords(RECORDS_PER_SLICE);
    if (this.isIndexing) {
      this.sliceTimer = setTimeout(() => this.indexInSlices(), 0);
    }
  }
}
