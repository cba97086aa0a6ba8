import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ImportRefusal } from './ImportRefusal.js';
import {
  HEADING_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  requireRowCountWithinLimit,
} from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_FEED = 0x0a;

function countLinesAfterFirst(buffer) {
  // A final line feed, which takes two bytes in UTF-16, starts no line.
  const bytes = buffer.subarray(0, -2);
  let lineCount = 0;
  let index = bytes.indexOf(LINE_FEED);
  while (index !== -1 && lineCount <= MAX_ROW_COUNT) {
    lineCount += 1;
    index = bytes.indexOf(LINE_FEED, index + 1);
  }
  return lineCount;
}

function decodeText(buffer) {
  const detected = chardet.detect(buffer);
  // chardet tells 8-bit code pages apart by language, which part lists lack.
  const encoding = detected?.startsWith('UTF') ? detected : 'windows-1252';
  return iconv.decode(buffer, encoding).replace(/\r*\n|\r/g, '\n');
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // A quoted cell that is never closed would absorb the rows after it.
  if (errors.length > 0) {
    throw new ImportRefusal({
      detail: 'The file cannot be read as CSV. Nothing was imported.',
      problems: [
        {
          row: errors[0].row + 1,
          column: null,
          message:
            'A cell starts with a quotation mark that is not closed. Inside a quoted cell, write an inch mark twice ("").',
        },
      ],
    });
  }
  return data;
}

/** Returns one candidate Sheet for each delimiter that the text might use. */
export function readDelimitedText(buffer) {
  // Checked on the bytes, because detecting the encoding is slow on a huge file.
  requireRowCountWithinLimit(countLinesAfterFirst(buffer));
  const text = decodeText(buffer);
  return DELIMITERS.map(delimiter => ({
    name: null,
    delimiter,
    merges: [],
    leadingRows: Papa.parse(text, {
      delimiter,
      newline: '\n',
      preview: HEADING_SEARCH_ROW_COUNT,
      fastMode: false,
    }).data,
    readRows: () => parseRows(text, delimiter),
  }));
}
