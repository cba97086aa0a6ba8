import { OAUTH_ROUTES } from './oauthProvider.js';
import { countAuthorizationRequest } from './rateLimits.js';

/** Passes the OAuth endpoints to oidc-provider. */
export async function oauthEndpointsPlugin(app, { pool, provider }) {
  const handleProviderRequest = provider.callback();

  function delegateRequest(request, reply) {
    reply.hijack();
    handleProviderRequest(request.raw, reply.raw);
  }

  // oidc-provider reads the request stream itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, payload, done) => done(null));

  app.all(
    OAUTH_ROUTES.authorization,
    { onRequest: request => countAuthorizationRequest(pool, request.ip) },
    delegateRequest,
  );
  app.all('/oauth/*', delegateRequest);
  app.get('/.well-known/oauth-authorization-server', delegateRequest);
}
