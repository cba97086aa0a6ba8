import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import { scheduleCleanup } from './expiredRows.js';
import { hostedPagesPlugin } from './hostedPages.js';
import { oauthEndpointsPlugin } from './oauthEndpoints.js';
import { createOauthProvider } from './oauthProvider.js';
import { RateLimitError } from './rateLimits.js';
import { renderErrorPage, sendHtml } from './views.js';

const ASSET_TYPES = {
  'sign-in.css': 'text/css; charset=utf-8',
  'hero.svg': 'image/svg+xml',
  'mark.svg': 'image/svg+xml',
};

/** The OAuth 2 authorization server and its hosted pages. */
export async function signInPlugin(app, options) {
  const { pool, mailer, publicUrl, oauthClients } = options;
  const provider = await createOauthProvider({ pool, publicUrl, oauthClients });
  provider.on('server_error', (context, error) =>
    app.log.error(error, 'OAuth request failed'),
  );

  await app.register(helmet, getHelmetOptions(oauthClients));
  pinProviderOrigin(app, provider);
  scheduleCleanup(app, pool);
  app.setErrorHandler(sendErrorPage);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // Keeps these routes out of the OpenAPI document.
  app.addHook('onRoute', route => {
    route.schema = { hide: true };
  });

  await app.register(oauthEndpointsPlugin, { pool, provider });
  await app.register(hostedPagesPlugin, { pool, mailer, provider });
  await addAssetRoutes(app);
}

function getHelmetOptions(oauthClients) {
  // Browsers apply form-action to the redirects that follow a submission.
  const redirectSources = oauthClients
    .flatMap(client => client.redirect_uris)
    .map(uri => new URL(uri))
    .map(url => (url.origin === 'null' ? url.protocol : url.origin));
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        imgSrc: ["'self'"],
        formAction: ["'self'", ...new Set(redirectSources)],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // A client that opens the page in a popup needs `window.opener` afterwards.
    crossOriginOpenerPolicy: false,
    // With `no-referrer`, browsers submit forms with `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
  };
}

/**
 * oidc-provider derives its URLs and the cookies' Secure attribute from the
 * forwarded headers. Set them from the issuer, whatever the request carries.
 */
function pinProviderOrigin(app, provider) {
  const { protocol, host } = new URL(provider.issuer);
  provider.proxy = true;
  app.addHook('onRequest', async request => {
    request.raw.headers['x-forwarded-proto'] = protocol.replace(':', '');
    request.raw.headers['x-forwarded-host'] = host;
  });
}

async function addAssetRoutes(app) {
  for (const [name, type] of Object.entries(ASSET_TYPES)) {
    const content = await readFile(join(import.meta.dirname, 'assets', name));
    app.get(`/sign-in/assets/${name}`, (request, reply) =>
      reply.type(type).header('cache-control', 'max-age=3600').send(content),
    );
  }
}

function sendErrorPage(error, request, reply) {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    request.log.error(error, 'Sign-in request failed');
  }
  if (error instanceof RateLimitError) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  return sendHtml(reply.code(statusCode), renderErrorPage(error));
}
