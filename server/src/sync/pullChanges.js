import { queryByIds } from '@brimful/rules';
import { listReadableTables } from '@brimful/rules';
import { countRows, fetchPage } from '../db/fetchPage.js';
import { fetchCompanyRows } from '../db/fetchRows.js';
import { runSnapshotRead } from '../db/transaction.js';
import { encodeCursor } from '../http/cursors.js';
import { PullPage } from './PullPage.js';
import {
  getPullOrder,
  listPulledTables,
  queryChangedRows,
} from './pullQueries.js';
import { decodeSyncCursor, fetchHead } from './syncCursor.js';

/*
 * A pull scans a fixed range of versions, table by table, over as many pages as
 * it needs. A row rewritten meanwhile leaves that range, and the next scan finds
 * it. The pull ends when a scan reaches the latest version of its own snapshot,
 * so the phone then holds exactly that snapshot.
 */

function isCaughtUp(cursor, head) {
  return !cursor.scan && cursor.version === head.version;
}

function createScan(fromVersion, [table, ...laterTables]) {
  return table && { fromVersion, table, laterTables };
}

/** Starts a scan from `fromVersion` to the head, of the tables that changed. */
async function startScan({ client, user, company, head }, fromVersion) {
  const tables =
    fromVersion === 0
      ? listReadableTables(user.role)
      : listPulledTables(user.role);
  const range = {
    user,
    fromVersion,
    toVersion: head.version,
    now: head.serverTime,
  };
  const rowCounts = await countRows(
    client,
    company.id,
    tables.map(table => queryChangedRows(table, range)),
  );
  const changedTables = tables.filter((_table, index) => rowCounts[index] > 0);
  return {
    rowCount: rowCounts.reduce((total, count) => total + count, 0),
    cursor: {
      userId: user.id,
      role: user.role,
      version: head.version,
      token: head.token,
      scan: createScan(fromVersion, changedTables),
    },
  };
}

/** Adds the scan's next rows to `page`, and returns the cursor after them. */
async function continueScan({ client, user, company, head }, cursor, page) {
  const { fromVersion, table, after, laterTables } = cursor.scan;
  const query = queryChangedRows(table, {
    user,
    fromVersion,
    toVersion: cursor.version,
    now: head.serverTime,
  });
  const orderBy = getPullOrder(table);
  const limit = page.getFetchLimit(table);
  const rows = await fetchPage(client, company.id, query, {
    orderBy,
    after,
    limit,
  });
  const addedCount = page.addRows(table, rows);

  if (addedCount === rows.length && rows.length < limit) {
    return { ...cursor, scan: createScan(fromVersion, laterTables) };
  }
  const position = orderBy.map(field => rows[addedCount - 1][field]);
  return { ...cursor, scan: { ...cursor.scan, after: position } };
}

function formatResponse({ page, cursor, head, reload }) {
  return {
    reset: Boolean(reload),
    ...page.toBody(),
    cursor: encodeCursor(cursor),
    hasMore: !isCaughtUp(cursor, head),
    totalRowCount: reload?.rowCount,
    serverTime: head.serverTime,
  };
}

async function readPage(client, session, requestCursor) {
  const { company } = session;
  // The role chooses the tables, so it is read from the same snapshot as they are.
  const [head, [[user]]] = await Promise.all([
    fetchHead(client, company.id, requestCursor),
    fetchCompanyRows(client, company.id, [
      queryByIds('users', session.user.id),
    ]),
  ]);
  const context = { client, user, company, head };
  const isCursorUsable = head.isCursorKnown && requestCursor.role === user.role;
  const reload = isCursorUsable ? null : await startScan(context, 0);
  const page = new PullPage();
  let cursor = reload?.cursor ?? requestCursor;
  while (!isCaughtUp(cursor, head) && !page.isFull()) {
    cursor = cursor.scan
      ? await continueScan(context, cursor, page)
      : (await startScan(context, cursor.version)).cursor;
  }
  return formatResponse({ page, cursor, head, reload });
}

/** Resolves to the body of `GET /sync`. */
export async function pullChanges(pool, session, cursorText) {
  const cursor = decodeSyncCursor(cursorText, session.user);
  if (cursor && !cursor.scan) {
    const head = await fetchHead(pool, session.company.id, cursor);
    if (head.isCursorKnown && isCaughtUp(cursor, head)) {
      return formatResponse({ page: new PullPage(), cursor, head });
    }
  }
  return runSnapshotRead(pool, client => readPage(client, session, cursor));
}
