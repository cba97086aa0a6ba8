import { finished } from 'node:stream/promises';
import { Refusal } from '@brimful/rules';
import * as XLSX from '@e965/xlsx';
import yauzl from 'yauzl';
import { refuseFile } from './ImportRefusal.js';
import {
  HEADING_SEARCH_ROW_COUNT,
  requireRowCountWithinLimit,
  requireSizeWithinLimit,
} from './limits.js';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
// Some systems export an ".xls" that is really HTML or XML.
const MARKUP_START = /^\ufeff?<(\?xml|!doctype|html|table)/i;
const ZERO_PADDED_FORMAT = /^0[0 -]*0$/;

function getSignature(buffer) {
  return buffer.toString('hex', 0, 4);
}

/** Whether the bytes are .xlsx or .xls, whatever the file is called. */
export function isWorkbook(buffer) {
  return (
    [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(getSignature(buffer)) ||
    MARKUP_START.test(buffer.toString('utf8', 0, 16))
  );
}

async function requireUnpackedSizeWithinLimit(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    requireSizeWithinLimit(byteCount, 'Once unpacked, the workbook');
    // yauzl fails the stream as soon as it exceeds its declared size.
    const stream = await archive.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
}

function convertNumericCell({ v: number, z: format = 'General' }, date1904) {
  if (XLSX.SSF.is_date(format)) {
    const date = XLSX.SSF.format('yyyy-mm-dd', number, { date1904 });
    return { date, text: date };
  }
  // A code such as 00781 may be the number 781 with the format 00000.
  const text = ZERO_PADDED_FORMAT.test(format)
    ? XLSX.SSF.format(format, number)
    : String(number);
  return { number, text };
}

function convertCell(cell, date1904) {
  switch (cell?.t) {
    case 'n':
      return convertNumericCell(cell, date1904);
    case 'e':
      return XLSX.utils.format_cell(cell);
    default:
      return String(cell?.v ?? '');
  }
}

/** A cell merged down several rows gives its value to each of them. */
function fillMergedRows(rows, merges) {
  for (const { firstRow, lastRow, firstColumn } of merges) {
    const cell = rows[firstRow]?.[firstColumn];
    rows.slice(firstRow + 1, lastRow + 1).forEach(row => {
      row[firstColumn] = cell;
    });
  }
}

function convertWorksheet(name, worksheet, date1904) {
  const cellRows = worksheet['!data'] ?? [];
  const merges = (worksheet['!merges'] ?? []).map(({ s: start, e: end }) => ({
    firstRow: start.r,
    lastRow: end.r,
    firstColumn: start.c,
    lastColumn: end.c,
  }));
  function convertRows(rowCount) {
    requireRowCountWithinLimit(rowCount - HEADING_SEARCH_ROW_COUNT);
    const rows = Array.from(cellRows.slice(0, rowCount), cells =>
      (cells ?? []).map(cell => convertCell(cell, date1904)),
    );
    fillMergedRows(rows, merges);
    return rows;
  }
  return {
    name,
    delimiter: null,
    merges,
    leadingRows: convertRows(HEADING_SEARCH_ROW_COUNT),
    readRows: () => convertRows(cellRows.length),
  };
}

async function parseWorkbook(buffer) {
  try {
    if (getSignature(buffer) === ZIP_SIGNATURE) {
      await requireUnpackedSizeWithinLimit(buffer);
    } else {
      // Only old .xls files need the code page tables, which are slow to load.
      XLSX.set_cptable(await import('@e965/xlsx/dist/cpexcel.full.mjs'));
    }
    return XLSX.read(buffer, {
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    return refuseFile(
      'The workbook cannot be opened. It may be damaged or have a password: save a plain copy and import that.',
    );
  }
}

/** Returns one candidate Sheet for each visible worksheet. */
export async function readWorkbook(buffer) {
  const { SheetNames, Sheets, Workbook } = await parseWorkbook(buffer);
  return SheetNames.filter(
    (name, index) => Sheets[name] && !Workbook?.Sheets?.[index]?.Hidden,
  ).map(name =>
    convertWorksheet(name, Sheets[name], Workbook?.WBProps?.date1904),
  );
}
