import { PassThrough } from 'node:stream';
import { Refusal, refuseNotFound } from '@brimful/rules';
import { z } from 'zod';
import { addApiHeaders, getBearerToken } from '../http/headers.js';
import { findCompanyIdByKey } from './companyKeys.js';
import { exportFile } from './exports/exportFile.js';
import { EXPORT_FORMATS } from './exports/exportFormats.js';
import { EXPORT_KINDS } from './exports/exportKinds.js';
import { MAX_FILE_BYTES, requireSizeWithinLimit } from './files/limits.js';
import { IMPORT_KINDS } from './imports/importKinds.js';
import {
  exportOptionsSchema,
  importOptionsSchema,
  postedOptionsSchema,
} from './optionSchemas.js';
import { recordPostedCursor } from './posting.js';
import { TaskQueue } from './tasks/TaskQueue.js';
import { runTaskInWorker } from './tasks/runTaskInWorker.js';

// An import takes a thread, and an export a connection that phones also need.
const MAX_CONCURRENT_IMPORT_COUNT = 2;
const MAX_CONCURRENT_EXPORT_COUNT = 3;

// Node allows a socket with a pending write up to twice this.
const STALLED_READER_TIMEOUT_MS = 60_000;

const INVALID_KEY_PROBLEM = {
  status: 401,
  code: 'invalid_key',
  detail: 'Send a current company key as "Authorization: Bearer KEY".',
};

const MULTIPART_PROBLEM = {
  status: 415,
  code: 'unsupported_type',
  detail: 'Send the file itself as the request body, not as a form.',
};

function buildKindRouteOptions(kinds, { summary, querystring }) {
  const names = Object.keys(kinds).join(', ');
  return {
    exposeHeadRoute: false,
    schema: {
      tags: ['desk'],
      summary,
      params: z.object({ kind: z.string().describe(`One of ${names}.`) }),
      querystring,
    },
    async onRequest({ params }) {
      if (!Object.hasOwn(kinds, params.kind)) {
        refuseNotFound(`The kind must be one of ${names}.`);
      }
    },
  };
}

async function addImportRoute(app, { pool }) {
  const queue = new TaskQueue(MAX_CONCURRENT_IMPORT_COUNT);
  // The file's bytes decide its format, whatever type the client declares.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_FILE_BYTES },
    async (_request, body) => body,
  );
  app.addHook('onRequest', async ({ headers }) => {
    requireSizeWithinLimit(Number(headers['content-length'] ?? 0));
    if (/^multipart\//i.test(headers['content-type'])) {
      throw new Refusal(MULTIPART_PROBLEM);
    }
  });

  app.post(
    '/desk/imports/:kind',
    buildKindRouteOptions(IMPORT_KINDS, {
      summary: 'Import the CSV, .xlsx or .xls file in the body',
      querystring: importOptionsSchema,
    }),
    ({ companyId, params, query, body = Buffer.alloc(0) }) =>
      queue.runTask(companyId, () =>
        runTaskInWorker('importBytes', {
          pool,
          companyId,
          request: { ...query, kind: params.kind, bytes: body },
        }),
      ),
  );
}

function sendExportBody(reply, body, cursor) {
  const { params, query } = reply.request;
  reply
    .type(EXPORT_FORMATS[query.format].contentType)
    .headers({
      'content-disposition': `attachment; filename="${params.kind}.${query.format}"`,
      ...(cursor !== null && { 'brimful-cursor': cursor }),
    })
    .send(body);
}

/** ExcelJS holds a workbook's strings in memory, and writes them synchronously. */
async function sendWorkbook(pool, { companyId, params, query }, reply) {
  const { bytes, cursor } = await runTaskInWorker('exportBytes', {
    pool,
    companyId,
    request: { ...query, kind: params.kind },
  });
  sendExportBody(reply, bytes, cursor);
}

async function streamCsv(pool, { companyId, params, query }, reply) {
  const { kind } = params;
  let body;
  function openOutput({ cursor }) {
    // Closing the socket frees the queue's slot and the database connection.
    reply.raw.setTimeout(STALLED_READER_TIMEOUT_MS, () => reply.raw.destroy());
    body = new PassThrough();
    sendExportBody(reply, body, cursor);
    return body;
  }
  try {
    await exportFile(pool, companyId, { ...query, kind, openOutput });
  } catch (error) {
    if (!body) {
      throw error;
    }
    // Aborts the response, so that a partial export cannot pass for a whole one.
    body.destroy(error);
  }
}

async function addExportRoute(app, { pool }) {
  const queue = new TaskQueue(MAX_CONCURRENT_EXPORT_COUNT);
  app.get(
    '/desk/exports/:kind',
    buildKindRouteOptions(EXPORT_KINDS, {
      summary: 'Export CSV or a workbook',
      querystring: exportOptionsSchema,
    }),
    async (request, reply) => {
      const sendExport =
        request.query.format === 'csv' ? streamCsv : sendWorkbook;
      await queue.runTask(request.companyId, () =>
        sendExport(pool, request, reply),
      );
      return reply;
    },
  );
}

/** The routes that a desk system calls with its company's key. */
export async function deskPlugin(app, { pool }) {
  app.decorateRequest('companyId', null);
  app.addHook('onRequest', addApiHeaders);
  app.addHook('onRequest', async request => {
    const key = getBearerToken(request);
    request.companyId = key && (await findCompanyIdByKey(pool, key));
    if (!request.companyId) {
      throw new Refusal(INVALID_KEY_PROBLEM);
    }
  });

  await app.register(addImportRoute, { pool });
  await app.register(addExportRoute, { pool });
  app.post(
    '/desk/posted',
    {
      schema: {
        tags: ['desk'],
        summary: 'Say how far the desk system has posted',
        body: postedOptionsSchema,
      },
    },
    ({ companyId, body }) => recordPostedCursor(pool, companyId, body),
  );
}
