import { PassThrough } from 'node:stream';
import { Refusal, refuseNotFound } from '@brimful/rules';
import { Semaphore, withTimeout } from 'async-mutex';
import { z } from 'zod';
import { addApiHeaders } from '../http/headers.js';
import { UNAVAILABLE_PROBLEM } from '../http/problems.js';
import { findCompanyIdByKey } from './companyKeys.js';
import { exportFile } from './exports/exportFile.js';
import { EXPORT_FORMATS } from './exports/exportFormats.js';
import { EXPORT_KINDS } from './exports/exportKinds.js';
import { MAX_FILE_BYTES, requireSizeWithinLimit } from './files/limits.js';
import { importFileInWorker } from './imports/importFileInWorker.js';
import { IMPORT_KINDS } from './imports/importKinds.js';
import {
  exportOptionsSchema,
  importOptionsSchema,
  postedOptionsSchema,
} from './optionSchemas.js';
import { recordPostedCursor } from './posting.js';

// An import takes a thread, and an export a connection that phones also need.
const MAX_CONCURRENT_IMPORT_COUNT = 2;
const MAX_CONCURRENT_EXPORT_COUNT = 3;
const QUEUE_TIMEOUT_MS = 60_000;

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

function createQueue(concurrency) {
  return withTimeout(
    new Semaphore(concurrency),
    QUEUE_TIMEOUT_MS,
    new Refusal(UNAVAILABLE_PROBLEM),
  );
}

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
  const queue = createQueue(MAX_CONCURRENT_IMPORT_COUNT);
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
      queue.runExclusive(() =>
        importFileInWorker(pool, companyId, {
          ...query,
          kind: params.kind,
          buffer: body,
        }),
      ),
  );
}

async function sendExport(pool, { companyId, params, query }, reply) {
  const { kind } = params;
  let body;
  function openOutput({ cursor }) {
    body = new PassThrough();
    reply
      .type(EXPORT_FORMATS[query.format].contentType)
      .headers({
        'content-disposition': `attachment; filename="${kind}.${query.format}"`,
        ...(cursor !== null && { 'brimful-cursor': cursor }),
      })
      .send(body);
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
  const queue = createQueue(MAX_CONCURRENT_EXPORT_COUNT);
  app.get(
    '/desk/exports/:kind',
    buildKindRouteOptions(EXPORT_KINDS, {
      summary: 'Export CSV or a workbook',
      querystring: exportOptionsSchema,
    }),
    async (request, reply) => {
      await queue.runExclusive(() => sendExport(pool, request, reply));
      return reply;
    },
  );
}

/** The routes that a desk system calls with its company's key. */
export async function deskPlugin(app, { pool }) {
  app.decorateRequest('companyId', null);
  app.addHook('onRequest', addApiHeaders);
  app.addHook('onRequest', async request => {
    const key = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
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
