import { createCompany } from '../server/src/companies.js';
import { runCompanyWrite } from '../server/src/db/companyWrite.js';
import { SAMPLE_COMPANY } from './demo/sample/FirmBuilder.js';
import { buildSampleFirm } from './demo/sampleFirm.js';
import { TEST_LOGINS } from './testLogins.js';

function buildSampleUpserts(now) {
  const tables = buildSampleFirm({ now }).rows.toTables();
  delete tables.companies;
  const users = tables.users.map(user => ({
    ...user,
    email: TEST_LOGINS.find(login => login.displayName === user.displayName)
      .email,
  }));
  return { ...tables, users };
}

/**
 * Writes the sample firm to a migrated database, unless the database already
 * holds it or holds another company. Resolves to whether it wrote the firm.
 *
 * The firm's rows are one transaction. An interrupted run leaves at most the
 * empty company, which the next run fills.
 */
export async function seedDevDatabase(pool) {
  const { rows: companies } = await pool.query('SELECT id FROM companies');
  if (companies.some(({ id }) => id !== SAMPLE_COMPANY.id)) {
    return false;
  }
  if (companies.length === 0) {
    await createCompany(pool, SAMPLE_COMPANY);
  }
  return runCompanyWrite(
    pool,
    SAMPLE_COMPANY.id,
    async ({ now, fetchRows, writeDiff }) => {
      const [users] = await fetchRows([{ table: 'users' }]);
      if (users.length > 0) {
        return false;
      }
      await writeDiff({ upserts: buildSampleUpserts(now) });
      return true;
    },
  );
}
