import { randomBytes } from 'node:crypto';
import { refuseNotFound } from '@brimful/rules';
import { computeSha256 } from '../auth/hash.js';

const KEY_ID_BYTE_COUNT = 4;
const KEY_SECRET_BYTE_COUNT = 32;

/** Resolves to `{ id, key }`. Only the key's hash is stored. */
export async function createCompanyKey(pool, companyId, { label } = {}) {
  const id = randomBytes(KEY_ID_BYTE_COUNT).toString('hex');
  const key = `brimful_${id}_${randomBytes(KEY_SECRET_BYTE_COUNT).toString('hex')}`;
  await pool.query(
    `INSERT INTO company_keys (company_id, id, label, key_hash)
     VALUES ($1, $2, $3, $4)`,
    [companyId, id, label, computeSha256(key)],
  );
  return { id, key };
}

export async function listCompanyKeys(pool, companyId) {
  const { rows } = await pool.query(
    `SELECT id, label, created_at AS "createdAt", last_used_at AS "lastUsedAt",
       revoked_at AS "revokedAt"
     FROM company_keys WHERE company_id = $1 ORDER BY created_at`,
    [companyId],
  );
  return rows;
}

export async function revokeCompanyKey(pool, companyId, id) {
  const { rowCount } = await pool.query(
    `UPDATE company_keys SET revoked_at = coalesce(revoked_at, now())
     WHERE company_id = $1 AND id = $2`,
    [companyId, id],
  );
  if (rowCount === 0) {
    refuseNotFound('The company has no key with that id.');
  }
}

/** Resolves to null if `key` is unknown or revoked. */
export async function findCompanyIdByKey(pool, key) {
  const { rows } = await pool.query(
    `UPDATE company_keys SET last_used_at = now()
     WHERE key_hash = $1 AND revoked_at IS NULL
     RETURNING company_id AS "companyId"`,
    [computeSha256(key)],
  );
  return rows[0]?.companyId ?? null;
}
