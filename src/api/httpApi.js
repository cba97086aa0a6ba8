import { COMMANDS, HISTORY_FEEDS } from '@brimful/rules';
import { ApiError } from './ApiError.js';
import { createHttpClient } from './httpClient.js';

/** Moves each field that `pathTemplate` names from `fields` into the path. */
function fillPath(pathTemplate, fields) {
  const body = { ...fields };
  const path = pathTemplate.replace(/:(\w+)/g, (_match, field) => {
    delete body[field];
    return encodeURIComponent(fields[field]);
  });
  return { path, body };
}

function toWireChange({ id, command, args, at }) {
  const { method, path } = COMMANDS[command].route;
  return { key: id, method, ...fillPath(path, { ...args, at }) };
}

function toApiError({ status, data, headers = {} }) {
  if (status === 503) {
    const retryAfterSeconds = Number(headers['retry-after']) || 0;
    return new ApiError('busy', { retryAfterMs: retryAfterSeconds * 1000 });
  }
  return status >= 500
    ? new ApiError('server_error')
    : new ApiError('rejected', { detail: data.detail });
}

function toSendOutcome(id, response) {
  const { status, data } = response;
  if (status < 300) {
    return { id, result: data };
  }
  if (status >= 500 || status === 401) {
    return { id, error: toApiError(response) };
  }
  const { code, detail, field } = data;
  return { id, problem: { status, code, detail, ...(field && { field }) } };
}

/**
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {object} options.credentials `getAccessToken()`, and
 *   `refreshAccessToken()`, which resolves to 'refreshed', 'refused' or
 *   'unreachable'.
 * @param {number} [options.timeoutMs]
 * @returns {import('./api.js').Api}
 */
export function createHttpApi(options) {
  const sendRequest = createHttpClient(options);

  async function fetchJson(config) {
    const response = await sendRequest(config);
    if (response.status !== 200) {
      throw toApiError(response);
    }
    return response.data;
  }

  async function sendSingleChange(change) {
    const { key, method, path, body } = toWireChange(change);
    const response = await sendRequest({
      method,
      url: path,
      data: body,
      headers: { 'Idempotency-Key': key },
    });
    return [toSendOutcome(key, response)];
  }

  async function sendBatch(changes) {
    const response = await sendRequest({
      method: 'POST',
      url: '/batch',
      data: { changes: changes.map(toWireChange) },
    });
    if (response.status === 503) {
      throw toApiError(response);
    }
    if (response.status !== 200) {
      // An error about the whole batch is no verdict on any change in it.
      return sendSingleChange(changes[0]);
    }
    return response.data.results.map(({ key, status, body }) =>
      toSendOutcome(key, { status, data: body }),
    );
  }

  return {
    fetchProfile: () => fetchJson({ url: '/me' }),
    sendChanges: changes =>
      changes.length === 1 ? sendSingleChange(changes[0]) : sendBatch(changes),
    pullChanges: cursor => fetchJson({ url: '/sync', params: { cursor } }),
    fetchReceipts: ({ cursor, ids }) =>
      fetchJson({
        method: 'POST',
        url: '/sync/receipts',
        data: { cursor, ids },
      }),
    fetchHistory: ({ feed, id, search, filterId, after }) => {
      const { path, filterField } = HISTORY_FEEDS[feed];
      return fetchJson({
        url: fillPath(path, { id }).path,
        params: {
          search: search || undefined,
          after,
          ...(filterId && { [filterField]: filterId }),
        },
      });
    },
  };
}
