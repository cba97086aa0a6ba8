import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { COMMANDS, RowStore, applyDiff } from '@brimful/rules';
import { createTestFirm } from './firm.js';
import { issueAccessToken } from './tokens.js';

/** Returns `{ key, method, path, body }` for a command, with a new key. */
export function createChange(command, args) {
  const { method, path } = COMMANDS[command].route;
  const pathFields = path.match(/(?<=:)\w+/g) ?? [];
  return {
    key: randomUUID(),
    method,
    path: path.replace(/:(\w+)/g, (_match, field) => args[field]),
    body: Object.fromEntries(
      Object.entries(args).filter(([field]) => !pathFields.includes(field)),
    ),
  };
}

/** Returns a use or load of the firm's `item` in its `van`. */
export function createVanChange(firm, kind, qty, fields) {
  return createChange('recordVanEvent', {
    id: randomUUID(),
    vanId: firm.van.id,
    itemId: firm.item.id,
    kind,
    qty,
    ...(kind === 'use' && { jobRef: 'J-1042' }),
    ...fields,
  });
}

/** Calls the API with one bearer token, and keeps the rows that it pulls. */
export class ApiClient {
  rows = new RowStore();
  cursor = '';

  constructor(url, token) {
    this.url = url;
    this.token = token;
  }

  /** Resolves to `{ status, headers, body }`. `text` is sent in place of `body`. */
  async sendRequest({ method = 'GET', path, key, body, text, headers }) {
    const content = text ?? JSON.stringify(body);
    const response = await fetch(this.url + path, {
      method,
      body: content,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(key && { 'idempotency-key': key }),
        ...(content !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** Resolves to the response body, and fails unless the status is 200. */
  async fetchBody(pathOrRequest) {
    const request =
      typeof pathOrRequest === 'string'
        ? { path: pathOrRequest }
        : pathOrRequest;
    const { status, body } = await this.sendRequest(request);
    assert.equal(
      status,
      200,
      `${request.path}: ${JSON.stringify(body.detail)}`,
    );
    return body;
  }

  saveChange(command, args) {
    return this.fetchBody(createChange(command, args));
  }

  async sendBatch(changes) {
    const request = { method: 'POST', path: '/batch', body: { changes } };
    return (await this.fetchBody(request)).results;
  }

  async pullPage() {
    const page = await this.fetchBody(`/sync?cursor=${this.cursor}`);
    if (page.reset) {
      this.rows = new RowStore();
    }
    applyDiff(this.rows, page);
    this.cursor = page.cursor;
    return page;
  }

  async pullAllPages() {
    const pages = [await this.pullPage()];
    while (pages.at(-1).hasMore) {
      pages.push(await this.pullPage());
    }
    return pages;
  }
}

export async function createUserClient({ url, pool }, user, tokenOptions) {
  return new ApiClient(
    url,
    await issueAccessToken(pool, user.id, tokenOptions),
  );
}

/** Resolves to a new `firm`, and a client for each of its users. */
export async function createFirmClients(server) {
  const firm = await createTestFirm(server.pool);
  return {
    firm,
    engineer: await createUserClient(server, firm.engineer),
    otherEngineer: await createUserClient(server, firm.otherEngineer),
    stores: await createUserClient(server, firm.stores),
    manager: await createUserClient(server, firm.manager),
  };
}
