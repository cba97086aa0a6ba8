import { finished, pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n]/,
};

const NUMBER_FORMATS = {
  text: '@',
  number: 'General',
  date: 'yyyy-mm-dd',
  time: 'yyyy-mm-dd hh:mm',
};
const HEADING_PADDING_WIDTH = 4;

async function writeCsv({ columns, batches }, output) {
  await pipeline(async function* generateChunks() {
    // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    yield stringify([columns.map(column => column.heading)], {
      ...CSV_OPTIONS,
      bom: true,
    });
    for await (const rows of batches) {
      yield stringify(rows, CSV_OPTIONS);
    }
  }, output);
}

function toCellValue(value, { type }) {
  if (value === null || type === 'number') {
    return value;
  }
  if (type === 'text') {
    // In a workbook _x0041_ means "A", and ExcelJS does not escape it.
    return value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  }
  // A workbook's dates have no time zone, so a local time is written as if UTC.
  return new Date(type === 'date' ? value : `${value.replace(' ', 'T')}Z`);
}

async function writeWorkbookRows({ kind, columns, batches }, output) {
  // Loaded on demand, because it adds a noticeable time to every start.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.creator = 'Brimful';
  const sheet = workbook.addWorksheet(kind, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  sheet.columns = columns.map(({ heading, type, width }) => ({
    header: heading,
    width: Math.max(width, heading.length + HEADING_PADDING_WIDTH),
    style: { numFmt: NUMBER_FORMATS[type] },
  }));
  sheet.getRow(1).font = { bold: true };
  for await (const rows of batches) {
    for (const row of rows) {
      sheet
        .addRow(row.map((value, index) => toCellValue(value, columns[index])))
        .commit();
    }
  }
  await workbook.commit();
}

async function writeWorkbook(table, output) {
  // ExcelJS would wait for ever on an output that closes early.
  await Promise.all([
    finished(output, { readable: false }),
    writeWorkbookRows(table, output),
  ]);
}

/** `writeTable({ kind, columns, batches }, output)` also ends `output`. */
export const EXPORT_FORMATS = {
  csv: { contentType: 'text/csv; charset=utf-8', writeTable: writeCsv },
  xlsx: {
    contentType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    maxRowCount: 1_048_575,
    writeTable: writeWorkbook,
  },
};
