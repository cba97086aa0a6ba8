import { Refusal, formatQuantity } from '@brimful/rules';

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 500_000;

// Headings are looked for in this many leading rows and columns.
export const HEADING_SEARCH_ROW_COUNT = 50;
export const HEADING_SEARCH_COLUMN_COUNT = 500;

function refuseTooLarge(cause) {
  throw new Refusal({
    status: 413,
    code: 'file_too_large',
    detail: `${cause} Split it into smaller files.`,
  });
}

export function requireSizeWithinLimit(byteCount, subject = 'The file') {
  if (byteCount > MAX_FILE_BYTES) {
    refuseTooLarge(`${subject} is larger than ${MAX_FILE_MEGABYTES} MB.`);
  }
}

export function requireRowCountWithinLimit(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    refuseTooLarge(
      `The file has more than ${formatQuantity(MAX_ROW_COUNT)} rows.`,
    );
  }
}
