import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { getLevelQuantity, sumQuantities } from '@brimful/rules';
import { startMailbox } from '../../dev/mailbox.js';
import {
  ApiClient,
  createVanChange,
} from '../../server/test/support/apiClient.js';
import {
  dumpDatabase,
  restoreDatabase,
} from '../../server/test/support/backup.js';
import { createTestDatabase } from '../../server/test/support/database.js';
import { createTestFirm } from '../../server/test/support/firm.js';
import { signInOverHttp } from '../../server/test/support/signIn.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';
import { ApiError } from '../../src/api/ApiError.js';
import { createHttpApi } from '../../src/api/httpApi.js';
import { systemClock } from '../../src/sync/systemClock.js';
import { TestPhone } from '../support/TestPhone.js';
import { ServerProcess } from '../support/cluster/ServerProcess.js';

// Each load has its own quantity, so a list of quantities shows which survived.
const BACKED_UP = 1;
const LOST = 2;
const ACKNOWLEDGED = 4;
const QUEUED = 8;
const OPENING_LEVEL = 6;

const mailbox = await startMailbox();
const server = new ServerProcess({
  name: 'restore_test',
  smtpUrl: mailbox.smtpUrl,
});
const original = await createTestDatabase();
let restored;

/** An engineer of their own company, with a phone that calls `server`. */
class Engineer {
  async launchPhone() {
    this.firm = await createTestFirm(original.pool);
    await this.signIn();
    this.phone = new TestPhone({
      api: this.createApi(),
      userId: this.firm.engineer.id,
      clock: systemClock,
    });
    await this.phone.launchApp();
    await this.phone.syncNow();
  }

  async signIn() {
    const { accessToken } = await signInOverHttp(
      { url: server.url, sentMail: mailbox.messages },
      this.firm.engineer.email,
    );
    this.accessToken = accessToken;
  }

  createApi() {
    return createHttpApi({
      serverUrl: server.url,
      credentials: {
        getAccessToken: () => this.accessToken,
        refreshAccessToken: async () => 'refused',
      },
    });
  }

  createClient() {
    return new ApiClient(server.url, this.accessToken);
  }

  async saveLoad(qty) {
    const { body } = createVanChange(this.firm, 'load', qty);
    await this.phone.saveChanges({ command: 'recordVanEvent', args: body });
  }

  /** The restarted server has another port, so the running engine is redirected. */
  async reconnectPhone() {
    Object.assign(this.phone.api, this.createApi());
    await this.phone.setConnected(true);
  }

  waitForEmptyQueue() {
    return waitUntil(() => this.phone.findStorageKeys('queue/').length === 0);
  }

  async assertLoads(expectedQuantities) {
    const { van, item } = this.firm;
    const { rows } = this.phone.engine;
    const page = await this.createClient().fetchBody(`/vans/${van.id}/events`);
    const listQuantities = events => events.map(({ qty }) => qty).sort();
    assert.deepEqual(
      {
        onServer: listQuantities(page.rows),
        onPhone: listQuantities(rows.select({ table: 'vanEvents' })),
        level: getLevelQuantity(rows, van.id, item.id),
      },
      {
        onServer: expectedQuantities,
        onPhone: expectedQuantities,
        level: sumQuantities([OPENING_LEVEL, ...expectedQuantities]),
      },
    );
  }
}

const engineers = {
  offline: new Engineer(),
  acknowledged: new Engineer(),
  lateToReconnect: new Engineer(),
  newlySignedIn: new Engineer(),
};

function runForEachEngineer(step) {
  return Promise.all(Object.values(engineers).map(step));
}

async function saveAndSettleLoads(qty) {
  await runForEachEngineer(engineer => engineer.saveLoad(qty));
  await runForEachEngineer(engineer => engineer.waitForEmptyQueue());
}

async function saveLoadWithoutPulling(engineer, qty) {
  const { phone } = engineer;
  phone.api.pullChanges = () => Promise.reject(new ApiError('unreachable'));
  await phone.syncNow();
  await engineer.saveLoad(qty);
  await waitUntil(() => phone.getStatus().queueCount === 0);
}

before(async () => {
  await server.start(original.databaseUrl);
  await runForEachEngineer(engineer => engineer.launchPhone());
  await saveAndSettleLoads(BACKED_UP);
  const backup = await dumpDatabase(original.databaseUrl);

  await saveAndSettleLoads(LOST);
  await engineers.newlySignedIn.signIn();
  await saveLoadWithoutPulling(engineers.acknowledged, ACKNOWLEDGED);
  await runForEachEngineer(({ phone }) => phone.setConnected(false));
  await runForEachEngineer(engineer => engineer.saveLoad(QUEUED));

  await server.kill();
  restored = await restoreDatabase(backup);
  await server.start(restored.databaseUrl);
});

after(async () => {
  await runForEachEngineer(({ phone }) => phone?.engine.stop());
  await server.kill();
  await Promise.all([mailbox.stop(), original.drop(), restored?.drop()]);
});

test('a phone drops what the restore removed, and sends its queue once', async () => {
  const engineer = engineers.offline;
  await engineer.reconnectPhone();
  await engineer.waitForEmptyQueue();
  await engineer.assertLoads([BACKED_UP, QUEUED]);
});

test('an acknowledged change that the phone still holds is sent again', async () => {
  const engineer = engineers.acknowledged;
  await engineer.reconnectPhone();
  await engineer.waitForEmptyQueue();
  await engineer.assertLoads([BACKED_UP, ACKNOWLEDGED, QUEUED]);
});

test("a phone reloads even after the restored database reuses its cursor's version", async () => {
  const engineer = engineers.lateToReconnect;
  const laterQuantities = [3, 5, 7];
  for (const qty of laterQuantities) {
    await engineer
      .createClient()
      .fetchBody(createVanChange(engineer.firm, 'load', qty));
  }
  await engineer.reconnectPhone();
  await engineer.waitForEmptyQueue();
  await engineer.assertLoads([BACKED_UP, ...laterQuantities, QUEUED]);
});

test('a queue outlives a sign-in that the restore removed', async () => {
  const engineer = engineers.newlySignedIn;
  await engineer.reconnectPhone();
  await waitUntil(() => engineer.phone.sessionExpiryCount > 0);

  await engineer.signIn();
  await engineer.phone.launchApp();
  await engineer.waitForEmptyQueue();
  await engineer.assertLoads([BACKED_UP, QUEUED]);
});
