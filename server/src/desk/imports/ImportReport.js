import { Refusal, formatQuantity } from '@brimful/rules';
import { ImportRefusal } from '../files/ImportRefusal.js';

const MAX_LISTED_PROBLEM_COUNT = 1000;
const MAX_MESSAGE_LENGTH = 1000;

function sortByRow(entries) {
  return entries.toSorted((first, second) => first.row - second.row);
}

/** Collects what one import finds. Any problem refuses the whole file. */
export class ImportReport {
  counts = { added: 0, changed: 0, unchanged: 0 };
  problems = [];
  warnings = [];

  constructor({ sheetName, headingRowNumber, columns }) {
    this.sheetName = sheetName;
    this.headingRowNumber = headingRowNumber;
    this.columns = columns;
  }

  createEntry({ rowNumber }, fieldName, message) {
    return {
      row: rowNumber,
      column: this.columns[fieldName]?.heading ?? null,
      message: message.slice(0, MAX_MESSAGE_LENGTH),
    };
  }

  addProblem(record, fieldName, message) {
    this.problems.push(this.createEntry(record, fieldName, message));
  }

  addWarning(record, fieldName, message) {
    this.warnings.push(this.createEntry(record, fieldName, message));
  }

  /** Returns whether the record has the field, adding a problem if it has not. */
  requireValue(record, fieldName, message) {
    if (record[fieldName] !== undefined) {
      return true;
    }
    const hint = this.columns[fieldName]
      ? ''
      : ` Name its column with --column ${fieldName}=HEADING.`;
    this.addProblem(record, fieldName, message + hint);
    return false;
  }

  /** Calls `applyRule`, and adds any Refusal that it throws as a problem. */
  catchRefusal(record, applyRule) {
    try {
      applyRule();
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      this.addProblem(record, error.field, error.message);
    }
  }

  /** @param {'added' | 'changed' | 'unchanged'} outcome */
  countRow(outcome) {
    this.counts[outcome] += 1;
  }

  hasProblems() {
    return this.problems.length > 0;
  }

  requireNoProblems() {
    if (!this.hasProblems()) {
      return;
    }
    const problemCount = this.problems.length;
    const noun = problemCount === 1 ? 'problem' : 'problems';
    throw new ImportRefusal({
      detail: `The file has ${formatQuantity(problemCount, noun)}. Nothing was imported.`,
      problems: sortByRow(this.problems).slice(0, MAX_LISTED_PROBLEM_COUNT),
    });
  }

  toSummary() {
    return {
      sheet: this.sheetName,
      headingRow: this.headingRowNumber,
      columns: Object.fromEntries(
        Object.entries(this.columns).map(([fieldName, { heading }]) => [
          fieldName,
          heading,
        ]),
      ),
      ...this.counts,
      warnings: sortByRow(this.warnings),
    };
  }
}
