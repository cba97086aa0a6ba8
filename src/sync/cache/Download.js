import { z } from 'zod';
import { splitBySize } from '../splitBySize.js';
import { CACHE_PREFIX, decodeRecord, encodeRecord } from '../userStorage.js';
import { RowEdits, encodeDiff } from './RowEdits.js';
import { createChunk, listLines, parseChunk } from './chunks.js';
import { LAYOUT_SIGNATURE } from './rowCodec.js';

const DOWNLOAD_PREFIX = `${CACHE_PREFIX}download/`;
const STATE_KEY = `${DOWNLOAD_PREFIX}state`;
const MAX_SEGMENT_LENGTH = 250_000;

const stateSchema = z.object({
  layout: z.literal(LAYOUT_SIGNATURE),
  isReload: z.boolean(),
  cursor: z.string(),
  receipts: z.array(z.looseObject({ id: z.string() })),
  rowCount: z.int(),
  totalRowCount: z.int(),
  segmentCount: z.int(),
});

const getSegmentKey = index => `${DOWNLOAD_PREFIX}${index}`;

function formatEdit({ table, partitionId, line }) {
  return `${table} ${partitionId} ${line}`;
}

function parseEdit(text) {
  const [table, partitionId] = text.split(' ', 2);
  return {
    table,
    partitionId,
    line: text.slice(table.length + partitionId.length + 2),
  };
}

/**
 * The pages of a pull that has not caught up. They are logged to storage so
 * that the pull resumes after a relaunch, and none is shown until the last.
 */
export class Download {
  edits = new RowEdits();
  unsavedEdits = [];

  constructor(storage, state) {
    this.storage = storage;
    this.state = state;
  }

  static fromFirstPage(storage, { reset, totalRowCount }) {
    return new Download(storage, {
      layout: LAYOUT_SIGNATURE,
      isReload: reset,
      cursor: null,
      receipts: [],
      rowCount: 0,
      totalRowCount: totalRowCount ?? 0,
      segmentCount: 0,
    });
  }

  /** Resolves to the stored download, or null if there is no intact one. */
  static async load(storage) {
    try {
      const [stateText] = await storage.getMany([STATE_KEY]);
      const state = decodeRecord(stateText, stateSchema);
      if (!state) {
        return null;
      }
      const download = new Download(storage, state);
      for (let index = 0; index < state.segmentCount; index += 1) {
        const [text] = await storage.getMany([getSegmentKey(index)]);
        download.edits.addEdits(listLines(parseChunk(text)).map(parseEdit));
      }
      return download;
    } catch {
      return null;
    }
  }

  addPage(page) {
    const edits = encodeDiff(page);
    this.edits.addEdits(edits);
    this.unsavedEdits = this.unsavedEdits.concat(edits);
    this.state = {
      ...this.state,
      cursor: page.cursor,
      receipts: this.state.receipts.concat(page.receipts),
      rowCount: this.state.rowCount + edits.length,
    };
  }

  async saveProgress() {
    const { segmentCount } = this.state;
    const segments = splitBySize(
      this.unsavedEdits.map(formatEdit),
      MAX_SEGMENT_LENGTH,
      line => line.length,
    );
    const state = {
      ...this.state,
      segmentCount: segmentCount + segments.length,
    };
    await this.storage.setMany([
      ...segments.map((lines, index) => [
        getSegmentKey(segmentCount + index),
        createChunk(lines).text,
      ]),
      [STATE_KEY, encodeRecord(state)],
    ]);
    this.state = state;
    this.unsavedEdits = [];
  }

  /** Returns the fraction downloaded, or null if the total is unknown. */
  getProgress() {
    const { rowCount, totalRowCount } = this.state;
    return totalRowCount > 0 ? Math.min(1, rowCount / totalRowCount) : null;
  }

  /** Returns the storage entry that stops any logged download from resuming. */
  static toFinishedEntry() {
    return [STATE_KEY, encodeRecord({})];
  }

  async removeLog() {
    if (this.state.segmentCount > 0) {
      await this.storage.removeGarbage(
        await this.storage.listKeys(DOWNLOAD_PREFIX),
      );
    }
  }
}
