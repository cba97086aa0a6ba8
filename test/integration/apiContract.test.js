import { createDemo } from '../../dev/demo/createDemo.js';
import { buildSampleFirm } from '../../dev/demo/sampleFirm.js';
import { seedDevDatabase } from '../../dev/seed.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { InMemoryServer } from '../support/InMemoryServer.js';
import { describeApiContract } from '../support/apiContract.js';
import { createSignedInApi } from '../support/createSignedInApi.js';

const getNow = () => new Date().toISOString();
const firm = buildSampleFirm({ now: getNow() });
const users = Object.fromEntries(
  Object.entries(firm.users).map(([name, { id }]) => [name, id]),
);

describeApiContract('the HTTP client with the real server', async () => {
  const server = await startTestServer();
  await seedDevDatabase(server.pool);
  return {
    users,
    createApi: userId => createSignedInApi(server, userId),
    stop: server.stop,
  };
});

describeApiContract('the demo sandbox', createDemo);

describeApiContract('the in-memory API', () => {
  const server = new InMemoryServer({ rows: firm.rows, getNow, pageSize: 500 });
  return { users, createApi: userId => server.createApi(userId) };
});
