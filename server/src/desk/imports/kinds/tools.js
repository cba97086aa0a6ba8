import { randomUUID } from 'node:crypto';
import { NEW_TOOL_FIELDS } from '@brimful/rules';
import { createDateParser } from '../../files/dates.js';
import { createCodeParser, createTextParser } from '../../files/values.js';
import {
  ACTIVE_FIELD,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
} from '../commonFields.js';
import {
  describeDroppedZeros,
  getCodeKey,
  indexByUnpaddedCode,
} from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import {
  applyInBatches,
  loadRows,
  mergeValues,
  putChangedRow,
} from '../rowChanges.js';

const FIELDS = [
  {
    name: 'assetTag',
    headings: [
      'Asset Tag',
      'Asset Number',
      'Asset ID',
      'Asset Code',
      'Tool Number',
      'Tool ID',
      'Tag Number',
      'Tag',
    ],
    required: true,
    isKey: true,
    parse: createCodeParser(MAX_CODE_LENGTH),
  },
  {
    name: 'name',
    headings: [
      'Name',
      'Tool Name',
      'Asset Name',
      'Tool',
      'Description',
      'Model',
    ],
    parse: createTextParser(MAX_NAME_LENGTH),
  },
  {
    name: 'dueDate',
    headings: [
      'Due Date',
      'Test Due',
      'Test Due Date',
      'Next Test',
      'Next Test Date',
      'Next Test Due',
      'Calibration Due',
      'Calibration Due Date',
      'Next Calibration',
      'PAT Due',
      'PAT Test Due',
      'Next Due',
      'Due',
    ],
    createParser: createDateParser,
  },
  ACTIVE_FIELD,
];

function createTool(record, { toolsByUnpaddedTag, report }) {
  const { assetTag, name } = record;
  const paddedTool = toolsByUnpaddedTag.get(assetTag);
  if (paddedTool && (name === undefined || name === paddedTool.name)) {
    report.addProblem(
      record,
      'assetTag',
      describeDroppedZeros(assetTag, paddedTool.assetTag),
    );
  } else {
    report.requireValue(
      record,
      'name',
      `${assetTag} is new, so it needs a Name.`,
    );
  }
  return {
    id: randomUUID(),
    assetTag,
    ...NEW_TOOL_FIELDS,
  };
}

function applyTool(rows, record, lookups) {
  const { toolsByTag, report } = lookups;
  const { assetTag, name, dueDate, active } = record;
  const storedRow = toolsByTag.get(getCodeKey(assetTag));
  const row = mergeValues(storedRow ?? createTool(record, lookups), {
    name,
    dueDate,
    active,
  });
  if (storedRow?.active && !row.active && row.holderId) {
    const { displayName } = rows.get('users', row.holderId);
    report.addWarning(
      record,
      'active',
      `${row.assetTag} is retired, but ${displayName} has it until it is booked in.`,
    );
  }
  report.countRow(putChangedRow(rows, 'tools', { storedRow, row }));
}

export const toolsImport = {
  listFields: () => FIELDS,

  async applyRecords(records, context) {
    const { report } = context;
    const storedRows = await loadRows(context, [
      { table: 'tools' },
      { table: 'users' },
    ]);
    const tools = storedRows.select({ table: 'tools' });
    const lookups = {
      toolsByTag: new Map(tools.map(tool => [getCodeKey(tool.assetTag), tool])),
      toolsByUnpaddedTag: indexByUnpaddedCode(tools, 'assetTag'),
      report,
    };
    await applyInBatches(context, {
      records: mergeRepeatedRecords(records, {
        getKey: record => getCodeKey(record.assetTag),
        fieldNames: ['name', 'dueDate', 'active'],
        report,
      }),
      storedRows,
      applyRecord: (rows, record) => applyTool(rows, record, lookups),
    });
  },
};
