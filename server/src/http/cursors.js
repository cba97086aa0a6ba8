import { z } from 'zod';
import { getSqlType } from '../db/schema.js';

// PostgreSQL has no year 0, and its text cannot hold NUL.
const hasValidYear = text => !text.startsWith('0000');

const SCHEMAS_BY_SQL_TYPE = {
  bigint: z.int(),
  date: z.iso.date().refine(hasValidYear),
  integer: z.int32(),
  text: z.string().refine(text => !text.includes('\0')),
  timestamptz: z.iso.datetime({ precision: 3 }).refine(hasValidYear),
  uuid: z.guid(),
};

/** Validates a keyset position: one value per field of `orderBy`. */
export function createPositionSchema(table, orderBy) {
  return z.tuple(
    orderBy.map(field => SCHEMAS_BY_SQL_TYPE[getSqlType(table, field)]),
  );
}

export function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns the decoded cursor, or undefined if `schema` does not accept it. */
export function decodeCursor(text, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url')));
  } catch {
    return undefined;
  }
}
