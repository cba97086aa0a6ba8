export const API_SCOPE = 'stock';

/** The phone app: a public OAuth client, as RFC 8252 describes. */
export const APP_CLIENT = {
  client_id: 'brimful-app',
  application_type: 'native',
  token_endpoint_auth_method: 'none',
  grant_types: ['authorization_code', 'refresh_token'],
  response_types: ['code'],
  response_modes: ['query'],
  redirect_uris: ['com.brimful.app:/signed-in'],
  scope: API_SCOPE,
};
