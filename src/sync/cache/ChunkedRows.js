import { RowStore, TABLES } from '@brimful/rules';
import { findLines, getChunkIndex, listLines } from './chunks.js';
import {
  KEY_TERMINATOR,
  decodeKey,
  decodeRow,
  encodeKey,
  getPartitionField,
  getPartitionId,
  toKeyFields,
} from './rowCodec.js';

// Beyond this many searches of a chunk, decoding all of it is cheaper.
const MAX_SEARCH_COUNT = 32;

/**
 * Returns alternative lists of terms, best first. The line of every row that
 * matches `where` contains a term from each list. The best is the least
 * selective id, such as a van's, because later queries tend to repeat it.
 */
function listSearchOptions({ table, where = {} }) {
  const options = [];
  for (const [field, valueOrValues] of Object.entries(where)) {
    const values = [].concat(valueOrValues);
    const isSearchable =
      field !== getPartitionField(table) &&
      values.length <= MAX_SEARCH_COUNT &&
      values.every(value => typeof value === 'string');
    const type = TABLES[table].fields[field];
    if (isSearchable && type.startsWith('uuid')) {
      options.unshift(values.map(value => JSON.stringify(value)));
    } else if (isSearchable && !type.startsWith('time')) {
      options.push(values.map(value => JSON.stringify(value)));
    }
  }
  return options;
}

/**
 * The confirmed rows, with RowStore's `get` and `select`. They are held as
 * stored text, and a read decodes only the lines that could match it, so launch
 * time and memory follow what is on screen and not the size of the company.
 */
export class ChunkedRows {
  /** @param onDamage Called when a line cannot be decoded. */
  constructor(onDamage) {
    this.onDamage = onDamage;
    this.replaceAll({});
  }

  /** @param tables `{ [table]: { [partitionId]: chunks } }` */
  replaceAll(tables) {
    this.tables = tables;
    this.decodedRows = new RowStore();
    this.progressByChunk = new WeakMap();
  }

  /** Switches to `tables`, which differ from the current ones by `edits`. */
  replaceEdited(tables, edits) {
    this.tables = tables;
    for (const { table, partitionId, lines } of edits.listPartitions()) {
      for (const encodedKey of lines.keys()) {
        this.decodedRows.remove(
          table,
          decodeKey(table, partitionId, encodedKey),
        );
      }
    }
  }

  get(table, keyOrFields) {
    const decodedRow = this.decodedRows.get(table, keyOrFields);
    if (decodedRow || !keyOrFields) {
      return decodedRow;
    }
    this.decodeByKey(table, toKeyFields(table, keyOrFields));
    return this.decodedRows.get(table, keyOrFields);
  }

  select(query) {
    const { table, where } = query;
    const partitions = this.tables[table] ?? {};
    const partitionIds = [].concat(
      where?.[getPartitionField(table)] ?? Object.keys(partitions),
    );
    const searchOptions = listSearchOptions(query);
    for (const partitionId of partitionIds) {
      if (partitions[partitionId]) {
        this.decodeBySearch(table, partitionId, searchOptions);
      }
    }
    return this.decodedRows.select(query);
  }

  /** Decodes one more chunk of `table`. Returns false if none was left. */
  decodeNextChunk(table) {
    const partitions = Object.entries(this.tables[table] ?? {});
    for (const [partitionId, chunks] of partitions) {
      const chunk = chunks.find(other => !this.getProgress(other).isComplete);
      if (chunk) {
        this.getProgress(chunk).isComplete = true;
        this.decodeLines(table, partitionId, listLines(chunk));
        return true;
      }
    }
    return false;
  }

  /** Returns what has been decoded of a chunk, or of a whole partition. */
  getProgress(chunkOrChunks) {
    if (!this.progressByChunk.has(chunkOrChunks)) {
      this.progressByChunk.set(chunkOrChunks, {
        isComplete: false,
        searchedTerms: new Set(),
        keySearchCount: 0,
      });
    }
    return this.progressByChunk.get(chunkOrChunks);
  }

  decodeByKey(table, keyFields) {
    const partitionId = getPartitionId(table, keyFields);
    const chunks = this.tables[table]?.[partitionId];
    if (!chunks) {
      return;
    }
    const encodedKey = encodeKey(table, keyFields);
    const chunk = chunks[getChunkIndex(encodedKey, chunks.length)];
    const progress = this.getProgress(chunk);
    if (progress.isComplete) {
      return;
    }
    progress.keySearchCount += 1;
    progress.isComplete = progress.keySearchCount > MAX_SEARCH_COUNT;
    const lines = progress.isComplete
      ? listLines(chunk)
      : findLines(chunk, encodedKey + KEY_TERMINATOR, 1);
    this.decodeLines(table, partitionId, lines);
  }

  /** Records a search. Returns false if an earlier one already covered it. */
  recordSearch(chunkOrChunks, searchOptions) {
    const progress = this.getProgress(chunkOrChunks);
    const isCovered =
      progress.isComplete ||
      searchOptions.some(terms =>
        terms.every(term => progress.searchedTerms.has(term)),
      );
    if (!isCovered) {
      progress.isComplete = searchOptions.length === 0;
      searchOptions[0]?.forEach(term => progress.searchedTerms.add(term));
    }
    return !isCovered;
  }

  decodeBySearch(table, partitionId, searchOptions) {
    const chunks = this.tables[table][partitionId];
    if (!this.recordSearch(chunks, searchOptions)) {
      return;
    }
    const [terms] = searchOptions;
    for (const chunk of chunks) {
      if (this.recordSearch(chunk, searchOptions)) {
        const lines = terms
          ? terms.flatMap(term => findLines(chunk, term))
          : listLines(chunk);
        this.decodeLines(table, partitionId, lines);
      }
    }
  }

  decodeLines(table, partitionId, lines) {
    try {
      this.decodedRows.addMissingRows(
        table,
        lines.map(line => decodeRow(table, partitionId, line)),
      );
    } catch {
      this.onDamage();
    }
  }
}
