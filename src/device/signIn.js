import { OAUTH_CLIENT_ID, OAUTH_SCOPES } from '../config/oauth.js';

const CONNECTION_TIMEOUT_SECONDS = 15;

/** The token endpoint's error codes (RFC 6749, section 5.2). */
const REFUSAL_CODES = new Set([
  'invalid_client',
  'invalid_grant',
  'invalid_request',
  'invalid_scope',
  'unauthorized_client',
  'unsupported_grant_type',
]);

/**
 * Cancellation has no code of its own. iOS localises the message, so only
 * AppAuth's error number, -3, is matched.
 */
function isCancellation({ code, message }) {
  return (
    code === 'access_denied' ||
    (code === 'authentication_error' && /User cancelled/.test(message)) ||
    (code === 'authentication_failed' && /-3\b/.test(message))
  );
}

/** The hosted sign-in. `tokens` is `{ accessToken, refreshToken }`. No call rejects. */
export function createSignIn({ appAuth, serverUrl, redirectUrl }) {
  const config = {
    clientId: OAUTH_CLIENT_ID,
    scopes: OAUTH_SCOPES,
    redirectUrl,
    serviceConfiguration: {
      authorizationEndpoint: `${serverUrl}/oauth/authorize`,
      tokenEndpoint: `${serverUrl}/oauth/token`,
      revocationEndpoint: `${serverUrl}/oauth/revoke`,
    },
    connectionTimeoutSeconds: CONNECTION_TIMEOUT_SECONDS,
    // This also disables Android's certificate checks, so it must be false for https.
    dangerouslyAllowInsecureHttpRequests: serverUrl.startsWith('http://'),
  };

  /** Resolves to `{ status: 'authorized', tokens }`, or status 'cancelled' or 'failed'. */
  async function authorize() {
    try {
      const { accessToken, refreshToken } = await appAuth.authorize({
        ...config,
        // A nonce is for ID tokens; the server rejects one without the openid scope.
        useNonce: false,
        // On a shared phone, the browser must not remember the previous user.
        additionalParameters: { prompt: 'login' },
        iosPrefersEphemeralSession: true,
        androidPrefersEphemeralSession: true,
      });
      return { status: 'authorized', tokens: { accessToken, refreshToken } };
    } catch (error) {
      return { status: isCancellation(error) ? 'cancelled' : 'failed' };
    }
  }

  /**
   * Resolves to `{ status: 'refreshed', tokens }`, or status 'refused' (the
   * session has ended) or 'unreachable' (`tokens` may still be valid).
   */
  async function refresh({ refreshToken }) {
    try {
      const response = await appAuth.refresh(config, { refreshToken });
      return {
        status: 'refreshed',
        tokens: {
          accessToken: response.accessToken,
          // Without rotation this is null on Android and '' on iOS.
          refreshToken: response.refreshToken || refreshToken,
        },
      };
    } catch (error) {
      return {
        status: REFUSAL_CODES.has(error.code) ? 'refused' : 'unreachable',
      };
    }
  }

  /** Best effort, and returns at once: the library's request has no timeout. */
  function revoke({ refreshToken }) {
    appAuth
      .revoke(config, { tokenToRevoke: refreshToken, sendClientId: true })
      .catch(() => {});
  }

  return { authorize, refresh, revoke };
}
