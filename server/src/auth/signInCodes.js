import { randomInt } from 'node:crypto';
import { computeSha256 } from './hash.js';

export const CODE_LENGTH = 8;
export const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/**
 * Replaces the code of the interaction `interactionId`. Runs the same statement
 * whether or not `email` belongs to an active user.
 */
export async function issueSignInCode(pool, interactionId, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { rows } = await pool.query(
    `INSERT INTO sign_in_codes (interaction_id, email, auth_subject, code_hash, expires_at)
     VALUES ($1, $2, (SELECT auth_subject FROM users WHERE email = $2 AND active),
       $3, now() + make_interval(mins => $4))
     ON CONFLICT (interaction_id) DO UPDATE SET
       email = excluded.email,
       auth_subject = excluded.auth_subject,
       code_hash = excluded.code_hash,
       attempt_count = 0,
       expires_at = excluded.expires_at
     RETURNING auth_subject IS NOT NULL AS "hasAccount"`,
    [interactionId, email, hashCode(interactionId, code), CODE_TTL_MINUTES],
  );
  return { code, hasAccount: rows[0].hasAccount };
}

/** Returns the email address that the interaction's code is for, or null. */
export async function findPendingEmail(pool, interactionId) {
  const { rows } = await pool.query(
    'SELECT email FROM sign_in_codes WHERE interaction_id = $1',
    [interactionId],
  );
  return rows[0]?.email ?? null;
}

/**
 * Counts one attempt and compares `code` in a single statement, so concurrent
 * requests get no extra attempts. A match finishes the interaction, and the
 * code is valid in no other.
 *
 * @returns `{ authSubject }`, or `{ failure }` with 'mismatch', 'exhausted' or
 *   'expired'.
 */
export async function redeemSignInCode(pool, interactionId, code) {
  const { rows } = await pool.query(
    `WITH attempt AS (
       UPDATE sign_in_codes
       SET attempt_count = attempt_count + 1
       WHERE interaction_id = $1 AND attempt_count < $3 AND expires_at > now()
       RETURNING attempt_count, CASE WHEN code_hash = $2 THEN auth_subject END AS auth_subject
     )
     SELECT
       (SELECT auth_subject FROM attempt) AS "authSubject",
       EXISTS (SELECT FROM attempt WHERE attempt_count < $3) AS "canRetry",
       NOT EXISTS (
         SELECT FROM sign_in_codes WHERE interaction_id = $1 AND expires_at > now()
       ) AS "isExpired"`,
    [interactionId, hashCode(interactionId, code), MAX_ATTEMPTS],
  );
  const [{ authSubject, canRetry, isExpired }] = rows;
  if (authSubject) {
    return { authSubject };
  }
  if (isExpired) {
    return { failure: 'expired' };
  }
  return { failure: canRetry ? 'mismatch' : 'exhausted' };
}

function hashCode(interactionId, code) {
  return computeSha256(`${interactionId} ${code}`);
}
