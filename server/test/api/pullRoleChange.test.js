import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pullChanges } from '../../src/sync/pullChanges.js';
import { createTestDatabase } from '../support/database.js';
import { createTestFirm, writeRows } from '../support/firm.js';

const { pool, drop } = await createTestDatabase();
after(drop);

test('a role changed after the token was checked reloads for the new role', async () => {
  const { company, stores } = await createTestFirm(pool);
  const session = { user: stores, company };
  const { cursor } = await pullChanges(pool, session);
  await writeRows(pool, company.id, {
    users: [{ ...stores, role: 'manager' }],
  });

  const { reset, upserts } = await pullChanges(pool, session, cursor);
  assert.deepEqual([reset, upserts.tools?.length], [true, 2]);
});
