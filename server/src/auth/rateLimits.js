import ipaddr from 'ipaddr.js';
import { computeSha256 } from './hash.js';

const WINDOW_MINUTES = 15;

export const RATE_LIMITS = {
  authorizationsPerNetwork: 3000,
  codesPerEmailAndNetwork: 5,
  codesPerNetwork: 300,
  codesPerEmail: 20,
};

export class RateLimitError extends Error {
  statusCode = 429;

  constructor(limitName, retryAfterSeconds) {
    super(`Rate limit ${limitName} exceeded`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** @throws {RateLimitError} */
export async function countAuthorizationRequest(pool, ip) {
  await incrementCounter(pool, 'authorizationsPerNetwork', getNetwork(ip));
}

/** @throws {RateLimitError} */
export async function countCodeRequest(pool, { email, ip }) {
  for (const [name, key] of listCodeCounters(email, ip)) {
    await incrementCounter(pool, name, key);
  }
}

/** Uncounts a request that ended in a sign-in: only unused codes are limited. */
export async function uncountCodeRequest(pool, { email, ip }) {
  for (const [name, key] of listCodeCounters(email, ip)) {
    await pool.query(
      `UPDATE rate_limits SET hit_count = least(hit_count, $3) - 1
       WHERE name = $1 AND key_hash = $2 AND hit_count > 0`,
      [name, computeSha256(key), RATE_LIMITS[name]],
    );
  }
}

/**
 * The order matters. A request rejected by one counter does not reach the
 * next, so a single network cannot exhaust `codesPerEmail`.
 */
function listCodeCounters(email, ip) {
  const network = getNetwork(ip);
  return [
    ['codesPerEmailAndNetwork', `${email} ${network}`],
    ['codesPerNetwork', network],
    ['codesPerEmail', email],
  ];
}

/** Returns an IPv4 address, or the /64 prefix that one IPv6 subscriber has. */
function getNetwork(ip) {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, 4).join(':');
}

async function incrementCounter(pool, name, key) {
  const { rows } = await pool.query(
    `INSERT INTO rate_limits AS counter (name, key_hash, hit_count, expires_at)
     VALUES ($1, $2, 1, now() + make_interval(mins => $3))
     ON CONFLICT (name, key_hash) DO UPDATE SET
       hit_count = CASE WHEN counter.expires_at > now()
         THEN counter.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > now()
         THEN counter.expires_at ELSE excluded.expires_at END
     RETURNING hit_count AS "hitCount",
       ceil(extract(epoch FROM expires_at - now()))::integer AS "remainingSeconds"`,
    [name, computeSha256(key), WINDOW_MINUTES],
  );
  const [{ hitCount, remainingSeconds }] = rows;
  if (hitCount > RATE_LIMITS[name]) {
    throw new RateLimitError(name, remainingSeconds);
  }
}
