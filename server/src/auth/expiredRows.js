const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

async function deleteExpiredRows(pool) {
  await pool.query('DELETE FROM oauth_records WHERE expires_at < now()');
  await pool.query('DELETE FROM rate_limits WHERE expires_at < now()');
  // "Send another code" needs an expired code's email while its page is open.
  await pool.query(
    "DELETE FROM sign_in_codes WHERE expires_at < now() - interval '1 hour'",
  );
}

/** Deletes expired rows when `app` is ready, then periodically until it closes. */
export function scheduleCleanup(app, pool) {
  const runCleanup = () =>
    deleteExpiredRows(pool).catch(error =>
      app.log.error(error, 'Failed to delete expired sign-in rows'),
    );

  let timer;
  app.addHook('onReady', async () => {
    await runCleanup();
    timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
