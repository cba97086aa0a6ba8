import { generateKeyPairSync, randomBytes } from 'node:crypto';

export const SIGNING_ALGORITHM = 'ES256';

/** Returns the keys that all server processes share, creating them once. */
export async function loadOauthKeys(pool) {
  const { privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { format: 'jwk' },
  });
  await pool.query(
    `INSERT INTO oauth_keys (id, signing_key, cookie_key) VALUES (1, $1, $2)
     ON CONFLICT DO NOTHING`,
    [privateKey, randomBytes(32).toString('base64url')],
  );
  const { rows } = await pool.query(
    'SELECT signing_key AS "signingKey", cookie_key AS "cookieKey" FROM oauth_keys',
  );
  return rows[0];
}
