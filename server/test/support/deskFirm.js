import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { Refusal, loadAndRunChange } from '@brimful/rules';
import * as XLSX from '@e965/xlsx';
import Papa from 'papaparse';
import { runCompanyWrite } from '../../src/db/companyWrite.js';
import { fetchCompanyRows } from '../../src/db/fetchRows.js';
import { exportFile } from '../../src/desk/exports/exportFile.js';
import { importFile } from '../../src/desk/imports/importFile.js';
import { createTestFirm } from './firm.js';

/** `sheets` maps a name to its rows, or to `{ rows, merges }` with A1 ranges. */
export function buildWorkbook(sheets, bookType = 'xlsx') {
  const workbook = XLSX.utils.book_new();
  for (const [name, content] of Object.entries(sheets)) {
    const sheet = XLSX.utils.aoa_to_sheet(content.rows ?? content);
    sheet['!merges'] = (content.merges ?? []).map(XLSX.utils.decode_range);
    XLSX.utils.book_append_sheet(workbook, sheet, name);
  }
  return XLSX.write(workbook, { type: 'buffer', bookType, compression: true });
}

/** Returns, for each row of the CSV `text`, the values under `headings`. */
export function readCsvColumns(text, headings) {
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return data.map(row => headings.map(heading => row[heading]));
}

/** The rows of createTestFirm, with the desk's and the phones' operations. */
class DeskFirm {
  constructor(pool, firm) {
    Object.assign(this, firm, { pool });
  }

  /** `content` is a Buffer, or the lines of a UTF-8 file. */
  importFile(kind, content, options) {
    const buffer = Array.isArray(content)
      ? Buffer.from(content.join('\n'))
      : content;
    return importFile(this.pool, this.company.id, { kind, buffer, ...options });
  }

  /** Resolves to the Refusal of an import that must be refused. */
  async captureRefusal(kind, content, options) {
    const outcome = await this.importFile(kind, content, options).catch(
      error => error,
    );
    assert.ok(
      outcome instanceof Refusal,
      outcome.stack ?? 'The import was accepted.',
    );
    return outcome;
  }

  async exportFile(kind, options) {
    const output = new PassThrough();
    const [buffer, { cursor }] = await Promise.all([
      readToBuffer(output),
      exportFile(this.pool, this.company.id, {
        kind,
        ...options,
        openOutput: () => output,
      }),
    ]);
    return { buffer, cursor };
  }

  async exportColumns(kind, headings, options) {
    const { buffer } = await this.exportFile(kind, options);
    return readCsvColumns(buffer.toString(), headings);
  }

  async fetchRows(table, where) {
    const [rows] = await fetchCompanyRows(this.pool, this.company.id, [
      { table, where },
    ]);
    return rows;
  }

  async fetchRow(table, where) {
    return (await this.fetchRows(table, where))[0];
  }

  fetchItem(sku) {
    return this.fetchRow('items', { sku });
  }

  async fetchLevel(location, item = this.item) {
    const level = await this.fetchRow('stockLevels', {
      locationId: location.id,
      itemId: item.id,
    });
    return level?.quantity;
  }

  /** Saves a phone's change. `args` may carry `at`, and its `id` has a default. */
  saveChange(user, command, { at, ...args }) {
    const change = {
      id: randomUUID(),
      command,
      at,
      args: { id: randomUUID(), ...args },
    };
    return runCompanyWrite(
      this.pool,
      this.company.id,
      async ({ company, now, fetchRows, writeDiff }) => {
        const outcome = await loadAndRunChange(fetchRows, change, {
          user,
          company,
          now,
        });
        assert.equal(outcome.problem, undefined);
        await writeDiff(outcome.diff);
        return outcome.result;
      },
    );
  }

  /** Records an event of `item` in `van`, by the engineer. */
  recordVanEvent(kind, qty, fields) {
    return this.saveChange(this.engineer, 'recordVanEvent', {
      vanId: this.van.id,
      itemId: this.item.id,
      kind,
      qty,
      ...fields,
    });
  }

  loadFromShop(qty, fields) {
    return this.recordVanEvent('load', qty, {
      fromLocationId: this.shop.id,
      ...fields,
    });
  }
}

export async function createDeskFirm(pool, companyFields) {
  return new DeskFirm(pool, await createTestFirm(pool, companyFields));
}

/** Returns `[row, column]` for each problem or warning. */
export function listCellPositions(entries) {
  return entries.map(({ row, column }) => [row, column]);
}
