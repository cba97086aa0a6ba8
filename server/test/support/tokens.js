import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { computeSha256 } from '../../src/auth/hash.js';

/**
 * Stores an access token for `userId` without the hosted page, and returns it.
 * A negative `expiresInSeconds` gives an expired token.
 */
export async function issueAccessToken(
  pool,
  userId,
  { expiresInSeconds = 3600 } = {},
) {
  const token = randomBytes(32).toString('base64url');
  const { rowCount } = await pool.query(
    `INSERT INTO oauth_records (id_hash, model, payload, auth_subject, expires_at)
     SELECT $1, 'AccessToken', '{}', auth_subject, now() + make_interval(secs => $3)
     FROM users WHERE id = $2`,
    [computeSha256(token), userId, expiresInSeconds],
  );
  assert.equal(rowCount, 1, `No user has the id ${userId}`);
  return token;
}
