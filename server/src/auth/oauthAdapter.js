import { errors } from 'oidc-provider';
import { computeSha256 } from './hash.js';

const FOREIGN_KEY_VIOLATION = '23503';
export const RESUME_GRACE_SECONDS = 60;

/**
 * Browser sessions are never stored, so every authorization request needs a
 * mailed code. On a shared phone, a session would sign in the previous user.
 */
const DISCARDING_ADAPTER = {
  async upsert() {},
  async find() {},
  async findByUid() {},
  async destroy() {},
};

/** oidc-provider's storage interface, for one model in `oauth_records`. */
class RecordAdapter {
  constructor(pool, model) {
    this.pool = pool;
    this.model = model;
  }

  async upsert(id, payload, expiresInSeconds) {
    try {
      await this.pool.query(
        `INSERT INTO oauth_records
           (id_hash, model, payload, grant_hash, auth_subject, rotation_count, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, now() + make_interval(secs => $7))
         ON CONFLICT (id_hash) DO UPDATE
         SET payload = excluded.payload, grant_hash = excluded.grant_hash,
           expires_at = excluded.expires_at`,
        [
          computeSha256(id),
          this.model,
          { ...payload, jti: undefined }, // `jti` is the token's value.
          payload.grantId && computeSha256(payload.grantId),
          payload.accountId,
          payload.rotations,
          expiresInSeconds,
        ],
      );
    } catch (error) {
      if (error.code === FOREIGN_KEY_VIOLATION) {
        throw new errors.InvalidGrant('grant was revoked concurrently');
      }
      throw error;
    }
  }

  async find(id) {
    const { rows } = await this.pool.query(
      `SELECT payload, consumed_at IS NOT NULL AS consumed FROM oauth_records
       WHERE id_hash = $1 AND model = $2 AND expires_at > now()`,
      [computeSha256(id), this.model],
    );
    const [record] = rows;
    return record && { ...record.payload, jti: id, consumed: record.consumed };
  }

  /** Of concurrent requests that found `id` unconsumed, only one succeeds. */
  async consume(id) {
    const { rowCount } = await this.pool.query(
      `UPDATE oauth_records SET consumed_at = now()
       WHERE id_hash = $1 AND consumed_at IS NULL`,
      [computeSha256(id)],
    );
    if (rowCount === 0) {
      throw new errors.InvalidGrant(`${this.model} was consumed concurrently`);
    }
  }

  async destroy(id) {
    await this.pool.query('DELETE FROM oauth_records WHERE id_hash = $1', [
      computeSha256(id),
    ]);
  }

  /** Deleting the grant cascades to its codes and tokens. */
  async revokeByGrantId(grantId) {
    await this.destroy(grantId);
  }
}

class AuthorizationCodeAdapter extends RecordAdapter {
  /** The client has received the redirect, so its interaction can end. */
  async consume(id) {
    await super.consume(id);
    await this.pool.query(
      `DELETE FROM oauth_records
       WHERE model = 'Interaction'
         AND grant_hash = (SELECT grant_hash FROM oauth_records WHERE id_hash = $1)`,
      [computeSha256(id)],
    );
  }
}

class RefreshTokenAdapter extends RecordAdapter {
  /**
   * The response that carries the successor may be lost, so the presented
   * token stays valid. Presenting it proves that the client received it, which
   * consumes its predecessors and siblings.
   */
  async consume(id) {
    await this.pool.query(
      `UPDATE oauth_records AS superseded SET consumed_at = now()
       FROM oauth_records AS presented
       WHERE presented.id_hash = $1
         AND superseded.grant_hash = presented.grant_hash
         AND superseded.id_hash <> presented.id_hash
         AND superseded.rotation_count <= presented.rotation_count
         AND superseded.consumed_at IS NULL`,
      [computeSha256(id)],
    );
  }
}

class InteractionAdapter extends RecordAdapter {
  /**
   * A second tap on "Sign in" discards the redirect of the first, so a finished
   * interaction stays resumable for a short time. Receiving the redirect clears
   * the cookie that resuming needs.
   */
  async destroy(id) {
    await this.pool.query(
      `UPDATE oauth_records
       SET expires_at = least(expires_at, now() + make_interval(secs => $2))
       WHERE id_hash = $1`,
      [computeSha256(id), RESUME_GRACE_SECONDS],
    );
  }
}

export function createOauthAdapter(pool, model) {
  switch (model) {
    case 'Session':
      return DISCARDING_ADAPTER;
    case 'Interaction':
      return new InteractionAdapter(pool, model);
    case 'AuthorizationCode':
      return new AuthorizationCodeAdapter(pool, model);
    case 'RefreshToken':
      return new RefreshTokenAdapter(pool, model);
    default:
      return new RecordAdapter(pool, model);
  }
}
