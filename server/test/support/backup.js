import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createEmptyDatabase } from './database.js';

const runProgram = promisify(execFile);

/** Resolves to a backup, made as docs/server.md describes. */
export async function dumpDatabase(databaseUrl) {
  const { stdout } = await runProgram(
    'pg_dump',
    ['--format=custom', databaseUrl],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  return stdout;
}

/** Loads `backup` into a throwaway database, and does not migrate it. */
export async function restoreDatabase(backup) {
  const database = await createEmptyDatabase();
  const restore = runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${database.databaseUrl}`,
  ]);
  restore.child.stdin.end(backup);
  await restore;
  return database;
}

/** Resolves to a plain SQL dump, without comments or psql's own commands. */
export async function dumpSql(databaseUrl, option) {
  const { stdout } = await runProgram('pg_dump', [
    '--no-owner',
    '--no-privileges',
    option,
    databaseUrl,
  ]);
  return stdout.replace(/^(--.*|\\.*)?\n/gm, '');
}
