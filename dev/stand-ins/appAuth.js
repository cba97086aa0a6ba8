import { createNativeError } from './phone.js';

const PLATFORM_BEHAVIOURS = {
  android: {
    authorizationErrorCode: 'authentication_error',
    cancellationMessage: 'User cancelled flow',
    absentRefreshToken: null,
  },
  ios: {
    authorizationErrorCode: 'authentication_failed',
    cancellationMessage:
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    absentRefreshToken: '',
  },
};

function encodeBase64Url(bytes) {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomString() {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

async function createCodeChallenge(codeVerifier) {
  const bytes = new TextEncoder().encode(codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return encodeBase64Url(new Uint8Array(digest));
}

/**
 * Imitates react-native-app-auth 8 with a real authorization code flow and PKCE.
 * `openBrowser(url)` resolves to the redirect URL, or null if the user closed it.
 * `postForm(url, fields)` resolves to a fetch Response.
 */
export function createAppAuthStandIn(phone, { openBrowser, postForm }) {
  const { authorizationErrorCode, cancellationMessage, absentRefreshToken } =
    PLATFORM_BEHAVIOURS[phone.platform];

  async function sendRequest(url, fields) {
    if (!phone.getSettings().hasSignal) {
      throw new Error('Network error');
    }
    return postForm(url, fields);
  }

  async function requestTokens(config, fields, fallbackErrorCode) {
    const { tokenEndpoint } = config.serviceConfiguration;
    const body = await sendRequest(tokenEndpoint, {
      ...fields,
      client_id: config.clientId,
    })
      .then(response => response.json())
      .catch(error => ({ error_description: error.message }));
    if (!body.access_token) {
      throw createNativeError(
        body.error ?? fallbackErrorCode,
        body.error_description,
      );
    }
    return {
      accessToken: body.access_token,
      refreshToken: body.refresh_token ?? absentRefreshToken,
    };
  }

  async function authorize(config) {
    const codeVerifier = createRandomString();
    const state = createRandomString();
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: config.clientId,
      redirect_uri: config.redirectUrl,
      scope: config.scopes.join(' '),
      state,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      ...(config.useNonce !== false && { nonce: createRandomString() }),
      ...config.additionalParameters,
    });

    const { authorizationEndpoint } = config.serviceConfiguration;
    const redirectUrl = await openBrowser(`${authorizationEndpoint}?${query}`);
    if (!redirectUrl) {
      throw createNativeError(authorizationErrorCode, cancellationMessage);
    }
    const response = Object.fromEntries(new URL(redirectUrl).searchParams);
    if (response.error) {
      throw createNativeError(response.error, response.error_description);
    }
    if (response.state !== state) {
      throw createNativeError(authorizationErrorCode, 'State mismatch');
    }

    const fields = {
      grant_type: 'authorization_code',
      code: response.code,
      code_verifier: codeVerifier,
      redirect_uri: config.redirectUrl,
    };
    return requestTokens(config, fields, 'token_exchange_failed');
  }

  return {
    authorize,
    refresh: (config, { refreshToken }) =>
      requestTokens(
        config,
        {
          grant_type: 'refresh_token',
          refresh_token: refreshToken,
          scope: config.scopes.join(' '),
        },
        'token_refresh_failed',
      ),
    revoke: (config, { tokenToRevoke, sendClientId }) =>
      sendRequest(config.serviceConfiguration.revocationEndpoint, {
        token: tokenToRevoke,
        ...(sendClientId && { client_id: config.clientId }),
      }),
  };
}
