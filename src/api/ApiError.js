const DETAILS_BY_KIND = {
  unreachable: 'The server could not be reached. Check your signal.',
  busy: 'The server is busy. Brimful will try again shortly.',
  server_error: 'The server had a problem. Brimful will try again.',
  unauthorized: 'Your sign-in has expired. Sign in again.',
  rejected: 'The server did not accept the request.',
};

/**
 * A call that produced no result. `detail` is a sentence for the user, and
 * `kind` is one of:
 * - `unreachable`: a timeout, no network, or a response from anything but our API
 * - `busy`: a 503, with `retryAfterMs`
 * - `server_error`: any other 5xx
 * - `unauthorized`: a 401 that a token refresh did not resolve
 * - `rejected`: any other 4xx to a read
 */
export class ApiError extends Error {
  constructor(kind, { detail, retryAfterMs = 0 } = {}) {
    super(`API call failed with kind "${kind}"`);
    this.name = 'ApiError';
    this.kind = kind;
    this.detail = detail ?? DETAILS_BY_KIND[kind];
    this.retryAfterMs = retryAfterMs;
  }
}
