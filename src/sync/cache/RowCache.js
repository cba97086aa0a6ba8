import { DAY_MS, TABLES, getRetentionStart } from '@brimful/rules';
import { z } from 'zod';
import { splitBySize } from '../splitBySize.js';
import { CACHE_PREFIX, decodeRecord, encodeRecord } from '../userStorage.js';
import { ChunkedRows } from './ChunkedRows.js';
import { RowEdits, encodeDiff } from './RowEdits.js';
import { editPartition, listLines, parseChunk } from './chunks.js';
import { LAYOUT_SIGNATURE, decodeRow } from './rowCodec.js';

const MANIFEST_KEY = `${CACHE_PREFIX}manifest`;
const CHUNK_PREFIX = `${CACHE_PREFIX}rows/`;
const MAX_WRITE_LENGTH = 2_000_000;

const manifestSchema = z.object({
  layout: z.literal(LAYOUT_SIGNATURE),
  generation: z.int(),
  cursor: z.string(),
  prunedAt: z.iso.datetime(),
  partitions: z.array(z.tuple([z.string(), z.string(), z.int()])),
});

function getChunkKey(generation, table, partitionId, index) {
  return `${CHUNK_PREFIX}${generation}/${table}/${partitionId}/${index}`;
}

function listChunkKeys({ generation, partitions }) {
  return partitions.flatMap(([table, partitionId, chunkCount]) =>
    Array.from({ length: chunkCount }, (_value, index) =>
      getChunkKey(generation, table, partitionId, index),
    ),
  );
}

/** Returns `[table, partitionId, chunks]` for each partition. */
function listPartitions(tables) {
  return Object.entries(tables).flatMap(([table, partitions]) =>
    Object.entries(partitions).map(entry => [table, ...entry]),
  );
}

function applyEdits(tables, edits) {
  const editedTables = { ...tables };
  for (const { table, partitionId, lines } of edits.listPartitions()) {
    const chunks = editPartition(tables[table]?.[partitionId] ?? [], lines);
    editedTables[table] = { ...editedTables[table], [partitionId]: chunks };
    if (chunks.length === 0) {
      delete editedTables[table][partitionId];
    }
  }
  return editedTables;
}

/** Returns a storage entry for each chunk that `previousTables` lacks. */
function listChunkEntries(generation, tables, previousTables) {
  return listPartitions(tables).flatMap(([table, partitionId, chunks]) => {
    const previousChunks = previousTables[table]?.[partitionId];
    return chunks.flatMap((chunk, index) =>
      chunk === previousChunks?.[index]
        ? []
        : [[getChunkKey(generation, table, partitionId, index), chunk.text]],
    );
  });
}

function buildManifest(tables, fields) {
  const partitions = listPartitions(tables).map(
    ([table, partitionId, chunks]) => [table, partitionId, chunks.length],
  );
  return { ...fields, layout: LAYOUT_SIGNATURE, partitions };
}

/** Returns a deletion for each row past its retention. Throws on a damaged line. */
function listExpiredEdits(tables, now) {
  return listPartitions(tables)
    .filter(([table]) => TABLES[table].retention)
    .flatMap(([table, partitionId, chunks]) => {
      const { field } = TABLES[table].retention;
      const since = getRetentionStart(table, now);
      const expiredRows = chunks.flatMap(chunk =>
        listLines(chunk)
          .map(line => decodeRow(table, partitionId, line))
          .filter(row => row[field] !== null && row[field] < since),
      );
      return encodeDiff({ deletes: { [table]: expiredRows } });
    });
}

/**
 * The confirmed rows and their cursor, in memory and in storage.
 *
 * An update is prepared as `{ entries, changedTables, apply }`. The caller
 * writes `entries` in one transaction with the queue's, then calls `apply`.
 */
export class RowCache {
  manifest = null;
  hasGarbage = false;
  rows = new ChunkedRows(() => this.markDamaged());

  constructor({ storage, onDamage }) {
    this.storage = storage;
    this.onDamage = onDamage;
  }

