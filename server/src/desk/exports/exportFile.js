import { formatQuantity, refuseInvalid } from '@brimful/rules';
import { ParameterList } from '../../db/statements.js';
import { runSnapshotRead } from '../../db/transaction.js';
import { fetchNextCursor, fetchPostedCursor } from '../posting.js';
import { EXPORT_FORMATS } from './exportFormats.js';
import { EXPORT_KINDS } from './exportKinds.js';

/** Small, because other requests wait while a batch is formatted. */
const FETCH_ROW_COUNT = 250;

// The idle timeout releases the snapshot if the reader stalls.
const CONFIGURE_TRANSACTION_SQL = `
  SELECT set_config('TimeZone', time_zone, true),
    set_config('cursor_tuple_fraction', '1', true),
    set_config('idle_in_transaction_session_timeout', '5min', true)
  FROM companies WHERE id = $1`;

function requireApplicableFilters({ kind, from, to, after }) {
  const { dateSql, cursorSql } = EXPORT_KINDS[kind];
  if ((from || to) && !dateSql) {
    refuseInvalid('from', `--from and --to do not apply to ${kind}.`);
  }
  if (from > to) {
    refuseInvalid('from', '--from cannot be later than --to.');
  }
  if (after !== undefined && !cursorSql) {
    refuseInvalid('after', '--after applies only to movements.');
  }
}

async function buildQuery(client, companyId, { kind, from, to, after }) {
  const definition = EXPORT_KINDS[kind];
  const {
    table,
    columns,
    joins = [],
    dateSql,
    cursorSql,
    groupBy,
  } = definition;
  const parameters = new ParameterList();
  const conditions = [
    `${table}.company_id = ${parameters.add(companyId, 'uuid')}`,
    definition.condition,
    from && `${dateSql} >= ${parameters.add(from, 'date')}`,
    to && `${dateSql} < ${parameters.add(to, 'date')} + 1`,
    after && `${cursorSql} > ${parameters.add(after, 'bigint')}`,
  ].filter(Boolean);
  const clauses = [
    `SELECT ${columns.map(({ sql, heading }) => `${sql} AS "${heading}"`).join(', ')}`,
    `FROM ${table}`,
    ...joins,
    await definition.buildRulesJoin?.({ client, companyId, parameters }),
    `WHERE ${conditions.join(' AND ')}`,
    groupBy && `GROUP BY ${groupBy}`,
    `ORDER BY ${definition.orderBy}`,
  ];
  return {
    text: clauses.filter(Boolean).join('\n'),
    values: parameters.values,
  };
}

async function requireRowCountFits(client, query, format) {
  const { maxRowCount } = EXPORT_FORMATS[format];
  if (!maxRowCount) {
    return;
  }
  const { rows } = await client.query(
    `SELECT count(*) FROM (${query.text}) AS exported`,
    query.values,
  );
  if (rows[0].count > maxRowCount) {
    refuseInvalid(
      'format',
      `An .${format} file holds up to ${formatQuantity(maxRowCount)} rows. Export CSV, or fewer dates.`,
    );
  }
}

async function* fetchBatches(client, signal) {
  while (!signal.aborted) {
    const { rows } = await client.query({
      text: `FETCH ${FETCH_ROW_COUNT} FROM export_rows`,
      rowMode: 'array',
    });
    if (rows.length === 0) {
      return;
    }
    yield rows;
  }
}

/**
 * Streams one export, read from one snapshot, to the stream that
 * `openOutput({ cursor })` returns. A refusal comes before that call.
 *
 * `cursor` is the last movement covered. It is null for other kinds, and under
 * a date filter, which may leave out movements before it.
 *
 * @param {object} request
 * @param {string} request.kind A name in EXPORT_KINDS.
 * @param {string} [request.format] A name in EXPORT_FORMATS.
 * @param {string} [request.from] The first local date, as YYYY-MM-DD.
 * @param {string} [request.to] The last local date.
 * @param {number | 'posted'} [request.after] A cursor.
 * @returns {Promise<{cursor: number | null}>}
 */
export async function exportFile(pool, companyId, request) {
  const { kind, format = 'csv', from, to, openOutput } = request;
  const { columns, cursorSql } = EXPORT_KINDS[kind];
  requireApplicableFilters(request);

  return runSnapshotRead(pool, async client => {
    await client.query(CONFIGURE_TRANSACTION_SQL, [companyId]);
    const after =
      request.after === 'posted'
        ? await fetchPostedCursor(client, companyId)
        : request.after;
    const query = await buildQuery(client, companyId, {
      kind,
      from,
      to,
      after,
    });
    await requireRowCountFits(client, query, format);
    await client.query(
      `DECLARE export_rows NO SCROLL CURSOR FOR ${query.text}`,
      query.values,
    );
    const cursor =
      cursorSql && !from && !to
        ? await fetchNextCursor(client, companyId, after ?? 0)
        : null;

    const controller = new AbortController();
    try {
      await EXPORT_FORMATS[format].writeTable(
        { kind, columns, batches: fetchBatches(client, controller.signal) },
        openOutput({ cursor }),
      );
    } finally {
      // After a failed write, nothing may query the released connection.
      controller.abort();
    }
    return { cursor };
  });
}
