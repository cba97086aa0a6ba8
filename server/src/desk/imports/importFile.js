import { randomUUID } from 'node:crypto';
import { refuseInvalid } from '@brimful/rules';
import { runCompanyWrite } from '../../db/companyWrite.js';
import { normalizeHeading } from '../files/headings.js';
import { readTable } from '../files/readTable.js';
import { ImportReport } from './ImportReport.js';
import { IMPORT_KINDS } from './importKinds.js';
import { readRecords } from './records.js';

/** After this many new rows, the planner's statistics are out of date. */
const ANALYZE_ROW_COUNT = 10_000;

/** Thrown to end a transaction that has nothing to commit. */
class Rollback extends Error {}

function parseColumnChoice(choice, fields) {
  const [, name = '', heading] = /^([^=]*)=(.*)$/s.exec(choice) ?? [];
  const field = fields.find(candidate =>
    [candidate.name, candidate.headings[0]]
      .map(normalizeHeading)
      .includes(normalizeHeading(name)),
  );
  if (!field) {
    refuseInvalid(
      'column',
      `Write --column as FIELD=HEADING, where FIELD is one of ${fields.map(each => each.name).join(', ')}.`,
    );
  }
  if (field.required && heading.trim() === '') {
    refuseInvalid('column', `The ${field.name} column cannot be ignored.`);
  }
  return [field, heading.trim()];
}

/** Applies FIELD=HEADING choices. An empty HEADING drops the field. */
function applyColumnChoices(fields, choices = []) {
  const headingsByField = new Map(
    choices.map(choice => parseColumnChoice(choice, fields)),
  );
  return fields
    .map(field => ({ ...field, chosenHeading: headingsByField.get(field) }))
    .filter(field => field.chosenHeading !== '');
}

async function parseFile(buffer, kind, options) {
  if (options.location !== undefined && kind !== 'levels') {
    refuseInvalid('location', '--location applies only to levels.');
  }
  const fields = applyColumnChoices(
    IMPORT_KINDS[kind].listFields(options),
    options.column,
  );
  const table = await readTable(buffer, {
    fields,
    sheetName: options.sheet,
    defaultSheetName: kind,
  });
  const report = new ImportReport(table);
  return { records: readRecords(table, { fields, options, report }), report };
}

/**
 * Imports one file into a company, all or nothing. Parsing blocks the thread,
 * so a server calls it through runTaskInWorker.
 *
 * @param {object} request
 * @param {string} request.kind A name in IMPORT_KINDS.
 * @param {Buffer} request.buffer A CSV, .xlsx or .xls file.
 * @param {boolean} [request.dryRun]
 * @param {string} [request.location] The location of every level in the file.
 * @param {string[]} [request.column] FIELD=HEADING choices.
 * @param {string} [request.sheet]
 * @param {'.' | ','} [request.decimalMark]
 * @param {boolean} [request.skipBlankCodes]
 * @param {(progress: {doneCount, totalCount}) => void} [request.onProgress]
 * @returns {Promise<{kind, dryRun, sheet, headingRow, columns, added, changed,
 *   unchanged, warnings}>}
 * @throws {Refusal} With `problems` if rows are at fault.
 */
export async function importFile(pool, companyId, request) {
  const { kind, buffer, dryRun = false, onProgress, ...options } = request;
  // Parsed before taking the company's lock, which phones' writes wait for.
  const { records, report } = await parseFile(buffer, kind, options);
  const { counts } = report;

  async function applyRecords(write) {
    async function writeDiff(diff) {
      if (!dryRun && !report.hasProblems()) {
        await write.writeDiff(diff);
      }
      onProgress?.({
        doneCount: counts.added + counts.changed + counts.unchanged,
        totalCount: records.length,
      });
    }
    await IMPORT_KINDS[kind].applyRecords(records, {
      ...write,
      writeDiff,
      importId: randomUUID(),
      options,
      report,
    });
    report.requireNoProblems();
    if (dryRun || counts.added + counts.changed === 0) {
      throw new Rollback();
    }
  }

  try {
    await runCompanyWrite(pool, companyId, applyRecords);
  } catch (error) {
    if (!(error instanceof Rollback)) {
      throw error;
    }
  }
  if (!dryRun && counts.added >= ANALYZE_ROW_COUNT) {
    await pool.query('ANALYZE (SKIP_LOCKED) items, stock_levels, movements');
  }
  return { kind, dryRun, ...report.toSummary() };
}
