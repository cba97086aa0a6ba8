import axios from 'axios';
import { ApiError } from './ApiError.js';

const DEFAULT_TIMEOUT_MS = 30_000;

/**
 * Returns `sendRequest(config)`, which resolves to a response of our own API
 * with any status but 401. On a 401 it refreshes the access token once.
 */
export function createHttpClient({
  serverUrl,
  credentials,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: timeoutMs,
    validateStatus: null,
  });

  async function sendOnce(config) {
    const accessToken = await credentials.getAccessToken();
    let response;
    try {
      response = await client.request({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });
    } catch {
      // The AxiosError is not kept as a cause: it holds the access token.
      throw new ApiError('unreachable');
    }
    // A captive portal or a proxy can answer with any status, and a truncated
    // body reaches here as a string.
    if (!response.headers['brimful-api'] || typeof response.data !== 'object') {
      throw new ApiError('unreachable');
    }
    return response;
  }

  return async function sendRequest(config) {
    const response = await sendOnce(config);
    if (response.status !== 401) {
      return response;
    }
    const refreshOutcome = await credentials.refreshAccessToken();
    if (refreshOutcome !== 'refreshed') {
      throw new ApiError(
        refreshOutcome === 'refused' ? 'unauthorized' : 'unreachable',
      );
    }
    const retryResponse = await sendOnce(config);
    if (retryResponse.status === 401) {
      throw new ApiError('unauthorized');
    }
    return retryResponse;
  };
}
