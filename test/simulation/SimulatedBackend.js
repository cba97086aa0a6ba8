import { RowStore } from '@brimful/rules';
import { fetchCompanyState } from '../../server/test/support/companyState.js';
import { startTestServer } from '../../server/test/support/testServer.js';

// Makes the server's own transaction throw on chosen changes, mid-batch.
const CREATE_FAULT_TRIGGER_SQL = `
  CREATE TABLE failing_changes (id uuid PRIMARY KEY);
  CREATE FUNCTION fail_listed_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF EXISTS (SELECT FROM failing_changes WHERE id = NEW.id) THEN
      RAISE 'Injected failure of change %', NEW.id;
    END IF;
    RETURN NEW;
  END $$;
  CREATE TRIGGER fail_listed_change BEFORE INSERT ON receipts
    FOR EACH ROW EXECUTE FUNCTION fail_listed_change()`;

const DELETE_OAUTH_RECORDS_SQL = `
  DELETE FROM oauth_records WHERE model = $1
    AND auth_subject = (SELECT auth_subject FROM users WHERE email = $2)`;

/** PostgreSQL never crashes here, so waiting for its disk would only cost time. */
async function disableSynchronousCommit({ pool, databaseUrl }) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await pool.query(
    `ALTER DATABASE ${databaseName} SET synchronous_commit = off`,
  );
  // Only new connections get the setting.
  while (pool.idleCount > 0) {
    const client = await pool.connect();
    client.release(true);
  }
}

export async function startSimulationServer() {
  const server = await startTestServer();
  await server.pool.query(CREATE_FAULT_TRIGGER_SQL);
  await server.pool.query(
    'ALTER TABLE receipts ADD COLUMN insert_index bigserial',
  );
  await disableSynchronousCommit(server);
  return server;
}

/** Controls and observes one company on the real server, through its database. */
export class SimulatedBackend {
  failingChangeIds = new Set();
  unexpectedErrors = [];
  requestCount = 0;
  changeCount = 0;
  serverTime = null;

  constructor({ server, companyId, clock, faultTally }) {
    Object.assign(this, { server, companyId, clock, faultTally });
    this.pool = server.pool;
  }

  /**
   * The server's time is the later of PostgreSQL's clock and `last_write_at`,
   * so a simulated time in the future replaces the real one.
   */
  async updateServerTime() {
    const now = this.clock.getNow();
    if (now !== this.serverTime) {
      await this.pool.query(
        `UPDATE companies SET last_write_at = greatest(last_write_at, $2)
         WHERE id = $1`,
        [this.companyId, now],
      );
      this.serverTime = now;
    }
  }

  async failChange(id) {
    this.failingChangeIds.add(id);
    await this.pool.query(
      'INSERT INTO failing_changes VALUES ($1) ON CONFLICT DO NOTHING',
      [id],
    );
  }

  async clearFailingChanges() {
    this.failingChangeIds.clear();
    await this.pool.query('DELETE FROM failing_changes');
  }

  /** Rate limit windows are in real time, and a run spans simulated days. */
  async clearRateLimits() {
    await this.pool.query('DELETE FROM rate_limits');
  }

  async expireAccessTokens({ email }) {
    await this.pool.query(DELETE_OAUTH_RECORDS_SQL, ['AccessToken', email]);
  }

  async expireGrants({ email }) {
    await this.pool.query(DELETE_OAUTH_RECORDS_SQL, ['Grant', email]);
  }

  countRequest({ url, headers, data }) {
    this.requestCount += 1;
    this.changeCount +=
      url === '/batch'
        ? JSON.parse(data).changes.length
        : Number(headers.has('Idempotency-Key'));
  }

  /** Returns how many changes have been sent since the previous call. */
  takeChangeCount() {
    const { changeCount } = this;
    this.changeCount = 0;
    return changeCount;
  }

  /** Records each 500 from the server that `failChange` does not explain. */
  inspectResponse({ url, headers }, { status, data }) {
    const result =
      url === '/batch' && status === 200
        ? JSON.parse(data).results.at(-1)
        : { key: headers.get('Idempotency-Key'), status };
    if (result.status !== 500) {
      return;
    }
    if (this.failingChangeIds.has(result.key)) {
      this.faultTally.addCount('error500InTransaction');
    } else {
      this.unexpectedErrors.push(`${url} returned 500 for key ${result.key}`);
    }
  }

  async fetchRows() {
    const rows = new RowStore();
    const entries = await fetchCompanyState(this.pool, this.companyId);
    entries.forEach(({ table, row }) => rows.put(table, row));
    return rows;
  }

  async fetchReceiptsById() {
    const { rows } = await this.pool.query(
      `SELECT id, user_id AS "userId", status, body, insert_index AS "insertIndex"
       FROM receipts WHERE company_id = $1`,
      [this.companyId],
    );
    return new Map(rows.map(receipt => [receipt.id, receipt]));
  }
}
