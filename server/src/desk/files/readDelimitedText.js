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
const PADDED_QUOTED_CELL = /^ +"(.*)" *$/;

// chardet's score for valid UTF-8 with one non-ASCII character. English words
// can score higher as Latin-1.
const MIN_UNICODE_CONFIDENCE = 80;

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

/** chardet tells 8-bit code pages apart by language, which part lists lack. */
function isUnicodeMatch({ name, confidence }) {
  return name.startsWith('UTF') && confidence >= MIN_UNICODE_CONFIDENCE;
}

function decodeText(buffer) {
  const encoding =
    chardet.analyse(buffer).find(isUnicodeMatch)?.name ?? 'windows-1252';
  return iconv.decode(buffer, encoding).replace(/\r*\n|\r/g, '\n');
}

/** Papa takes a quotation mark that follows a space for text: `a, "b"`. */
function unquotePaddedCell(cell) {
  return PADDED_QUOTED_CELL.exec(cell)?.[1].replaceAll('""', '"') ?? cell;
}

const PARSER_OPTIONS = { newline: '\n', transform: unquotePaddedCell };

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { ...PARSER_OPTIONS, delimiter });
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
      ...PARSER_OPTIONS,
      delimiter,
      preview: HEADING_SEARCH_ROW_COUNT,
      fastMode: false,
    }).data,
    readRows: () => parseRows(text, delimiter),
  }));
}