  /** Returns null when there is no usable cache. */
  getCursor() {
    return this.manifest?.cursor ?? null;
  }

  markDamaged() {
    if (this.manifest) {
      this.manifest = null;
      this.onDamage();
    }
  }

  async loadFromStorage() {
    try {
      const [text] = await this.storage.getMany([MANIFEST_KEY]);
      const manifest = decodeRecord(text, manifestSchema);
      this.rows.replaceAll(manifest ? await this.readTables(manifest) : {});
      this.manifest = manifest;
    } catch {
      // Without a cursor, the next pull rebuilds the cache.
      this.manifest = null;
    }
  }

  async readTables(manifest) {
    const texts = await this.storage.getMany(listChunkKeys(manifest));
    const chunks = texts.map(parseChunk);
    const tables = {};
    for (const [table, partitionId, chunkCount] of manifest.partitions) {
      tables[table] ??= {};
      tables[table][partitionId] = chunks.splice(0, chunkCount);
    }
    return tables;
  }

  /**
   * Writes the chunks of a full reload as a new generation, which nothing reads
   * until the manifest names it. They can be too large for one transaction.
   */
  async prepareReload({ edits, cursor, now }) {
    const generation = (this.manifest?.generation ?? 0) + 1;
    if (!this.manifest) {
      // A stored manifest that could not be used may name the same generation.
      await this.storage.removeMany([MANIFEST_KEY]);
    }
    await this.removeUnusedChunks();
    const tables = applyEdits({}, edits);
    const entryGroups = splitBySize(
      listChunkEntries(generation, tables, {}),
      MAX_WRITE_LENGTH,
      ([, text]) => text.length,
    );
    for (const entries of entryGroups) {
      await this.storage.setMany(entries);
    }
    const manifest = buildManifest(tables, {
      generation,
      cursor,
      prunedAt: now,
    });
    return {
      entries: [[MANIFEST_KEY, encodeRecord(manifest)]],
      changedTables: Object.keys(TABLES),
      apply: () => {
        this.rows.replaceAll(tables);
        this.manifest = manifest;
        this.hasGarbage = true;
      },
    };
  }

  prepareDelta({ edits, cursor, prunedAt = this.manifest.prunedAt }) {
    const changedTables = edits.listPartitions().map(({ table }) => table);
    const previous = this.manifest;
    if (
      changedTables.length === 0 &&
      cursor === previous.cursor &&
      prunedAt === previous.prunedAt
    ) {
      return { entries: [], changedTables, apply() {} };
    }
    const { generation } = previous;
    const tables = applyEdits(this.rows.tables, edits);
    const manifest = buildManifest(tables, { generation, cursor, prunedAt });
    return {
      entries: [
        ...listChunkEntries(generation, tables, this.rows.tables),
        [MANIFEST_KEY, encodeRecord(manifest)],
      ],
      changedTables,
      apply: () => {
        this.rows.replaceEdited(tables, edits);
        // A read can find damage while the entries are being written.
        this.manifest &&= manifest;
      },
    };
  }

  /** Returns null unless a day has passed since rows were last pruned. */
  preparePruning(now) {
    if (
      !this.manifest ||
      Date.parse(now) - Date.parse(this.manifest.prunedAt) < DAY_MS
    ) {
      return null;
    }
    const edits = new RowEdits();
    try {
      edits.addEdits(listExpiredEdits(this.rows.tables, now));
    } catch {
      this.markDamaged();
      return null;
    }
    this.hasGarbage = true;
    return this.prepareDelta({
      edits,
      cursor: this.getCursor(),
      prunedAt: now,
    });
  }

  async collectGarbage() {
    if (this.hasGarbage && this.manifest) {
      this.hasGarbage = false;
      await this.removeUnusedChunks();
    }
  }

  async removeUnusedChunks() {
    const storedKeys = await this.storage.listKeys(CHUNK_PREFIX);
    const usedKeys = new Set(this.manifest ? listChunkKeys(this.manifest) : []);
    await this.storage.removeGarbage(
      storedKeys.filter(key => !usedKeys.has(key)),
    );
  }
}
