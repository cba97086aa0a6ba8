import { dateSchema } from '@brimful/rules';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { getCellText } from './cells.js';
import { parseWithSchema } from './values.js';

// Formats apply to the result of normalizeDateText. Two-digit years come first,
// because `yyyy` would accept 27 as the year 27.
const DAY_FIRST_FORMATS = ['d M yy', 'd M yyyy'];
const MONTH_FIRST_FORMATS = ['M d yy', 'M d yyyy'];
const NAMED_MONTH_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const YEAR_FIRST_FORMATS = ['yyyy M d', 'yyyyMMdd'];

// Puts every two-digit year in this century.
const REFERENCE_DATE = new Date(2050, 0, 1);
const EXCEL_EPOCH = new Date(1899, 11, 30);
const EXCEL_SERIAL = /^\d{5}(\.\d+)?$/;

function normalizeDateText(text) {
  return text
    .replace(/[ T]\d{1,2}:\d{2}.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
}

function readDate(text, formats) {
  const normalized = normalizeDateText(text);
  return formats
    .map(dateFormat => parse(normalized, dateFormat, REFERENCE_DATE))
    .find(isValid);
}

/** Whether some dates can only be month first, and none can only be day first. */
function isMonthFirstColumn(cells) {
  const texts = Array.from(new Set(cells.map(getCellText)));
  const hasDateOnlyIn = (formats, otherFormats) =>
    texts.some(
      text => readDate(text, formats) && !readDate(text, otherFormats),
    );
  return (
    hasDateOnlyIn(MONTH_FIRST_FORMATS, DAY_FIRST_FORMATS) &&
    !hasDateOnlyIn(DAY_FIRST_FORMATS, MONTH_FIRST_FORMATS)
  );
}

/** Returns a parser for the dates in `cells`: day first unless they prove otherwise. */
export function createDateParser({ cells }) {
  const formats = [
    ...(isMonthFirstColumn(cells) ? MONTH_FIRST_FORMATS : DAY_FIRST_FORMATS),
    ...NAMED_MONTH_FORMATS,
  ];
  return text => {
    const date = EXCEL_SERIAL.test(text)
      ? addDays(EXCEL_EPOCH, Math.floor(Number(text)))
      : readDate(text, /^\d{4}/.test(text) ? YEAR_FIRST_FORMATS : formats);
    return date
      ? parseWithSchema(dateSchema, format(date, 'yyyy-MM-dd'))
      : { problem: `"${text}" is not a date. Write it as day/month/year.` };
  };
}
