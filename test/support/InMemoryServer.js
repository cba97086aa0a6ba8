import { RowStore, applyDiff } from '@brimful/rules';
import { Sandbox } from '../../dev/demo/Sandbox.js';
import { ApiError } from '../../src/api/ApiError.js';

const API_METHODS = [
  'fetchProfile',
  'sendChanges',
  'pullChanges',
  'fetchReceipts',
  'fetchHistory',
];

export const RETRY_AFTER_MS = 60_000;
export const SCRIPTED_CONFLICT = {
  status: 409,
  code: 'conflict',
  detail: 'Someone else changed this first.',
};

const cloneJson = value => JSON.parse(JSON.stringify(value ?? null));

function createFailure(kind, options) {
  return () => Promise.reject(new ApiError(kind, options));
}

/** Each takes `callServer`, which performs the real call, and the call's argument. */
const RESPONDERS = {
  ok: callServer => callServer(),
  409: (_callServer, [{ id }]) => [{ id, problem: SCRIPTED_CONFLICT }],
  401: createFailure('unauthorized'),
  500: createFailure('server_error'),
  503: createFailure('busy', { retryAfterMs: RETRY_AFTER_MS }),
  timeout: createFailure('unreachable'),
  lostResponse: callServer => callServer().then(createFailure('unreachable')),
};

export function copyRows(rows) {
  const copy = new RowStore();
  applyDiff(copy, { upserts: rows.toTables() });
  return copy;
}

/** The demo's sandbox with scripted responses, a call log and backups. */
export class InMemoryServer {
  constructor({ rows, getNow, pageSize }) {
    this.sandbox = new Sandbox({ rows: copyRows(rows), getNow, pageSize });
  }

  get rows() {
    return this.sandbox.rows;
  }

  /** Changes rows as an import would. */
  writeDiff(diff) {
    this.sandbox.writeDiff(diff);
  }

  /** Returns a function that restores the current rows and receipts. */
  createBackup() {
    const rows = copyRows(this.rows);
    const logEntries = [...this.sandbox.logEntriesByKey];
    return () => {
      Object.assign(this.sandbox, {
        rows: copyRows(rows),
        logEntriesByKey: new Map(logEntries),
        epoch: this.sandbox.epoch + 1,
      });
    };
  }

  /**
   * Returns the API interface for one user. A response is a name in RESPONDERS
   * or a function like them.
   */
  createApi(userId) {
    const serverApi = this.sandbox.createApi(userId);
    const calls = [];
    const scripts = Object.fromEntries(
      API_METHODS.map(method => [method, { queued: [], fallback: 'ok' }]),
    );
    const api = {
      listCalls: method => calls.filter(call => call.method === method),

      /** Sets the response to every later call of `method`. */
      setResponse(method, response) {
        scripts[method].fallback = response;
      },

      /** Sets the responses to the next calls of `method`, one each. */
      queueResponses(method, ...responses) {
        scripts[method].queued.push(...responses);
      },

      /** Performs the next call, but responds only when the returned function is called. */
      deferResponse(method) {
        let releaseResponse;
        const released = new Promise(resolve => {
          releaseResponse = resolve;
        });
        api.queueResponses(method, callServer =>
          callServer().finally(() => released),
        );
        return releaseResponse;
      },
    };
    for (const method of API_METHODS) {
      api[method] = async argument => {
        calls.push({ method, argument, at: this.sandbox.getNow() });
        const response =
          scripts[method].queued.shift() ?? scripts[method].fallback;
        const respond =
          typeof response === 'function' ? response : RESPONDERS[response];
        return cloneJson(
          await respond(() => serverApi[method](cloneJson(argument)), argument),
        );
      };
    }
    return api;
  }
}
