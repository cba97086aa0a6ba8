import { startMailbox } from '../../../dev/mailbox.js';
import { holdLock } from '../../../server/test/support/companyState.js';
import { createTestDatabase } from '../../../server/test/support/database.js';
import { ServerProcess } from './ServerProcess.js';
import { startSmtpProxy } from './startSmtpProxy.js';

const SERVER_NAMES = ['first_server', 'second_server'];

// A deferred trigger runs inside COMMIT, so holding its lock pauses writes there.
const CREATE_COMMIT_TRIGGER_SQL = `
  CREATE FUNCTION wait_for_commit_lock() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
  CREATE CONSTRAINT TRIGGER pause_commit AFTER INSERT ON receipts
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_commit_lock()`;

const LOCK_SQL_BY_STATEMENT = {
  INSERT: 'LOCK receipts IN SHARE MODE',
  COMMIT: 'SELECT pg_advisory_xact_lock(1)',
};

/** Starts two server processes that share a throwaway database and a mailbox. */
export async function startCluster() {
  const { databaseUrl, pool, drop } = await createTestDatabase();
  await pool.query(CREATE_COMMIT_TRIGGER_SQL);
  const mailbox = await startMailbox();
  const smtpProxy = await startSmtpProxy(mailbox.smtpUrl);
  const servers = SERVER_NAMES.map(
    name => new ServerProcess({ name, smtpUrl: smtpProxy.smtpUrl }),
  );
  await Promise.all(servers.map(server => server.start(databaseUrl)));
  let requestCount = 0;

  /** Returns each running server's URL in turn, as a load balancer would. */
  function getNextUrl() {
    const urls = servers.map(server => server.url).filter(Boolean);
    requestCount += 1;
    return urls[requestCount % urls.length];
  }

  /**
   * Pauses a write inside `statement`, calls `injectFault` with the server that
   * is making it, and resolves to that server.
   *
   * @param {'INSERT' | 'COMMIT'} statement
   */
  async function interruptWrite(statement, injectFault) {
    const lock = await holdLock(databaseUrl, LOCK_SQL_BY_STATEMENT[statement]);
    try {
      const { rows } = await pool.query(
        'SELECT application_name AS name FROM pg_stat_activity WHERE pid = $1',
        [await lock.waitForBlockedWriter()],
      );
      const server = servers.find(({ name }) => name === rows[0].name);
      await injectFault(server);
      return server;
    } finally {
      await lock.release();
    }
  }

  async function terminateConnections(server) {
    await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [server.name],
    );
  }

  async function stopCluster() {
    await Promise.all(servers.map(server => server.kill()));
    smtpProxy.stop();
    await mailbox.stop();
    await drop();
  }

  return {
    databaseUrl,
    pool,
    sentMail: mailbox.messages,
    smtpProxy,
    getNextUrl,
    interruptWrite,
    terminateConnections,
    stop: stopCluster,
  };
}
