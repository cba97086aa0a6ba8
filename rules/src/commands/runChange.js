import { z } from 'zod';
import { RowOverlay } from '../rows/RowOverlay.js';
import { RowStore } from '../rows/RowStore.js';
import { Refusal, refuseInvalid } from './Refusal.js';
import { timeSchema } from './fields.js';
import { requireRole } from './guards.js';
import { COMMANDS } from './registry.js';

/**
 * @typedef {object} Change
 * @property {string} id The idempotency key.
 * @property {string} command A name in COMMANDS.
 * @property {object} args
 * @property {string} [at] When it was made. It defaults to, and is capped at, `now`.
 *
 * @typedef {object} Session
 * @property {object} user The author's row.
 * @property {object} company The company's row.
 * @property {string} now
 *
 * @typedef {{result: object, diff: object} | {problem: object}} Outcome
 *   A problem is `{ status, code, detail, field? }`.
 */

const changeTimeSchema = z.object({ at: timeSchema.nullish() });

function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) {
    const [{ path, message }] = error.issues;
    refuseInvalid(path[0], message);
  }
  return data;
}

function prepareChange(change, { user, company, now }) {
  const command = COMMANDS[change.command];
  requireRole(user, command.roles);
  const args = parseOrRefuse(command.schema, change.args);
  const madeAt = parseOrRefuse(changeTimeSchema, change).at ?? now;
  const at = new Date(
    Math.min(Date.parse(madeAt), Date.parse(now)),
  ).toISOString();
  return {
    command,
    args,
    context: { changeId: change.id, user, company, at, now },
  };
}

function applyPreparedChange(rows, { command, args, context }) {
  const overlay = new RowOverlay(rows);
  const result = command.applyRule(overlay, args, context);
  return { result, diff: overlay.toDiff() };
}

function toRefusedOutcome(error) {
  if (error instanceof Refusal) {
    return { problem: error.toProblem() };
  }
  throw error;
}

function canMatchRows({ where = {} }) {
  return Object.values(where).every(
    value => !Array.isArray(value) || value.length > 0,
  );
}

/** Loads in rounds, because one row can name the others that the rule reads. */
async function loadCommandRows(fetchRows, { command, args, context }) {
  const rows = new RowStore();
  const fetchedQueries = new Set();
  while (true) {
    const queries = command
      .listQueries(rows, args, context)
      .filter(
        query =>
          canMatchRows(query) && !fetchedQueries.has(JSON.stringify(query)),
      );
    if (queries.length === 0) {
      return rows;
    }
    const results = await fetchRows(queries);
    queries.forEach((query, index) => {
      fetchedQueries.add(JSON.stringify(query));
      results[index].forEach(row => rows.put(query.table, row));
    });
  }
}

/**
 * Runs a change against rows in memory, without modifying them.
 * @returns {Outcome}
 */
export function runChange(rows, change, session) {
  try {
    return applyPreparedChange(rows, prepareChange(change, session));
  } catch (error) {
    return toRefusedOutcome(error);
  }
}

/**
 * Runs a change against a database. `fetchRows(queries)` resolves to one array
 * of rows per query.
 * @returns {Promise<Outcome>}
 */
export async function loadAndRunChange(fetchRows, change, session) {
  try {
    const prepared = prepareChange(change, session);
    return applyPreparedChange(
      await loadCommandRows(fetchRows, prepared),
      prepared,
    );
  } catch (error) {
    return toRefusedOutcome(error);
  }
}

/** What the queue stores about a change that `rows` accepted and do not yet hold. */
export function summarizeChange(rows, change) {
  const command = COMMANDS[change.command];
  const args = command.schema.parse(change.args);
  return {
    table: command.table,
    description: command.describeChange(rows, args),
    orderingKeys: command.listOrderingKeys(rows, args),
  };
}

/** Returns `{ [field]: sentence }` for every invalid argument, for a form. */
export function findFieldErrors(commandName, args) {
  const issues =
    COMMANDS[commandName].schema.safeParse(args).error?.issues ?? [];
  const errors = {};
  for (const { path, message } of issues) {
    errors[path[0]] ??= message;
  }
  return errors;
}
