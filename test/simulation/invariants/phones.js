import { isDeepStrictEqual } from 'node:util';
import {
  TABLES,
  canAccessArea,
  getRetentionStart,
  isRowSynced,
} from '@brimful/rules';

function findTableMismatches({ engine }, table, serverRows, now) {
  const user = serverRows.get('users', engine.userId);
  const isSynced = row => row && isRowSynced(table, row, user);
  const requiredRows = serverRows
    .select({ table, since: getRetentionStart(table, now) })
    .filter(isSynced);
  const missingRows = requiredRows.filter(row => !engine.rows.get(table, row));
  const incorrectRows = engine.rows.select({ table }).filter(row => {
    const serverRow = serverRows.get(table, row);
    return !isSynced(serverRow) || !isDeepStrictEqual(row, serverRow);
  });
  return [...missingRows, ...incorrectRows].map(
    row =>
      `A phone's ${table} has ${JSON.stringify(engine.rows.get(table, row))}, expected ${JSON.stringify(serverRows.get(table, row))}`,
  );
}

/** Each phone has the server's rows for its user, less any past their retention. */
export function findPhoneMismatches({ simulation: { phones, clock }, rows }) {
  const now = new Date(clock.nowMs + 1000).toISOString();
  return phones.flatMap(phone =>
    Object.keys(TABLES).flatMap(table =>
      findTableMismatches(phone, table, rows, now),
    ),
  );
}

function findRepeatedFlags({ engine }) {
  return engine.rows.select({ table: 'tools' }).flatMap(({ attentionNote }) => {
    const notes = attentionNote?.split('\n') ?? [];
    return notes
      .filter((note, index) => notes.indexOf(note) !== index)
      .map(note => `A phone shows flag ${note} twice`);
  });
}

/** Nothing but a change of role can make the server refuse a new request. */
function findHiddenRequests(phone, { firm, journal }) {
  const { rows, userId } = phone.engine;
  const { role } = rows.get('users', userId);
  if (userId === firm.otherEngineer.id || !canAccessArea(role, 'requests')) {
    return [];
  }
  return Array.from(journal.values())
    .filter(entry => entry.command === 'raiseRequest')
    .filter(entry => entry.phone === phone && entry.userId === userId)
    .filter(({ outcome }) => outcome === 'saved')
    .filter(({ args }) => !rows.get('requests', args.id))
    .map(({ args }) => `A phone no longer shows its saved request ${args.id}`);
}

/** Checked after every step: no phone shows a change twice, or hides a saved one. */
export function findViewErrors(simulation) {
  return simulation.phones
    .filter(phone => phone.isReady())
    .flatMap(phone => [
      ...findRepeatedFlags(phone),
      ...findHiddenRequests(phone, simulation),
    ]);
}
