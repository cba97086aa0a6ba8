import { randomUUID } from 'node:crypto';
import {
  createTextSchema,
  refuseConflict,
  refuseInvalid,
} from '@brimful/rules';
import { SELECT_LISTS } from './db/schema.js';

const DEFAULT_TIME_ZONE = 'Europe/London';

// Intl also takes abbreviations, but BST is Bangladesh and GMT has no summer time.
const TIME_ZONE_NAME = /^(\w+\/.+|UTC)$/i;

const nameSchema = createTextSchema({
  min: 1,
  max: 200,
  label: 'The company name',
  missingMessage: 'Enter the company name.',
});

const INSERT_COMPANY_SQL = `
  WITH created AS (
    INSERT INTO companies (id, name, time_zone, version) VALUES ($1, $2, $3, 1)
    ON CONFLICT (lower(name)) DO NOTHING
    RETURNING *
  ), recorded AS (
    INSERT INTO company_versions (company_id, version)
    SELECT id, version FROM created
  )
  SELECT ${SELECT_LISTS.companies} FROM created`;

function parseName(name) {
  const { data, error } = nameSchema.safeParse(name);
  return error ? refuseInvalid('name', error.issues[0].message) : data;
}

function findCanonicalTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}

function parseTimeZone(timeZone) {
  const canonicalName = TIME_ZONE_NAME.test(timeZone)
    ? findCanonicalTimeZone(timeZone)
    : null;
  return (
    canonicalName ??
    refuseInvalid(
      'timeZone',
      `"${timeZone}" is not a time zone's full name. Use one such as ${DEFAULT_TIME_ZONE}.`,
    )
  );
}

/**
 * Resolves to the new company's row.
 * @throws {Refusal} If `name` is invalid or in use, or `timeZone` is unknown.
 */
export async function createCompany(
  pool,
  { id = randomUUID(), name, timeZone = DEFAULT_TIME_ZONE },
) {
  const { rows } = await pool.query(INSERT_COMPANY_SQL, [
    id,
    parseName(name),
    parseTimeZone(timeZone),
  ]);
  return (
    rows[0] ??
    refuseConflict(
      'company_exists',
      `There is already a company named "${name.trim()}".`,
      'name',
    )
  );
}
