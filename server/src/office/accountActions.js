import { getLocalDate } from '@brimful/rules';
import { createCompany } from '../companies.js';
import { SELECT_LISTS } from '../db/schema.js';
import {
  createCompanyKey,
  listCompanyKeys,
  revokeCompanyKey,
} from '../desk/companyKeys.js';
import { setUserActive } from '../desk/users.js';
import { runWithCompany, runWithDatabase } from './database.js';

export function addCompany(name, { timeZone }) {
  return runWithDatabase(async pool => {
    const company = await createCompany(pool, { name, timeZone });
    console.log(`Added ${company.name} (${company.timeZone}).`);
  });
}

export function listCompanies() {
  return runWithDatabase(async pool => {
    const { rows } = await pool.query(
      `SELECT ${SELECT_LISTS.companies} FROM companies ORDER BY name`,
    );
    const lines = rows.map(({ name, timeZone }) => `${name} (${timeZone})`);
    console.log(lines.join('\n') || 'There are no companies yet.');
  });
}

export function deactivateUser(email) {
  return runWithDatabase(async pool => {
    const { displayName, heldTools } = await setUserActive(pool, email, false);
    console.log(`${displayName} is signed out everywhere and cannot sign in.`);
    console.log(
      heldTools.length === 0
        ? 'They have no tools.'
        : [
            'They still have these tools, which a manager can book in:',
            ...heldTools,
          ].join('\n  '),
    );
  });
}

export function reactivateUser(email) {
  return runWithDatabase(async pool => {
    const { displayName } = await setUserActive(pool, email, true);
    console.log(`${displayName} can sign in again.`);
  });
}

export function createKey({ company: name, label }) {
  return runWithCompany(name, async (pool, company) => {
    const { id, key } = await createCompanyKey(pool, company.id, { label });
    console.error(`Created key ${id}. Copy it now: it is not shown again.`);
    console.log(key);
  });
}

function formatKey({ id, label, createdAt, lastUsedAt, revokedAt }, timeZone) {
  const formatDate = time => getLocalDate(time, timeZone);
  return [
    id,
    `created ${formatDate(createdAt)}`,
    lastUsedAt ? `last used ${formatDate(lastUsedAt)}` : 'never used',
    revokedAt && `revoked ${formatDate(revokedAt)}`,
    label,
  ]
    .filter(Boolean)
    .join('  ');
}

export function listKeys({ company: name }) {
  return runWithCompany(name, async (pool, company) => {
    const keys = await listCompanyKeys(pool, company.id);
    const lines = keys.map(key => formatKey(key, company.timeZone));
    console.log(lines.join('\n') || `${company.name} has no keys.`);
  });
}

export function revokeKey(id, { company: name }) {
  return runWithCompany(name, async (pool, company) => {
    await revokeCompanyKey(pool, company.id, id);
    console.log(`Key ${id} no longer works.`);
  });
}
