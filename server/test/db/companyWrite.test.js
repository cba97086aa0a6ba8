import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { TABLES } from '@brimful/rules';
import { createCompany } from '../../src/companies.js';
import { runCompanyWrite } from '../../src/db/companyWrite.js';
import { fetchCompanyRows } from '../../src/db/fetchRows.js';
import { createPool } from '../../src/db/pool.js';
import { toSqlName } from '../../src/db/schema.js';
import { createTestDatabase } from '../support/database.js';
import { createTestFirm, writeRows } from '../support/firm.js';

const { pool, databaseUrl, drop } = await createTestDatabase();
after(drop);

function createLoan(firm) {
  return {
    id: randomUUID(),
    toolId: firm.tool.id,
    userId: firm.engineer.id,
    outAt: '2027-01-04T08:00:00.123Z',
    inAt: null,
    usable: null,
  };
}

async function fetchTable(firm, table) {
  const [rows] = await fetchCompanyRows(pool, firm.company.id, [{ table }]);
  return rows;
}

test('every field in TABLES has a column of the same nullability', async () => {
  const { rows } = await pool.query(
    `SELECT format('"%s"."%s"', table_name, column_name) AS name, is_nullable
     FROM information_schema.columns WHERE table_schema = 'public'`,
  );
  const nullability = new Map(rows.map(row => [row.name, row.is_nullable]));
  for (const [table, { fields }] of Object.entries(TABLES)) {
    for (const [field, type] of Object.entries(fields)) {
      const name = `${toSqlName(table)}.${toSqlName(field)}`;
      assert.equal(
        nullability.get(name),
        type.endsWith('?') ? 'YES' : 'NO',
        name,
      );
    }
  }
});

test('a written row is fetched unchanged', async () => {
  const firm = await createTestFirm(pool);
  const request = {
    id: randomUUID(),
    userId: firm.engineer.id,
    itemId: firm.decimalItem.id,
    qty: 0.125,
    neededBy: '2027-03-28',
    note: `'); DROP TABLE items; -- "½" \\ <b>🔧`,
    status: 'raised',
    revision: 1,
    timeline: [{ status: 'raised' }],
    updatedAt: '2027-06-04T08:00:00.120Z',
    closedAt: null,
  };
  await writeRows(pool, firm.company.id, { requests: [request] });
  assert.deepEqual(await fetchTable(firm, 'requests'), [request]);
});

test('a users row without an email keeps the stored one', async () => {
  const firm = await createTestFirm(pool);
  const { email, ...user } = firm.engineer;
  await writeRows(pool, firm.company.id, { users: [{ ...user, vanId: null }] });
  const { rows } = await pool.query(
    'SELECT email, van_id FROM users WHERE id = $1',
    [user.id],
  );
  assert.deepEqual(rows, [{ email, van_id: null }]);
});

test('one diff can open a loan before it closes the previous one', async () => {
  const firm = await createTestFirm(pool);
  const loan = createLoan(firm);
  await writeRows(pool, firm.company.id, { toolLoans: [loan] });
  await writeRows(pool, firm.company.id, {
    toolLoans: [createLoan(firm), { ...loan, inAt: loan.outAt, usable: true }],
  });
  assert.equal((await fetchTable(firm, 'toolLoans')).length, 2);
});

test('the database rejects two open loans of one tool', async () => {
  const firm = await createTestFirm(pool);
  await assert.rejects(
    writeRows(pool, firm.company.id, {
      toolLoans: [createLoan(firm), createLoan(firm)],
    }),
    { constraint: 'tool_loans_one_open' },
  );
});

test('the database rejects a negative level', async () => {
  const firm = await createTestFirm(pool);
  const [level] = await fetchTable(firm, 'stockLevels');
  await assert.rejects(
    writeRows(pool, firm.company.id, {
      stockLevels: [{ ...level, quantity: -1 }],
    }),
    { constraint: 'quantity_check' },
  );
});

test("the database rejects a reference to another company's row", async () => {
  const firm = await createTestFirm(pool);
  const otherFirm = await createTestFirm(pool);
  await assert.rejects(
    writeRows(pool, firm.company.id, { toolLoans: [createLoan(otherFirm)] }),
    /foreign key/,
  );
});

test('a write that throws stores nothing', async () => {
  const firm = await createTestFirm(pool);
  await assert.rejects(
    runCompanyWrite(pool, firm.company.id, async ({ writeDiff }) => {
      await writeDiff({ upserts: { toolLoans: [createLoan(firm)] } });
      throw new Error('Injected failure');
    }),
    /Injected failure/,
  );
  assert.deepEqual(await fetchTable(firm, 'toolLoans'), []);
});

test('a write that ignores a failed statement is not reported as saved', async () => {
  const { company } = await createTestFirm(pool);
  await assert.rejects(
    runCompanyWrite(pool, company.id, ({ client }) =>
      client.query('SELECT 1 / 0').catch(() => {}),
    ),
    /rolled back/,
  );
});

test('concurrent writes from two pools reserve disjoint times', async context => {
  const { company } = await createTestFirm(pool);
  const otherPool = createPool(databaseUrl);
  context.after(() => otherPool.end());
  const changeCount = 200;
  const writes = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      runCompanyWrite(
        index % 2 ? pool : otherPool,
        company.id,
        ({ version, now }) => ({ version, nowMs: Date.parse(now) }),
        { changeCount },
      ),
    ),
  );
  writes.sort((first, second) => first.version - second.version);
  writes.slice(1).forEach((write, index) => {
    assert.ok(write.nowMs >= writes[index].nowMs + changeCount);
  });
});

test('company names are unique regardless of case', async () => {
  await createCompany(pool, { name: 'Acme Heating' });
  await assert.rejects(createCompany(pool, { name: ' ACME heating' }), {
    code: 'company_exists',
  });
});

for (const timeZone of ['Mars/Olympus', 'BST', 'GMT', '+01:00']) {
  test(`the time zone ${timeZone} is refused`, async () => {
    await assert.rejects(
      createCompany(pool, { name: 'Mars Plumbing', timeZone }),
      { field: 'timeZone' },
    );
  });
}
