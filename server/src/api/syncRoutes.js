import { TABLES, idSchema, stopAtFirstInvalidElement } from '@brimful/rules';
import { z } from 'zod';
import { pullChanges } from '../sync/pullChanges.js';
import { fetchSettledReceipts } from '../sync/receipts.js';
import {
  createRowSchema,
  describeResponses,
  problemSchema,
} from './openApi.js';

const MAX_RECEIPT_ID_COUNT = 1000;

const cursorSchema = z.string('Send one cursor, as text.');

const receiptsSchema = z.array(
  z.object({ id: z.string(), problem: problemSchema.optional() }),
);

const pullResponseSchema = z.object({
  reset: z.boolean().describe('This page starts a full reload.'),
  upserts: z.object(
    Object.fromEntries(
      Object.keys(TABLES).map(table => [
        table,
        z.array(createRowSchema(table)).optional(),
      ]),
    ),
  ),
  deletes: z.record(z.string(), z.array(z.looseObject({}))),
  receipts: receiptsSchema,
  cursor: cursorSchema,
  hasMore: z.boolean(),
  totalRowCount: z.int32().optional(),
  serverTime: z.string(),
});

const receiptsRequestSchema = z.object(
  {
    cursor: cursorSchema,
    ids: stopAtFirstInvalidElement(
      z
        .array(idSchema, 'List the ids of the changes.')
        .max(MAX_RECEIPT_ID_COUNT, `Send up to ${MAX_RECEIPT_ID_COUNT} ids.`),
    ),
  },
  'The body must be a JSON object.',
);

export async function addSyncRoutes(app, { pool }) {
  app.get('/sync', {
    schema: {
      summary: 'Pull what changed since a cursor',
      querystring: z.object({ cursor: cursorSchema.optional() }),
      response: describeResponses(pullResponseSchema),
    },
    handler: ({ session, query }) => pullChanges(pool, session, query.cursor),
  });

  app.post('/sync/receipts', {
    schema: {
      summary: 'Find which changes a full reload already includes',
      body: receiptsRequestSchema,
      response: describeResponses(z.object({ receipts: receiptsSchema })),
    },
    handler: async ({ session, body }) => ({
      receipts: await fetchSettledReceipts(pool, session, body),
    }),
  });
}
