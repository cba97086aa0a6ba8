import {
  ITEM_COLUMNS,
  defineDate,
  defineFlag,
  defineLongText,
  defineNumber,
  defineText,
  defineTime,
  joinById,
} from './columns.js';

const RAISED_AT_SQL = `(timeline -> 0 ->> 'at')::timestamptz`;

export const requestsExport = {
  table: 'requests',
  columns: [
    defineTime('Raised', RAISED_AT_SQL),
    defineText('Raised By', 'users.display_name'),
    ...ITEM_COLUMNS,
    defineNumber('Quantity', 'qty'),
    defineDate('Needed By', 'needed_by'),
    defineText('Status', 'status'),
    defineTime('Updated', 'updated_at'),
    defineLongText('Note', 'note'),
    defineLongText('Request ID', 'requests.id'),
  ],
  joins: [joinById('items', 'item_id'), joinById('users', 'user_id')],
  dateSql: RAISED_AT_SQL,
  orderBy: `${RAISED_AT_SQL}, requests.id`,
};

export const vanChecksExport = {
  table: 'van_checks',
  columns: [
    defineTime('Checked', 'van_checks.at'),
    defineText('Van', 'vans.reg'),
    defineText('Checked By', 'users.display_name'),
    ...ITEM_COLUMNS,
    defineNumber('Full Quantity', 'line."fullQty"'),
    defineNumber('Present', 'line.present'),
    defineNumber('Short', 'greatest(0, line."fullQty" - line.present)'),
    defineFlag('Ticked With The Rest', 'line.assumed'),
    defineFlag('Box Corrected', 'matched_at IS NOT NULL AND NOT line.assumed'),
  ],
  joins: [
    `CROSS JOIN jsonb_to_recordset(van_checks.lines)
      AS line ("itemId" uuid, present numeric, "fullQty" numeric, assumed boolean)`,
    joinById('vans', 'van_checks.van_id'),
    joinById('items', 'line."itemId"'),
    joinById('users', 'user_id'),
  ],
  dateSql: 'van_checks.date',
  orderBy: 'van_checks.date, vans.reg, items.sku',
};

export const toolLoansExport = {
  table: 'tool_loans',
  columns: [
    defineText('Asset Tag', 'tools.asset_tag'),
    defineLongText('Name', 'tools.name'),
    defineText('Held By', 'users.display_name'),
    defineTime('Out', 'out_at'),
    defineTime('In', 'in_at'),
    defineText('Handed To', 'recipients.display_name'),
    defineFlag('Usable', 'usable'),
    defineLongText('Fault', 'closing_event.note'),
  ],
  joins: [
    // An event names no loan, but shares the version of the loan that it closed.
    `LEFT JOIN LATERAL (
      SELECT note, to_user_id FROM tool_events
      WHERE company_id = $1 AND tool_id = tool_loans.tool_id
        AND kind IN ('book_in', 'hand_over') AND at <= tool_loans.in_at
        AND version = tool_loans.version
      ORDER BY at DESC LIMIT 1
    ) AS closing_event ON true`,
    joinById('tools', 'tool_id'),
    joinById('users', 'user_id'),
    joinById('users', 'closing_event.to_user_id', 'recipients'),
  ],
  dateSql: 'out_at',
  orderBy: 'out_at, in_at, tool_loans.id',
};
