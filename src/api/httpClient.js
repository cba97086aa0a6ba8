import axios, { AxiosError } from 'axios';
import { ApiError } from './ApiError.js';

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_TIMEOUT_FACTOR = 4;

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
    validateStatus: null,
  });
  // A large page or batch on a slow link would never fit a fixed timeout.
  const timeoutFactorsByUrl = new Map();

  async function sendOnce(config) {
    const accessToken = await credentials.getAccessToken();
    const timeoutFactor = timeoutFactorsByUrl.get(config.url) ?? 1;
    timeoutFactorsByUrl.delete(config.url);
    let response;
    try {
      response = await client.request({
        ...config,
        timeout: timeoutMs * timeoutFactor,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });
    } catch (error) {
      if (error.code === AxiosError.ECONNABORTED) {
        timeoutFactorsByUrl.set(
          config.url,
          Math.min(2 * timeoutFactor, MAX_TIMEOUT_FACTOR),
        );
      }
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
