import { SELECT_LISTS } from '../db/schema.js';
import { computeSha256 } from './hash.js';

const FIND_USER_SQL = `
  SELECT
    (SELECT to_json(fields) FROM (SELECT ${SELECT_LISTS.users}) fields) AS "user",
    (SELECT to_json(fields) FROM (
      SELECT ${SELECT_LISTS.companies} FROM companies WHERE id = users.company_id
    ) fields) AS company
  FROM oauth_records AS token
  JOIN users ON users.auth_subject = token.auth_subject
  WHERE token.id_hash = $1
    AND token.model = 'AccessToken'
    AND token.expires_at > now()
    AND users.active`;

/**
 * Resolves a bearer token to `{ user, company }`. Returns null if the token is
 * unknown, expired or revoked, or its user is deactivated.
 */
export async function findUserByAccessToken(pool, token) {
  const { rows } = await pool.query({
    name: 'find-user-by-access-token',
    text: FIND_USER_SQL,
    values: [computeSha256(token)],
  });
  return rows[0] ?? null;
}

/** Invalidates every grant, token and mailed code of the user `authSubject`. */
export async function revokeUserSessions(client, authSubject) {
  await client.query('DELETE FROM oauth_records WHERE auth_subject = $1', [
    authSubject,
  ]);
  await client.query(
    'UPDATE sign_in_codes SET auth_subject = NULL WHERE auth_subject = $1',
    [authSubject],
  );
}
