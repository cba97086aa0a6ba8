import { z } from 'zod';
import { fetchPage } from '../db/fetchPage.js';
import {
  createPositionSchema,
  decodeCursor,
  encodeCursor,
} from '../http/cursors.js';
import { describeResponses } from './openApi.js';

export const MAX_PAGE_LIMIT = 5000;

const LIMIT_MESSAGE = `The limit must be a whole number from 1 to ${MAX_PAGE_LIMIT}.`;
const AFTER_MESSAGE = 'Pass the "next" of the previous page as "after".';

/** Validates `?after=&limit=`, and decodes `after` to a keyset position. */
export function createPageQuerySchema({ table, orderBy, defaultLimit }) {
  const positionSchema = createPositionSchema(table, orderBy);
  return z.object({
    after: z
      .string(AFTER_MESSAGE)
      .transform(text =>
        text === '' ? null : decodeCursor(text, positionSchema),
      )
      .refine(position => position !== undefined, AFTER_MESSAGE)
      .optional(),
    limit: z.coerce
      .number(LIMIT_MESSAGE)
      .int(LIMIT_MESSAGE)
      .min(1, LIMIT_MESSAGE)
      .max(MAX_PAGE_LIMIT, LIMIT_MESSAGE)
      .default(defaultLimit),
  });
}

export function describePageResponses(rowSchema) {
  return describeResponses(
    z.object({ rows: z.array(rowSchema), next: z.string().nullable() }),
  );
}

/** Resolves to `{ rows, next }`. The arguments are those of fetchPage. */
export async function fetchListPage(database, companyId, query, page) {
  const { orderBy, limit } = page;
  const rows = await fetchPage(database, companyId, query, {
    ...page,
    limit: limit + 1,
  });
  if (rows.length <= limit) {
    return { rows, next: null };
  }
  return {
    rows: rows.slice(0, limit),
    next: encodeCursor(orderBy.map(field => rows[limit - 1][field])),
  };
}
