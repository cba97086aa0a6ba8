import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sumQuantities } from '@brimful/rules';
import { fetchCompanyRows } from '../../../server/src/db/fetchRows.js';
import {
  ApiClient,
  createVanChange,
} from '../../../server/test/support/apiClient.js';
import {
  createTestFirm,
  writeRows,
} from '../../../server/test/support/firm.js';
import { issueAccessToken } from '../../../server/test/support/tokens.js';
import { waitUntil } from '../../../server/test/support/waitUntil.js';

const COMPANY_COUNT = 4;
const CLIENTS_PER_COMPANY = 50;
const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_MS = 50;

async function createCompanyClients(pool) {
  const firm = await createTestFirm(pool);
  const users = Array.from({ length: CLIENTS_PER_COMPANY }, () => {
    const id = randomUUID();
    return { ...firm.engineer, id, email: `${id}@example.test` };
  });
  await writeRows(pool, firm.company.id, { users });
  const tokens = [];
  for (const { id } of users) {
    tokens.push(await issueAccessToken(pool, id));
  }
  return { firm, tokens, acknowledgedIds: [] };
}

/**
 * 200 clients that each load 1 of `otherItem` into their company's van, again
 * and again. As phones do, they repeat a change until it is answered.
 */
export class WriteLoad {
  companies = [];
  acknowledgedCount = 0;
  /** The HTTP status, or 'no response', of each kind of failed attempt. */
  failureKinds = new Set();
  isStopping = false;

  constructor(cluster) {
    this.cluster = cluster;
  }

  /** Resolves once the clients are writing. */
  async start() {
    while (this.companies.length < COMPANY_COUNT) {
      this.companies.push(await createCompanyClients(this.cluster.pool));
    }
    this.clientRuns = this.companies.flatMap(company =>
      company.tokens.map(token => this.runClient(company, token)),
    );
    await this.waitForMoreWrites();
  }

  /** Resolves once every client has finished its current change. */
  async stop() {
    this.isStopping = true;
    await Promise.all(this.clientRuns);
  }

  async runClient({ firm, acknowledgedIds }, token) {
    while (!this.isStopping) {
      const change = createVanChange(firm, 'load', 1, {
        itemId: firm.otherItem.id,
      });
      if (await this.sendWithRetries(change, token)) {
        acknowledgedIds.push(change.body.id);
        this.acknowledgedCount += 1;
      }
    }
  }

  /** Resolves to whether the change was acknowledged. */
  async sendWithRetries(change, token) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const { status } = await new ApiClient(this.cluster.getNextUrl(), token)
        .sendRequest(change)
        .catch(() => ({ status: 'no response' }));
      if (status === 200) {
        return true;
      }
      this.failureKinds.add(status);
      await sleep(RETRY_DELAY_MS);
    }
    return false;
  }

  /** Resolves after as many more acknowledgements as there are clients. */
  waitForMoreWrites() {
    const targetCount =
      this.acknowledgedCount + COMPANY_COUNT * CLIENTS_PER_COMPANY;
    return waitUntil(() => this.acknowledgedCount >= targetCount);
  }

  /** Returns, for each company, what its acknowledged loads add up to. */
  listExpectedTotals() {
    return this.companies.map(({ acknowledgedIds }) => ({
      eventIds: acknowledgedIds.toSorted(),
      movementTotal: acknowledgedIds.length,
      level: acknowledgedIds.length,
    }));
  }

  /** Resolves to the same totals as listExpectedTotals, from the database. */
  fetchStoredTotals() {
    return Promise.all(
      this.companies.map(async ({ firm }) => {
        const where = { itemId: firm.otherItem.id };
        const whereInVan = { ...where, locationId: firm.van.id };
        const [events, movements, [level]] = await fetchCompanyRows(
          this.cluster.pool,
          firm.company.id,
          [
            { table: 'vanEvents', where },
            { table: 'movements', where: whereInVan },
            { table: 'stockLevels', where: whereInVan },
          ],
        );
        return {
          eventIds: events.map(({ id }) => id).sort(),
          movementTotal: sumQuantities(movements.map(({ delta }) => delta)),
          level: level.quantity,
        };
      }),
    );
  }
}
