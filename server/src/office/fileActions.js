import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { formatQuantity, refuseInvalid } from '@brimful/rules';
import { exportFile } from '../desk/exports/exportFile.js';
import { MAX_FILE_BYTES } from '../desk/files/limits.js';
import { importFile } from '../desk/imports/importFile.js';
import {
  exportOptionsSchema,
  importOptionsSchema,
  parseOptions,
  postedOptionsSchema,
} from '../desk/optionSchemas.js';
import { recordPostedCursor } from '../desk/posting.js';
import { runWithCompany } from './database.js';
import { formatImportSummary } from './formatReport.js';

const FILE_ERROR_CAUSES = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission was denied',
  EPERM: 'permission was denied',
  EBUSY: 'another program has it open',
  ENOSPC: 'the disk is full',
};

/** npm runs a script in the project's root, and names the caller's directory. */
function resolveCallerPath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function rethrowFileError(error, failure) {
  if (FILE_ERROR_CAUSES[error.code]) {
    refuseInvalid('file', `${failure}: ${FILE_ERROR_CAUSES[error.code]}.`);
  }
  throw error;
}

/** Reads at most one byte past the size limit, which is enough to refuse it. */
function readInputFile(filePath) {
  return readToBuffer(
    createReadStream(resolveCallerPath(filePath), { end: MAX_FILE_BYTES }),
  ).catch(error => rethrowFileError(error, `Could not read ${filePath}`));
}

function showProgress(text) {
  if (process.stderr.isTTY) {
    process.stderr.cursorTo(0);
    process.stderr.write(text);
    process.stderr.clearLine(1);
  }
}

export function runImport(kind, filePath, { company: name, ...flags }) {
  const options = parseOptions(importOptionsSchema, flags);
  return runWithCompany(name, async (pool, company) => {
    const buffer = await readInputFile(filePath);
    showProgress('Reading the file…');
    const summary = await importFile(pool, company.id, {
      ...options,
      kind,
      buffer,
      onProgress: ({ doneCount, totalCount }) =>
        showProgress(
          `${formatQuantity(doneCount)} of ${formatQuantity(totalCount)} rows…`,
        ),
    }).finally(() => showProgress(''));
    console.log(formatImportSummary(summary));
  });
}

/** Writes beside `filePath` first, so that a failed export leaves no partial file. */
async function exportToFile(filePath, writeExport) {
  const finalPath = resolveCallerPath(filePath);
  const temporaryPath = `${finalPath}.${process.pid}.tmp`;
  try {
    const result = await writeExport(() => createWriteStream(temporaryPath));
    await rename(temporaryPath, finalPath);
    return result;
  } catch (error) {
    await rm(temporaryPath, { force: true });
    return rethrowFileError(error, `Could not write ${filePath}`);
  }
}

export function runExport(kind, { company: name, out, ...filters }) {
  const format = out ? path.extname(out).slice(1).toLowerCase() : 'csv';
  const options = parseOptions(exportOptionsSchema, { ...filters, format });
  return runWithCompany(name, async (pool, company) => {
    const writeExport = openOutput =>
      exportFile(pool, company.id, { ...options, kind, openOutput });
    const { cursor } = out
      ? await exportToFile(out, writeExport)
      : await writeExport(() => process.stdout);
    if (out) {
      console.error(`Saved ${out}.`);
    }
    if (cursor !== null) {
      console.error(`Cursor: ${cursor}`);
    }
  });
}

export function runPosted(cursor, { company: name, rewind }) {
  const options = parseOptions(postedOptionsSchema, { cursor, rewind });
  return runWithCompany(name, async (pool, company) => {
    const { unpostedCount } = await recordPostedCursor(
      pool,
      company.id,
      options,
    );
    console.log(
      `Posted up to ${options.cursor}. Movements left to post: ${formatQuantity(unpostedCount)}.`,
    );
  });
}
