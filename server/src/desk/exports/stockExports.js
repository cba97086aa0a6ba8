import {
  RowStore,
  getJobKey,
  getOrderPosition,
  getOutstandingQuantity,
} from '@brimful/rules';
import { fetchCompanyRows } from '../../db/fetchRows.js';
import { IS_POSTABLE_SQL } from '../posting.js';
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

export const movementsExport = {
  table: 'movements',
  columns: [
    defineNumber('Movement ID', 'movements.id'),
    defineTime('Date', 'movements.at'),
    defineText('Location', 'locations.name'),
    defineText('Location Kind', 'locations.kind'),
    ...ITEM_COLUMNS,
    defineNumber('Change', 'movements.delta'),
    defineText('Reason', `replace(movements.reason, '_', ' ')`),
    defineText(
      'Source',
      `CASE WHEN stock_takes.kind = 'spot' THEN 'spot count'
        WHEN stock_takes.id IS NOT NULL THEN 'stock take'
        ELSE coalesce(van_events.kind, 'van check') END`,
    ),
    defineText(
      'Job',
      'coalesce(van_events.corrected_job_ref, van_events.job_ref)',
    ),
    defineText('Other Location', 'other_locations.name'),
    defineText('By', 'users.display_name'),
    defineLongText('Source ID', 'movements.source_id'),
  ],
  joins: [
    joinById('locations', 'movements.location_id'),
    joinById('items', 'movements.item_id'),
    joinById('users', 'movements.user_id'),
    joinById('van_events', 'movements.source_id'),
    joinById('stock_takes', 'movements.source_id'),
    joinById(
      'locations',
      `CASE WHEN movements.location_id = van_events.van_id
        THEN coalesce(van_events.from_location_id, van_events.to_location_id)
        ELSE van_events.van_id END`,
      'other_locations',
    ),
  ],
  condition: IS_POSTABLE_SQL,
  dateSql: 'movements.at',
  cursorSql: 'movements.id',
  orderBy: 'movements.id',
};

// A line left to another take holds a 0 that nobody counted.
const COUNTED_SQL = `CASE WHEN outcome <> 'counted_elsewhere' THEN counted END`;

export const variancesExport = {
  table: 'count_lines',
  columns: [
    defineTime('Completed', 'stock_takes.completed_at'),
    defineText('Location', 'locations.name'),
    ...ITEM_COLUMNS,
    defineNumber('Expected', 'expected'),
    defineNumber('Counted', COUNTED_SQL),
    defineNumber('Variance', `${COUNTED_SQL} - expected`),
    defineText(
      'Outcome',
      `CASE outcome WHEN 'desk_stands' THEN 'desk figure stands'
        ELSE replace(outcome, '_', ' ') END`,
    ),
    defineText('Counted By', 'users.display_name'),
    defineTime('Counted At', 'counted_at'),
    defineText('Count Kind', 'stock_takes.kind'),
    defineFlag('Blind', 'stock_takes.blind'),
    defineLongText('Stock Take ID', 'stock_takes.id'),
  ],
  joins: [
    joinById('stock_takes', 'stock_take_id'),
    joinById('locations', 'stock_takes.location_id'),
    joinById('items', 'item_id'),
    joinById('users', 'counted_by'),
  ],
  condition: `stock_takes.status = 'completed'`,
  dateSql: 'stock_takes.completed_at',
  orderBy: 'stock_takes.completed_at, stock_takes.id, items.sku',
};

export const reordersExport = {
  table: 'reorders',
  columns: [
    defineTime('Raised', 'created_at'),
    defineText('Van', 'vans.reg'),
    ...ITEM_COLUMNS,
    defineText('Status', 'status'),
    defineNumber('Needed', 'qty_needed'),
    defineNumber('On Order', 'coalesce(positions."onOrder", 0)'),
    defineNumber('To Order', 'coalesce(positions."toOrder", 0)'),
    defineNumber('Ordered', 'qty_ordered'),
    defineTime('Ordered At', 'ordered_at'),
    defineText('Ordered By', 'users.display_name'),
    defineTime('Settled', 'settled_at'),
  ],
  joins: [
    joinById('vans', 'van_id'),
    joinById('items', 'item_id'),
    joinById('users', 'ordered_by'),
  ],
  dateSql: 'created_at',
  orderBy: 'status, vans.reg, items.sku, created_at',

  async buildRulesJoin({ client, companyId, parameters }) {
    const [entries] = await fetchCompanyRows(client, companyId, [
      { table: 'reorders', where: { settledAt: null } },
    ]);
    const rows = new RowStore();
    entries.forEach(entry => rows.put('reorders', entry));
    const positions = entries.map(entry =>
      entry.status === 'open'
        ? { id: entry.id, ...getOrderPosition(rows, entry) }
        : { id: entry.id, onOrder: getOutstandingQuantity(entry) },
    );
    return `LEFT JOIN json_to_recordset(${parameters.add(JSON.stringify(positions), 'json')})
      AS positions (id uuid, "onOrder" numeric, "toOrder" numeric)
      ON positions.id = reorders.id`;
  },
};

const USED_JOB_REF_SQL =
  'coalesce(van_events.corrected_job_ref, van_events.job_ref)';
const USED_QUANTITY_SQL = 'coalesce(van_events.corrected_qty, van_events.qty)';

export const jobPartsExport = {
  table: 'van_events',
  columns: [
    defineText('Job', 'jobs.job_ref'),
    ...ITEM_COLUMNS,
    defineNumber('Quantity', `sum(${USED_QUANTITY_SQL})`),
    defineDate('First Used', 'min(van_events.at)'),
    defineDate('Last Used', 'max(van_events.at)'),
    defineLongText('Used By', `string_agg(DISTINCT users.display_name, ', ')`),
  ],
  joins: [joinById('items', 'item_id'), joinById('users', 'user_id')],
  condition: `van_events.kind = 'use' AND ${USED_QUANTITY_SQL} > 0`,
  dateSql: 'van_events.at',
  groupBy: 'jobs.company_id, jobs.job_key, items.company_id, items.id',
  orderBy: 'jobs.job_key, items.sku',

  async buildRulesJoin({ client, companyId, parameters }) {
    const { rows } = await client.query(
      `SELECT DISTINCT ${USED_JOB_REF_SQL} AS "jobRef" FROM van_events
       WHERE company_id = $1 AND kind = 'use'`,
      [companyId],
    );
    const jobRefs = rows.map(row => row.jobRef);
    return `JOIN unnest(
        ${parameters.add(jobRefs, 'text[]')},
        ${parameters.add(jobRefs.map(getJobKey), 'text[]')}
      ) AS spellings (job_ref, job_key) ON spellings.job_ref = ${USED_JOB_REF_SQL}
      JOIN jobs ON jobs.company_id = $1 AND jobs.job_key = spellings.job_key`;
  },
};
