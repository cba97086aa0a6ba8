import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { Provider, interactionPolicy } from 'oidc-provider';
import { API_SCOPE } from './clients.js';
import { RESUME_GRACE_SECONDS, createOauthAdapter } from './oauthAdapter.js';
import { SIGNING_ALGORITHM, loadOauthKeys } from './oauthKeys.js';
import { renderErrorPage } from './views.js';

export const OAUTH_ROUTES = {
  authorization: '/oauth/authorize',
  token: '/oauth/token',
  revocation: '/oauth/revoke',
  jwks: '/oauth/jwks',
};

const TTL_SECONDS = {
  Interaction: secondsInHour,
  Session: 1,
  AuthorizationCode: 120,
  AccessToken: secondsInHour,
  RefreshToken: 90 * secondsInDay,
  Grant: 365 * secondsInDay,
};

export async function createOauthProvider({ pool, publicUrl, oauthClients }) {
  const { signingKey, cookieKey } = await loadOauthKeys(pool);
  return new Provider(new URL(publicUrl).origin, {
    adapter: model => createOauthAdapter(pool, model),
    jwks: { keys: [signingKey] },
    cookies: { keys: [cookieKey] },
    routes: OAUTH_ROUTES,
    ttl: TTL_SECONDS,

    clients: oauthClients,
    clientAuthMethods: ['none'],
    clientDefaults: { id_token_signed_response_alg: SIGNING_ALGORITHM },
    clientBasedCORS: (context, origin, client) =>
      client.redirectUris.some(uri => uri.startsWith(`${origin}/`)),
    responseTypes: ['code'],
    // `offline_access` enables the refresh grant; no client has to request it.
    scopes: [API_SCOPE, 'offline_access'],
    pkce: { required: () => true },
    features: {
      revocation: {
        enabled: true,
        allowedPolicy: (context, client, token) =>
          token.clientId === client.clientId,
      },
      devInteractions: { enabled: false },
      dPoP: { enabled: false },
      pushedAuthorizationRequests: { enabled: false },
      resourceIndicators: { enabled: false },
      rpInitiatedLogout: { enabled: false },
      userinfo: { enabled: false },
    },

    interactions: {
      policy: createLoginOnlyPolicy(),
      url: (context, interaction) => getInteractionPath(interaction),
    },
    findAccount: (context, authSubject) => findActiveAccount(pool, authSubject),
    loadExistingGrant: createGrant,
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    revokeGrantPolicy: () => true,
    renderError(context, response, error) {
      context.type = 'html';
      context.body = renderErrorPage(error);
    },
  });
}

export function getInteractionPath(interaction) {
  return `/sign-in/${interaction.uid}`;
}

/** Every client is first-party, so there is no consent prompt. */
function createLoginOnlyPolicy() {
  const policy = interactionPolicy.base();
  policy.remove('consent');
  return policy;
}

/** One grant per sign-in, so signing out on one phone leaves the others. */
async function createGrant({ oidc }) {
  const grant = new oidc.provider.Grant({
    accountId: oidc.account.accountId,
    clientId: oidc.client.clientId,
  });
  grant.addOIDCScope(API_SCOPE);

  // The link lets the code exchange delete the interaction.
  const interaction = oidc.entities.Interaction;
  interaction.grantId = await grant.save();
  await interaction.save(RESUME_GRACE_SECONDS);
  return grant;
}

async function findActiveAccount(pool, authSubject) {
  const { rowCount } = await pool.query(
    'SELECT FROM users WHERE auth_subject = $1 AND active',
    [authSubject],
  );
  if (rowCount === 0) {
    return undefined;
  }
  return { accountId: authSubject, claims: () => ({ sub: authSubject }) };
}
