/**
 * Runs `work(client)` in the transaction that `beginSql` starts, and commits
 * unless it throws.
 *
 * @param {Function} [sendInitialQueries] `(client)`: sends statements in the
 *   round trip of `beginSql`. Its result is the second argument of `work`.
 */
export async function runTransaction(pool, beginSql, work, sendInitialQueries) {
  const client = await pool.connect();
  let connectionError;
  try {
    const [, initialResult] = await Promise.all([
      client.query(beginSql),
      sendInitialQueries?.(client),
    ]);
    const result = await work(client, initialResult);
    // PostgreSQL answers COMMIT in an aborted transaction without an error.
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') {
      throw new Error(
        'The transaction rolled back because a statement failed.',
      );
    }
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(rollbackError => {
      connectionError = rollbackError;
    });
    throw error;
  } finally {
    client.release(connectionError);
  }
}

/** Runs `work(client)` with every query reading the same snapshot. */
export function runSnapshotRead(pool, work) {
  return runTransaction(
    pool,
    'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
    work,
  );
}
